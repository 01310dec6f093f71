import {
  defectCollection,
  mergeHistory,
  recallCollection,
  type Attachment,
  type Chat,
  type Defect,
  type HistoryEntry,
  type ReadingLogEntry,
  type Recall,
} from '@rigwright/domain';
import { useCallback, useMemo, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import {
  createConfirmedFixesQuery,
  createManualsQuery,
  createReadingLogQuery,
  createRecordsQuery,
  createVehicleChatsQuery,
  defineFindingsQuery,
  type VehicleQueryFactory,
} from '../../services/fleet/fleetQueries';
import { combineResults } from '../common/combineResults';
import { useLiveQuery } from '../common/useLiveQuery';
import { usePagedLiveQuery, type PagedLiveQueryResult } from '../common/usePagedLiveQuery';

const PAGE_SIZE = 25;

const RECALL_QUERIES = {
  open: defineFindingsQuery(recallCollection, 'open'),
  closed: defineFindingsQuery(recallCollection, 'closed'),
};
const DEFECT_QUERIES = {
  open: defineFindingsQuery(defectCollection, 'open'),
  closed: defineFindingsQuery(defectCollection, 'closed'),
};

function useVehicleList<Item>(
  createQuery: VehicleQueryFactory<Item>,
  vehicleId: string,
): PagedLiveQueryResult<Item> {
  const { scope } = useSession();
  return usePagedLiveQuery(
    useCallback((itemLimit) => createQuery(scope, vehicleId, itemLimit), [createQuery, scope, vehicleId]),
    PAGE_SIZE,
  );
}

export function useRecalls(vehicleId: string, state: Recall['state']): PagedLiveQueryResult<Recall> {
  return useVehicleList(RECALL_QUERIES[state], vehicleId);
}

export function useDefects(vehicleId: string, state: Defect['state']): PagedLiveQueryResult<Defect> {
  return useVehicleList(DEFECT_QUERIES[state], vehicleId);
}

export function useManuals(vehicleId: string): PagedLiveQueryResult<Attachment> {
  return useVehicleList(createManualsQuery, vehicleId);
}

export function useVehicleChats(vehicleId: string): PagedLiveQueryResult<Chat> {
  return useVehicleList(createVehicleChatsQuery, vehicleId);
}

export function useReadingLog(vehicleId: string): PagedLiveQueryResult<ReadingLogEntry> {
  return useVehicleList(createReadingLogQuery, vehicleId);
}

/** Both sources are read to the same limit, so the first `itemLimit` merged entries have no gap. */
export function useVehicleHistory(vehicleId: string): PagedLiveQueryResult<HistoryEntry> {
  const { scope, company } = useSession();
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const records = useLiveQuery(
    useMemo(() => createRecordsQuery(scope, vehicleId, itemLimit + 1), [itemLimit, scope, vehicleId]),
  );
  const fixes = useLiveQuery(
    useMemo(() => createConfirmedFixesQuery(scope, vehicleId, itemLimit + 1), [itemLimit, scope, vehicleId]),
  );
  const entries = useMemo(
    () => records.data && fixes.data && mergeHistory(records.data, fixes.data, company.timeZone),
    [company.timeZone, fixes.data, records.data],
  );

  return {
    ...combineResults(entries?.slice(0, itemLimit), [records, fixes]),
    hasMore: entries !== undefined && entries.length > itemLimit,
    loadMore: () => setItemLimit(itemLimit + PAGE_SIZE),
  };
}
