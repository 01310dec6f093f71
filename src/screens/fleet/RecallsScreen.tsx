import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components/common';
import { FindingList } from '../../components/fleet/FindingList';
import { RecallCard } from '../../components/fleet/RecallCard';
import { VehicleSubheader } from '../../components/fleet/VehicleSubheader';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useRecalls } from '../../hooks/fleet/useVehicleLists';
import { type ScreenProps } from '../../navigation/types';

export function RecallsScreen({ navigation, route }: ScreenProps<'Recalls'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEditFleet();
  const { vehicleId } = route.params;

  return (
    <Screen
      header={<VehicleSubheader vehicleId={vehicleId} title={t('fleet.recall.title')} />}
      footer={
        <Button
          icon="add"
          label={t('fleet.recall.add')}
          disabled={!canEdit}
          onPress={() => navigation.navigate('RecallForm', { vehicleId })}
        />
      }
    >
      <FindingList
        openFindings={useRecalls(vehicleId, 'open')}
        closedFindings={useRecalls(vehicleId, 'closed')}
        emptyState={
          <EmptyState
            icon="megaphone"
            title={t('fleet.recall.noneRecorded')}
            message={t('fleet.recall.noneRecordedMessage')}
          />
        }
        renderCard={(recall) => <RecallCard recall={recall} />}
      />
    </Screen>
  );
}
