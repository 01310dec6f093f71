import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';
import { DefectCard } from '../../components/fleet/DefectCard';
import { FindingList } from '../../components/fleet/FindingList';
import { OffRoadBanner } from '../../components/fleet/OffRoadBanner';
import { VehicleSubheader } from '../../components/fleet/VehicleSubheader';
import { useDefects } from '../../hooks/fleet/useVehicleLists';
import { type ScreenProps } from '../../navigation/types';

export function DefectsScreen({ route }: ScreenProps<'Defects'>): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = route.params;

  return (
    <Screen header={<VehicleSubheader vehicleId={vehicleId} title={t('fleet.defect.title')} />}>
      <OffRoadBanner vehicleId={vehicleId} />
      <FindingList
        openFindings={useDefects(vehicleId, 'open')}
        closedFindings={useDefects(vehicleId, 'closed')}
        emptyState={
          <EmptyState
            icon="flag"
            tone="success"
            title={t('fleet.defect.none')}
            message={t('fleet.defect.noneMessage')}
          />
        }
        renderCard={(defect) => <DefectCard defect={defect} />}
      />
    </Screen>
  );
}
