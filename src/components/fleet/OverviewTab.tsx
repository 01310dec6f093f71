import { useNavigation } from '@react-navigation/native';
import { type HistoryEntry, type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useServicePlans } from '../../hooks/fleet/useServicePlans';
import { useDefects, useRecalls } from '../../hooks/fleet/useVehicleLists';
import { Card, EmptyState, SectionHeader } from '../common';
import { QueryFallback } from '../shell/QueryFallback';
import { DefectCard } from './DefectCard';
import { HistoryRows } from './HistoryRows';
import { OffRoadBanner } from './OffRoadBanner';
import { PlanCard } from './PlanCard';
import { ReadingConflictBanner } from './ReadingConflictBanner';
import { RecallCard } from './RecallCard';
import { VehicleDetailsCard } from './VehicleDetailsCard';

const LATEST_ENTRY_COUNT = 3;

export function OverviewTab({
  vehicle,
  history = [],
}: {
  vehicle: Vehicle;
  history?: HistoryEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEditFleet();
  const plans = useServicePlans(vehicle.id);
  const { data: defects = [] } = useDefects(vehicle.id, 'open');
  const { data: recalls = [] } = useRecalls(vehicle.id, 'open');
  const addPlanAction = {
    label: t('fleet.plan.add'),
    disabled: !canEdit,
    onPress: () => navigation.navigate('ServicePlanForm', { vehicleId: vehicle.id }),
  };

  return (
    <>
      <OffRoadBanner vehicleId={vehicle.id} />
      <ReadingConflictBanner vehicle={vehicle} history={history} />
      <SectionHeader
        title={t('fleet.plan.section')}
        action={{ ...addPlanAction, label: t('ui.add'), accessibilityLabel: addPlanAction.label }}
      />
      {plans.data === undefined && <QueryFallback compact result={plans} />}
      {plans.data?.length === 0 && (
        <Card>
          <EmptyState
            compact
            icon="calendar"
            title={t('fleet.plan.emptyTitle')}
            message={t('fleet.plan.emptyMessage')}
            action={addPlanAction}
          />
        </Card>
      )}
      {plans.data?.map((item) => (
        <PlanCard key={item.plan.id} {...item} />
      ))}

      {defects.length > 0 && <SectionHeader title={t('fleet.defect.open')} />}
      {defects.map((defect) => (
        <DefectCard key={defect.id} defect={defect} />
      ))}

      {recalls.length > 0 && <SectionHeader title={t('fleet.recall.open')} />}
      {recalls.map((recall) => (
        <RecallCard key={recall.id} recall={recall} />
      ))}

      {history.length > 0 && (
        <>
          <SectionHeader title={t('fleet.vehicle.latest')} />
          <HistoryRows vehicle={vehicle} entries={history.slice(0, LATEST_ENTRY_COUNT)} />
        </>
      )}

      <SectionHeader title={t('fleet.vehicle.details')} />
      <VehicleDetailsCard vehicle={vehicle} />
    </>
  );
}
