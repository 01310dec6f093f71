import { useNavigation } from '@react-navigation/native';
import { type Vehicle } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Screen, SegmentedControl } from '../../components/common';
import { ChatsTab } from '../../components/fleet/ChatsTab';
import { HistoryTab } from '../../components/fleet/HistoryTab';
import { ManualsTab } from '../../components/fleet/ManualsTab';
import { OverviewTab } from '../../components/fleet/OverviewTab';
import { ReadOnlyBanner } from '../../components/fleet/ReadOnlyBanner';
import { VehicleGate } from '../../components/fleet/VehicleGate';
import { VehicleHeader } from '../../components/fleet/VehicleHeader';
import { VehicleSheets, type VehicleSheetName } from '../../components/fleet/VehicleSheets';
import { StartServiceButton } from '../../components/serviceJob/StartServiceButton';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { useSession } from '../../context/SessionContext';
import { useVehicleHistory } from '../../hooks/fleet/useVehicleLists';
import { useUpload } from '../../hooks/media/useUpload';
import { type ScreenProps } from '../../navigation/types';

const TABS = ['overview', 'history', 'manuals', 'chats'] as const;

function VehiclePage({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planState } = useSession();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const [openSheet, setOpenSheet] = useState<VehicleSheetName | null>(null);
  const history = useVehicleHistory(vehicle.id);
  const uploader = useUpload();

  return (
    <Screen
      edgeToEdge
      header={<VehicleHeader vehicle={vehicle} onOpenSheet={setOpenSheet} />}
      footer={
        planState === 'pro' && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="chatbubble-ellipses-outline"
              label={t('fleet.vehicle.diagnose')}
              onPress={() => navigation.navigate('Chat', { vehicleId: vehicle.id })}
            />
            <StartServiceButton vehicleId={vehicle.id} />
          </ButtonRow>
        )
      }
    >
      <ReadOnlyBanner />
      <OfflineBanner text={t('fleet.offline')} />
      <SegmentedControl
        accessibilityLabel={t('fleet.vehicle.tabsLabel')}
        options={TABS.map((value) => ({ value, label: t(`fleet.vehicle.tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'overview' && <OverviewTab vehicle={vehicle} history={history.data} />}
      {tab === 'history' && (
        <HistoryTab vehicle={vehicle} history={history} onExport={() => setOpenSheet('export')} />
      )}
      {tab === 'manuals' && <ManualsTab vehicleId={vehicle.id} uploader={uploader} />}
      {tab === 'chats' && <ChatsTab vehicleId={vehicle.id} />}
      <VehicleSheets vehicle={vehicle} openSheet={openSheet} onChange={setOpenSheet} />
    </Screen>
  );
}

export function VehicleScreen({ route }: ScreenProps<'Vehicle'>): ReactElement {
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {(vehicle) => <VehiclePage vehicle={vehicle} />}
    </VehicleGate>
  );
}
