import { useNavigation } from '@react-navigation/native';
import { isPlanDue, MAX_VEHICLE_COUNT } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useServicePlans } from '../../hooks/fleet/useServicePlans';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { HeaderTile } from '../common';

export function VehiclesTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planState } = useSession();
  const { data: vehicles } = useVehicles();
  const { data: plans = [] } = useServicePlans();

  function getCaption(): string | undefined {
    if (planState === 'free') return t('fleet.tile.pro');
    if (vehicles === undefined) return undefined;
    const usage = `${vehicles.length}/${MAX_VEHICLE_COUNT}`;
    const dueVehicleCount = new Set(plans.filter(isPlanDue).map(({ vehicle }) => vehicle.id)).size;
    return dueVehicleCount === 0 ? usage : `${usage} · ${t('fleet.tile.due', { count: dueVehicleCount })}`;
  }

  return (
    <HeaderTile
      icon="truck"
      title={t('fleet.title')}
      caption={getCaption()}
      onPress={() => navigation.navigate('Vehicles')}
    />
  );
}
