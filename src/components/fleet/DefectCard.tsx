import { closeDefectContract, formatLimits, formatMeasurement, type Defect } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useDefectDiagnosis } from '../../hooks/fleet/useDefectDiagnosis';
import { sizes, spacing } from '../../theme';
import { AppText, Button } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { ConfirmCallSheet } from '../shell/ConfirmCallSheet';
import { FindingCard } from './FindingCard';

export function DefectCard({ defect }: { defect: Defect }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showToast } = useToast();
  const disabled = !useCanEditFleet();
  const limitsText = formatLimits(defect, language);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: defectId, vehicleId, label, note, value, unit, photos } = defect;
  const valueText =
    value !== null && t('fleet.defect.measured', { value: formatMeasurement(value, unit, language) });
  const measurementText = valueText && [valueText, limitsText].filter(Boolean).join(' · ');
  const openDiagnosis = useDefectDiagnosis(vehicleId, defect);

  return (
    <>
      <FindingCard
        finding={defect}
        title={label}
        icon="flag"
        tone="danger"
        actions={[
          <Button
            key="diagnose"
            compact
            variant="secondary"
            label={t('fleet.vehicle.diagnose')}
            disabled={disabled}
            onPress={openDiagnosis}
          />,
          <Button
            key="close"
            compact
            variant="tonal"
            label={t('fleet.defect.close')}
            disabled={disabled}
            onPress={() => setIsConfirming(true)}
          />,
        ]}
      >
        {measurementText ? <AppText variant="secondaryStrong">{measurementText}</AppText> : null}
        {note !== null && <AppText variant="secondary">{note}</AppText>}
        {photos.length > 0 && (
          <View style={styles.photos}>
            {photos.map((photo) => (
              <PhotoThumbnail key={photo.id} attachment={photo} size={sizes.thumbnail} />
            ))}
          </View>
        )}
      </FindingCard>
      <ConfirmCallSheet
        visible={isConfirming}
        title={t('fleet.defect.close')}
        message={t('fleet.defect.closeMessage', { name: label })}
        confirmLabel={t('fleet.defect.close')}
        contract={closeDefectContract}
        request={{ defectId }}
        onSuccess={() => showToast(t('fleet.defect.closed'))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
