import { useNavigation } from '@react-navigation/native';
import { type HistoryEntry, type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { type PagedLiveQueryResult } from '../../hooks/common/usePagedLiveQuery';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { Button, ButtonRow, EmptyState } from '../common';
import { HistoryRows } from './HistoryRows';
import { PagedList } from './PagedList';

interface HistoryTabProps {
  vehicle: Vehicle;
  history: PagedLiveQueryResult<HistoryEntry>;
  onExport: () => void;
}

export function HistoryTab({ vehicle, history, onExport }: HistoryTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const addAction = {
    label: t('fleet.history.add'),
    icon: 'add',
    disabled: !useCanEditFleet(),
    onPress: () => navigation.navigate('PastServiceForm', { vehicleId: vehicle.id }),
  } as const;

  return (
    <PagedList
      result={history}
      emptyState={
        <EmptyState
          compact
          icon="time"
          title={t('fleet.history.emptyTitle')}
          message={t('fleet.history.emptyMessage')}
          action={addAction}
        />
      }
    >
      {(entries) => (
        <>
          <ButtonRow>
            <Button compact variant="tonal" {...addAction} />
            <Button
              compact
              variant="secondary"
              icon="share-outline"
              label={t('fleet.export.short')}
              disabled={!isOnline}
              onPress={onExport}
            />
          </ButtonRow>
          <HistoryRows vehicle={vehicle} entries={entries} />
        </>
      )}
    </PagedList>
  );
}
