import { formatNumber, type ChecklistTemplateItem } from '@rigwright/domain';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../common/useLanguage';

type Limits = Pick<ChecklistTemplateItem, 'unit' | 'min' | 'max'>;

/** Returns a function that gives for example "At least 4 mm", or `undefined` for an item without limits. */
export function useLimitsText(): (limits: Limits) => string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();

  return ({ unit, min, max }) => {
    function formatLimit(limit: number): string {
      return `${formatNumber(limit, language)} ${unit ?? ''}`.trim();
    }
    if (min === null)
      return max === null ? undefined : t('fleet.checklist.atMost', { max: formatLimit(max) });
    if (max === null) return t('fleet.checklist.atLeast', { min: formatLimit(min) });
    return t('fleet.checklist.between', { min: formatNumber(min, language), max: formatLimit(max) });
  };
}
