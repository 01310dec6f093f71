import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSaveStatus, type SaveStatus } from '../../hooks/serviceJob/useEditStatus';
import { useJobProgress } from '../../hooks/serviceJob/useJob';
import { spacing, type Tone } from '../../theme';
import { AppText, Badge, Banner, ProgressBar, type IconName } from '../common';

const STATUS_BADGES: Record<SaveStatus, { tone: Tone; icon: IconName }> = {
  saved: { tone: 'success', icon: 'cloud-done' },
  saving: { tone: 'caution', icon: 'phone-portrait-outline' },
  onDevice: { tone: 'caution', icon: 'phone-portrait' },
  notStored: { tone: 'danger', icon: 'alert-circle' },
  refused: { tone: 'danger', icon: 'alert-circle' },
};

export function SaveStatusBadge({ status }: { status: SaveStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_BADGES[status]} label={t(`serviceJob.saveStatus.${status}`)} />;
}

export function JobProgressHeader({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const { checkedCount, itemCount } = useJobProgress(jobId);
  const saveStatus = useSaveStatus(jobId);
  const progressText = t('serviceJob.progress', { checkedCount, itemCount });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="cardTitle">{progressText}</AppText>
        <SaveStatusBadge status={saveStatus} />
      </View>
      <ProgressBar
        progress={checkedCount / itemCount}
        tone={checkedCount === itemCount ? 'success' : 'primary'}
        accessibilityLabel={progressText}
      />
      {saveStatus === 'notStored' && <Banner tone="danger" text={t('serviceJob.job.notStored')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
