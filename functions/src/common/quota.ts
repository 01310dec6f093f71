import { AppError, type Collection, type CompanyDocument, type ErrorCode } from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { getCollection } from './documents';
import { type MemberContext } from './memberContext';

export interface Quota {
  /** Identifies the counter within the company. */
  name: string;
  limit: number;
  /** A window starts with its first use. */
  windowMs: number;
  errorCode: ErrorCode;
}

interface QuotaUsage extends CompanyDocument {
  windowStartedAt: number;
  count: number;
}

const quotaUsageCollection: Collection<QuotaUsage> = { name: 'quotaUsage' };

/**
 * Throws `quota.errorCode` if the quota is used up. Otherwise returns a function that counts one use,
 * to be called after the last read of `transaction`.
 */
export async function reserveQuota(
  { firestore, companyId, getTime }: MemberContext,
  transaction: Transaction,
  { name, limit, windowMs, errorCode }: Quota,
): Promise<() => void> {
  const reference = getCollection(firestore, quotaUsageCollection).doc(`${companyId}-${name}`);
  const usage = (await transaction.get(reference)).data();
  const now = getTime();
  const { windowStartedAt, count } =
    usage !== undefined && now < usage.windowStartedAt + windowMs
      ? usage
      : { windowStartedAt: now, count: 0 };
  if (count >= limit)
    throw new AppError(errorCode, `quota ${name} has reached its limit ${limit}`, { limit });
  return () => transaction.set(reference, { id: reference.id, companyId, windowStartedAt, count: count + 1 });
}
