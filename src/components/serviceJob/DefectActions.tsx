import { type DefectReason } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDefectDiagnosis } from '../../hooks/fleet/useDefectDiagnosis';
import { useIsOffRoadQueued } from '../../hooks/serviceJob/useEditStatus';
import { spacing } from '../../theme';
import { Badge, Banner, Button, IconButton } from '../common';
import { useChecklist, type ItemProps } from './checklistContext';

export function DefectActions({
  item,
  defectReason,
}: ItemProps & { defectReason: DefectReason }): ReactElement {
  const { t } = useTranslation();
  const { vehicleId, isEditable, requestPhoto } = useChecklist();
  const openDiagnosis = useDefectDiagnosis(vehicleId, item);
  const { label } = item;

  return (
    <View style={styles.row}>
      <View>
        <Badge tone="danger" icon="flag" label={t(`serviceJob.defect.reason.${defectReason}`)} />
      </View>
      {isEditable && (
        <View style={styles.buttons}>
          <IconButton
            variant="secondary"
            icon="camera-outline"
            accessibilityLabel={t('serviceJob.defect.addPhoto', { label })}
            onPress={() => requestPhoto(item.id)}
          />
          <Button
            compact
            variant="secondary"
            label={t('serviceJob.defect.diagnose')}
            accessibilityLabel={t('serviceJob.defect.diagnoseItem', { label })}
            onPress={openDiagnosis}
          />
        </View>
      )}
    </View>
  );
}

export function OffRoadOffer({ item }: ItemProps): ReactElement | null {
  const { t } = useTranslation();
  const { jobId, vehicleStatus, isEditable, confirmEdit } = useChecklist();
  const isQueued = useIsOffRoadQueued(jobId);

  if (vehicleStatus === 'off_road' || isQueued) {
    const text = t(
      vehicleStatus === 'off_road' ? 'serviceJob.defect.isOffRoad' : 'serviceJob.defect.offRoadQueued',
    );
    return <Banner tone="warning" icon="hand-left" text={text} />;
  }
  if (!isEditable || vehicleStatus === 'retired') return null;
  return (
    <Button
      variant="dangerText"
      icon="hand-left-outline"
      label={t('serviceJob.confirm.offRoad.action')}
      onPress={() => confirmEdit({ itemId: item.id, change: { type: 'offRoad', value: true } })}
      style={styles.offRoadButton}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  offRoadButton: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
});
