import { outcomeCollection, type EarlierFix, type Outcome } from '@rigwright/domain';
import { type Query } from 'firebase-admin/firestore';

import { queryCompanyDocuments, readDocuments, type CompanyScope } from '../../common/documents';

const MAX_OUTCOME_COUNT = 5;
/** Leaves room for members who reported on the same answer. */
const READ_LIMIT = 2 * MAX_OUTCOME_COUNT;
const MAX_EARLIER_FIX_COUNT = 3;

export function queryOutcomes(scope: CompanyScope, worked: boolean): Query<Outcome> {
  return queryCompanyDocuments(scope, outcomeCollection).where('worked', '==', worked);
}

/** Returns the newest matches of each query in turn, one for each answer, preferably one with a note. */
async function readRankedOutcomes(queries: readonly (Query<Outcome> | null)[]): Promise<Outcome[]> {
  const results = await Promise.all(
    queries.map((query) =>
      query ? readDocuments(query.orderBy('createdAt', 'desc').limit(READ_LIMIT)) : [],
    ),
  );
  const outcomesByAnswer = new Map<string, Outcome>();
  for (const outcome of results.flat()) {
    if (!outcomesByAnswer.get(outcome.messageId)?.note) outcomesByAnswer.set(outcome.messageId, outcome);
  }
  return [...outcomesByAnswer.values()];
}

/** Returns confirmed outcomes with the same code and make, then the same code, then the same make. */
export async function readConfirmedFixes(
  scope: CompanyScope,
  faultCodeKeys: readonly string[],
  make: string | null,
): Promise<Outcome[]> {
  const confirmed = queryOutcomes(scope, true);
  const sameCode =
    faultCodeKeys.length === 0 ? null : confirmed.where('faultCodeKeys', 'array-contains-any', faultCodeKeys);
  const outcomes = await readRankedOutcomes(
    make === null
      ? [sameCode]
      : [sameCode?.where('make', '==', make) ?? null, sameCode, confirmed.where('make', '==', make)],
  );
  return outcomes.slice(0, MAX_OUTCOME_COUNT);
}

/** Returns the fixes that did not work in `chatId`, and then those on `vehicleId`. */
export function readFailedFixes(
  scope: CompanyScope,
  chatId: string,
  vehicleId: string | null,
): Promise<Outcome[]> {
  const failed = queryOutcomes(scope, false);
  return readRankedOutcomes([
    failed.where('chatId', '==', chatId),
    vehicleId === null ? null : failed.where('vehicleId', '==', vehicleId),
  ]);
}

export function summarizeFix({ note, cause }: Outcome): string {
  return note ?? cause;
}

/** Returns the fixes of one of `faultCodeKeys` in chats other than `chatId`. */
export function selectEarlierFixes(
  confirmedFixes: readonly Outcome[],
  chatId: string,
  faultCodeKeys: readonly string[],
): EarlierFix[] {
  return confirmedFixes
    .filter((outcome) => outcome.chatId !== chatId)
    .filter((outcome) => outcome.faultCodeKeys.some((key) => faultCodeKeys.includes(key)))
    .slice(0, MAX_EARLIER_FIX_COUNT)
    .map((outcome) => ({
      outcomeId: outcome.id,
      chatId: outcome.chatId,
      chatTitle: outcome.chatTitle,
      summary: summarizeFix(outcome),
      memberId: outcome.memberId,
      createdAt: outcome.createdAt,
    }));
}
