import { groupChecklistItems, splitIntoGroups } from '@rigwright/domain';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useJobQueue } from '../../context/JobQueueContext';
import { sizes } from '../../theme';
import { type JobOutline } from './useJob';

/** One line of a section's card: one item on a phone, and up to two on a tablet. */
export interface ChecklistRow {
  itemIds: string[];
  columnCount: number;
  section: string | null;
  isFirst: boolean;
  isLast: boolean;
}

/** With fewer rows above it, the last edited item is visible without scrolling. */
const MIN_SCROLLED_ROW_INDEX = 5;
const CONTEXT_ROW_COUNT = 1;

/** `initialIndex` shows the item that had been edited last when the job was opened. */
export function useChecklistRows({ id, items }: JobOutline): { rows: ChecklistRow[]; initialIndex?: number } {
  const { store } = useJobQueue();
  const { width, fontScale } = useWindowDimensions();
  const [lastItemId] = useState(() => store.getJob(id)?.lastItemId);
  const columnCount = width / fontScale >= sizes.tabletBreakpoint ? 2 : 1;

  return useMemo(() => {
    const rows = groupChecklistItems(items).flatMap(({ title, items: sectionItems }) =>
      splitIntoGroups(sectionItems, columnCount).map((rowItems, index, sectionRows) => ({
        itemIds: rowItems.map((item) => item.id),
        columnCount,
        section: title,
        isFirst: index === 0,
        isLast: index === sectionRows.length - 1,
      })),
    );
    const lastIndex = rows.findIndex(({ itemIds }) => itemIds.some((itemId) => itemId === lastItemId));
    return {
      rows,
      initialIndex: lastIndex < MIN_SCROLLED_ROW_INDEX ? undefined : lastIndex - CONTEXT_ROW_COUNT,
    };
  }, [columnCount, items, lastItemId]);
}
