import { isPlanDue, type PlanWithStatus, type Vehicle } from '@rigwright/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberName } from '../../hooks/account/useMembers';
import { type OpenJobSummary } from '../../hooks/serviceJob/useOpenJobs';
import { useStartJob } from '../../hooks/serviceJob/useStartJob';
import { ListCell, ListSeparator, SectionHeader, useListContentStyle } from '../common';
import { DuePlanCard, OpenJobCard } from './ServiceCards';

interface ServiceListProps {
  jobs: OpenJobSummary[];
  plans: PlanWithStatus[];
  vehicles: Vehicle[];
  header: ReactElement;
  emptyState: ReactElement;
}

type Entry = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'job'; job: OpenJobSummary }
  | { type: 'plan'; duePlan: PlanWithStatus }
);

function createSection(title: string, entries: Entry[]): Entry[] {
  return entries.length === 0 ? [] : [{ key: title, type: 'heading', title }, ...entries];
}

/** The open jobs, and then the due plans that have none. */
export function ServiceList({ jobs, plans, vehicles, header, emptyState }: ServiceListProps): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const jobStart = useStartJob();
  const contentStyle = useListContentStyle({ hasFloatingButton: true });
  const duePlans = plans.filter(
    (duePlan) => isPlanDue(duePlan) && !jobs.some(({ planId }) => planId === duePlan.plan.id),
  );
  const entries = [
    ...createSection(
      t('serviceJob.list.openJobs'),
      jobs.map((job) => ({ key: job.id, type: 'job', job })),
    ),
    ...createSection(
      t('serviceJob.list.duePlans'),
      duePlans.map((duePlan) => ({ key: duePlan.plan.id, type: 'plan', duePlan })),
    ),
  ];

  function renderEntry({ item: entry }: { item: Entry }): ReactElement {
    if (entry.type === 'heading') return <SectionHeader title={entry.title} />;
    if (entry.type === 'plan') return <DuePlanCard duePlan={entry.duePlan} jobStart={jobStart} />;
    const vehicle = vehicles.find(({ id }) => id === entry.job.vehicleId);
    return <OpenJobCard job={entry.job} vehicle={vehicle} memberName={getMemberName(entry.job.memberId)} />;
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={contentStyle}
    />
  );
}
