import { useNavigation } from '@react-navigation/native';
import { formatLimits, formatMeasurement, getLimitViolation, type Defect } from '@rigwright/domain';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../common/useLanguage';

type DefectDetails = Pick<Defect, 'label' | 'note' | 'value' | 'unit' | 'min' | 'max'>;

/** Returns a function that opens a new chat about `vehicleId` with `finding` as its draft. */
export function useDefectDiagnosis(vehicleId: string, finding: DefectDetails): () => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  return () => {
    const { label, note, value, unit } = finding;
    const limitViolation = getLimitViolation(finding);
    const measurementParts = [
      limitViolation && t(`serviceJob.defect.reason.${limitViolation}`),
      value !== null && t('fleet.defect.measured', { value: formatMeasurement(value, unit, language) }),
      value !== null && formatLimits(finding, language),
    ];
    const lines = [
      t('serviceJob.defect.finding', { item: label }),
      measurementParts.filter(Boolean).join(' · '),
      note,
    ];
    navigation.navigate('Chat', { vehicleId, draftText: lines.filter(Boolean).join('\n') });
  };
}
