import { getVehicleLabel } from '@rigwright/domain';
import { type ReactElement } from 'react';

import { useVehicle } from '../../hooks/fleet/useVehicles';
import { ScreenHeader } from '../common';

/** The header of a screen that lists one kind of a vehicle's data. */
export function VehicleSubheader({ vehicleId, title }: { vehicleId: string; title: string }): ReactElement {
  const { data: vehicle } = useVehicle(vehicleId);
  return (
    <ScreenHeader variant="large" title={title} subtitle={vehicle ? getVehicleLabel(vehicle) : undefined} />
  );
}
