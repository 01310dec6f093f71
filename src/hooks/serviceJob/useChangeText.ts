import { formatMeasurement, type JobChange } from '@rigwright/domain';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../common/useLanguage';

/** Returns a function that describes the value of a replaced or refused change. */
export function useChangeText(): (change: JobChange, unit: string | null) => string {
  const { t } = useTranslation();
  const language = useLanguage();

  return (change, unit) => {
    switch (change.type) {
      case 'ticked':
        return t(`serviceJob.item.change.${change.value ? 'ticked' : 'unticked'}`);
      case 'isFlagged':
        return t(`serviceJob.item.change.${change.value ? 'flagged' : 'unflagged'}`);
      case 'value':
        return change.value === null
          ? t('serviceJob.item.change.blank')
          : formatMeasurement(change.value, unit, language);
      case 'note':
        return change.value?.trim() || t('serviceJob.item.change.blank');
      default:
        return t(`serviceJob.item.change.${change.type}`);
    }
  };
}
