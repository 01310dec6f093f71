import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useDefects } from '../../hooks/fleet/useVehicleLists';
import { useVehicle } from '../../hooks/fleet/useVehicles';
import { useOpenJobIds } from '../../hooks/serviceJob/useOpenJobs';
import { Banner } from '../common';
import { VehicleStatusSheet } from './VehicleStatusSheet';

/** Points out an `off_road` vehicle whose defects are all closed, because closing one changes no status. */
export function OffRoadBanner({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const { t } = useTranslation();
  const canEdit = useCanEditFleet();
  const vehicle = useVehicle(vehicleId).data;
  const openDefects = useDefects(vehicleId, 'open').data;
  // The defects of a job reach the vehicle only when the job is finished.
  const openJobIds = useOpenJobIds(vehicleId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!vehicle) return null;

  return (
    <>
      {vehicle.status === 'off_road' && openDefects?.length === 0 && openJobIds?.length === 0 && (
        <Banner
          tone="warning"
          icon="hand-left"
          text={t('fleet.defect.stillOffRoad')}
          action={{
            label: t('fleet.vehicle.changeStatus'),
            disabled: !canEdit,
            onPress: () => setIsSheetVisible(true),
          }}
        />
      )}
      <VehicleStatusSheet
        visible={isSheetVisible}
        vehicle={vehicle}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
