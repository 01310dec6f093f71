import { useIsFocused } from '@react-navigation/native';
import { getVehicleLabel } from '@rigwright/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Banner,
  Button,
  EmptyState,
  Screen,
  ScreenContent,
  ScreenHeader,
} from '../../components/common';
import { FinishSheet } from '../../components/serviceJob/FinishSheet';
import { JobChecklist } from '../../components/serviceJob/JobChecklist';
import { JobMenu } from '../../components/serviceJob/JobMenu';
import { JobProgressHeader } from '../../components/serviceJob/JobProgressHeader';
import { RefusedEditsBanner } from '../../components/serviceJob/RefusedEditsBanner';
import { QueryFallback } from '../../components/shell/QueryFallback';
import { useSession } from '../../context/SessionContext';
import { useMemberName } from '../../hooks/account/useMembers';
import { useVehicle } from '../../hooks/fleet/useVehicles';
import { useJobOutline } from '../../hooks/serviceJob/useJob';
import { type ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function ServiceJobScreen({ navigation, route }: ScreenProps<'ServiceJob'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const { planState } = useSession();
  const isFocused = useIsFocused();
  const getMemberName = useMemberName();
  const result = useJobOutline(jobId);
  const job = result.data;
  const { data: vehicle } = useVehicle(job?.vehicleId ?? null);
  const [isFinishVisible, setIsFinishVisible] = useState(false);
  const finishedBy = job?.finishedBy ?? null;
  const isEditable = Boolean(job) && finishedBy === null && planState === 'pro';
  const openReport = (): void => navigation.replace('Report', { jobId });

  const header = (
    <>
      <ScreenHeader
        wide
        title={job?.title ?? t('serviceJob.job.title')}
        subtitle={vehicle ? getVehicleLabel(vehicle) : undefined}
        trailing={
          <>
            <View>
              <Badge tone="primary" label={t('serviceJob.beta')} />
            </View>
            <JobMenu jobId={jobId} job={job} isEditable={isEditable} />
          </>
        }
      />
      <ScreenContent wide style={styles.status}>
        {job && <JobProgressHeader jobId={jobId} />}
        {finishedBy !== null && (
          <Banner tone="success" text={t('serviceJob.job.finishedBy', { name: getMemberName(finishedBy) })} />
        )}
        <RefusedEditsBanner jobId={jobId} />
      </ScreenContent>
    </>
  );

  if (!job) {
    return (
      <Screen wide header={header}>
        {job === undefined ? (
          <QueryFallback result={result} />
        ) : (
          <EmptyState
            icon="trash"
            tone="neutral"
            title={t('serviceJob.job.discardedTitle')}
            message={t('serviceJob.job.discardedMessage')}
          />
        )}
      </Screen>
    );
  }

  const footer =
    finishedBy === null ? (
      <Button
        label={t('serviceJob.finish.action')}
        disabled={!isEditable || !vehicle}
        onPress={() => setIsFinishVisible(true)}
      />
    ) : (
      <Button icon="document-text" label={t('fleet.history.openReport')} onPress={openReport} />
    );

  return (
    <Screen wide ignoresKeyboard scrollable={false} header={header} footer={footer}>
      {isEditable && isFocused && <WakeLock />}
      <JobChecklist job={job} vehicle={vehicle} isEditable={isEditable} />
      {vehicle && (
        <FinishSheet
          visible={isFinishVisible}
          job={job}
          vehicle={vehicle}
          onClose={() => setIsFinishVisible(false)}
          onFinished={openReport}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm, paddingBottom: spacing.sm } });
