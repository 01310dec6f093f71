import { type Outcome } from '../chat/outcome';
import { getIsoDate, type IsoDate } from '../common/date';
import { type ServiceRecord } from './serviceRecord';

interface HistoryFields {
  id: string;
  date: IsoDate;
  description: string;
  memberId: string;
  createdAt: number;
}

export type HistoryEntry = HistoryFields &
  ({ type: 'service'; record: ServiceRecord } | { type: 'confirmedFix'; chatId: string });

/** Returns a vehicle's services and confirmed fixes as one list, newest first. */
export function mergeHistory(records: ServiceRecord[], fixes: Outcome[], timeZone: string): HistoryEntry[] {
  const entries: HistoryEntry[] = [
    ...records.map((record): HistoryEntry => ({
      type: 'service',
      id: record.id,
      date: record.date,
      description: record.summary,
      memberId: record.createdBy,
      createdAt: record.createdAt,
      record,
    })),
    ...fixes.map((fix): HistoryEntry => ({
      type: 'confirmedFix',
      id: fix.id,
      date: getIsoDate(fix.createdAt, timeZone),
      description: fix.note ?? (fix.cause || fix.chatTitle),
      memberId: fix.memberId,
      createdAt: fix.createdAt,
      chatId: fix.chatId,
    })),
  ];
  return entries.sort(
    (first, second) => second.date.localeCompare(first.date) || second.createdAt - first.createdAt,
  );
}
