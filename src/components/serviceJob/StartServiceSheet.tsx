import { useNavigation } from '@react-navigation/native';
import { getVehicleLabel } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useDueText } from '../../hooks/fleet/useDueText';
import { useServicePlans } from '../../hooks/fleet/useServicePlans';
import { useVehicle } from '../../hooks/fleet/useVehicles';
import { useOpenJobs } from '../../hooks/serviceJob/useOpenJobs';
import { useStartJob } from '../../hooks/serviceJob/useStartJob';
import { sizes, useTheme } from '../../theme';
import { IconAvatar, ListRow, Sheet } from '../common';
import { DUE_STATE_TONES } from '../fleet/tones';
import { ErrorBanner } from '../shell/ErrorBanner';
import { OfflineBanner } from '../shell/OfflineBanner';
import { QueryFallback } from '../shell/QueryFallback';

interface StartOptionsProps {
  vehicleId: string;
  onClose: () => void;
}

function StartOptions({ vehicleId, onClose }: StartOptionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { describeRemaining } = useDueText();
  const canStart = useCanEditFleet();
  const plans = useServicePlans(vehicleId);
  const { data: openJobs = [] } = useOpenJobs(vehicleId);
  const { startJob, isStarting, error } = useStartJob(onClose);

  if (plans.data === undefined) return <QueryFallback compact result={plans} />;
  const choices = [
    ...plans.data.map(({ plan, vehicle, status }) => ({
      planId: plan.id,
      title: plan.name,
      subtitle: describeRemaining(status, vehicle.readingUnit),
      leading: <IconAvatar icon="calendar" tone={DUE_STATE_TONES[status.state]} size={sizes.avatarSmall} />,
    })),
    {
      planId: null,
      title: t('serviceJob.start.withoutPlan'),
      subtitle: t('serviceJob.start.withoutPlanHint'),
      leading: <IconAvatar icon="list" tone="neutral" size={sizes.avatarSmall} />,
    },
  ].filter(({ planId }) => !openJobs.some((job) => job.planId === planId));

  function openJob(jobId: string): void {
    onClose();
    navigation.navigate('ServiceJob', { jobId });
  }

  return (
    <>
      <OfflineBanner text={t('serviceJob.start.offline')} />
      <ErrorBanner error={error} />
      <View>
        {openJobs.map(({ id, title, checkedCount, itemCount }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={`${t('serviceJob.start.continue')} · ${t('serviceJob.progress', { checkedCount, itemCount })}`}
            leading={<IconAvatar icon="play" size={sizes.avatarSmall} />}
            onPress={() => openJob(id)}
          />
        ))}
        {choices.map(({ planId, ...rowProps }) => (
          <ListRow
            key={planId ?? 'none'}
            {...rowProps}
            trailing={isStarting(planId) ? <ActivityIndicator color={colors.primary} /> : undefined}
            disabled={!canStart}
            onPress={() => startJob(vehicleId, planId)}
          />
        ))}
      </View>
    </>
  );
}

export function StartServiceSheet({
  visible,
  vehicleId,
  onClose,
}: StartOptionsProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation();
  const { data: vehicle } = useVehicle(vehicleId);
  return (
    <Sheet
      visible={visible}
      title={t('serviceJob.start.action')}
      subtitle={vehicle ? getVehicleLabel(vehicle) : undefined}
      onClose={onClose}
    >
      <StartOptions vehicleId={vehicleId} onClose={onClose} />
    </Sheet>
  );
}
