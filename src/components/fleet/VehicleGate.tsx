import { useNavigation } from '@react-navigation/native';
import { type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useVehicle } from '../../hooks/fleet/useVehicles';
import { EmptyState, Screen, ScreenHeader } from '../common';
import { QueryFallback } from '../shell/QueryFallback';

interface VehicleGateProps {
  vehicleId: string;
  children: (vehicle: Vehicle) => ReactElement;
}

/** Renders `children` with the vehicle, or a whole screen for its loading, error or deleted state. */
export function VehicleGate({ vehicleId, children }: VehicleGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const result = useVehicle(vehicleId);
  if (result.data) return children(result.data);

  // Cached data can lack a vehicle that was added since.
  const isDeleted = result.data === null && result.isConfirmed && isOnline;
  return (
    <Screen header={<ScreenHeader title={t('fleet.vehicle.title')} />}>
      {isDeleted ? (
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t('fleet.vehicle.deletedTitle')}
          message={t('fleet.vehicle.deletedMessage')}
          action={{ label: t('ui.back'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback result={result} />
      )}
    </Screen>
  );
}
