import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, EmptyState, FloatingButton, Screen, ScreenHeader } from '../../components/common';
import { ReadOnlyBanner } from '../../components/fleet/ReadOnlyBanner';
import { UpgradeCard } from '../../components/fleet/UpgradeCard';
import { VehiclePickerSheet } from '../../components/fleet/VehiclePickerSheet';
import { RefusedEditsBanner } from '../../components/serviceJob/RefusedEditsBanner';
import { ServiceList } from '../../components/serviceJob/ServiceList';
import { StartServiceSheet } from '../../components/serviceJob/StartServiceSheet';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { QueryFallback } from '../../components/shell/QueryFallback';
import { useSession } from '../../context/SessionContext';
import { useServicePlans } from '../../hooks/fleet/useServicePlans';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useOpenJobs } from '../../hooks/serviceJob/useOpenJobs';
import { type ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function ServiceScreen({ navigation }: ScreenProps<'Service'>): ReactElement {
  const { t } = useTranslation();
  const { planState } = useSession();
  const jobs = useOpenJobs();
  const plans = useServicePlans();
  const { data: vehicles = [] } = useVehicles();
  const [openSheet, setOpenSheet] = useState<'vehicle' | 'plan' | null>(null);
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const isPro = planState === 'pro';
  const hasVehicles = vehicles.length > 0;

  const header = (
    <ScreenHeader
      variant="large"
      title={t('serviceJob.title')}
      titleAccessory={<Badge tone="primary" label={t('serviceJob.beta')} />}
    />
  );
  if (planState === 'free') {
    return (
      <Screen header={header}>
        <RefusedEditsBanner />
        <UpgradeCard title={t('serviceJob.list.upgradeTitle')} />
      </Screen>
    );
  }
  if (jobs.data === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback result={jobs} />
      </Screen>
    );
  }

  function chooseVehicle(): void {
    setVehicleId(null);
    setOpenSheet('vehicle');
  }

  const vehiclesAction = { label: t('fleet.list.add'), onPress: () => navigation.navigate('VehicleForm') };
  const emptyState = (
    <EmptyState
      icon="construct"
      title={t('serviceJob.list.emptyTitle')}
      message={t(hasVehicles ? 'serviceJob.list.emptyMessage' : 'serviceJob.list.noVehiclesMessage')}
      action={isPro && !hasVehicles ? vehiclesAction : undefined}
    />
  );

  return (
    <Screen scrollable={false} header={header}>
      <ServiceList
        jobs={jobs.data}
        plans={plans.data ?? []}
        vehicles={vehicles}
        emptyState={plans.data === undefined ? <QueryFallback result={plans} /> : emptyState}
        header={
          <View style={styles.banners}>
            <ReadOnlyBanner />
            {isPro && <OfflineBanner text={t('serviceJob.list.offline')} />}
            <RefusedEditsBanner />
          </View>
        }
      />
      {isPro && hasVehicles && (
        <FloatingButton icon="construct" label={t('serviceJob.start.action')} onPress={chooseVehicle} />
      )}
      <VehiclePickerSheet
        visible={openSheet === 'vehicle'}
        onSelect={setVehicleId}
        onClose={() => setOpenSheet(null)}
        onDismissed={() => setOpenSheet(vehicleId === null ? null : 'plan')}
      />
      {vehicleId !== null && (
        <StartServiceSheet
          visible={openSheet === 'plan'}
          vehicleId={vehicleId}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.sm, paddingBottom: spacing.sm } });
