import { AppError, getPlanLimits, GIBIBYTE } from '@rigwright/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { findCompanyDocument, getCollection, type CompanyScope } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { storageUsageCollection } from './collections';

/** Throws `storage-full` unless the company's plan has room for `sizeBytes` more. */
export async function requireFreeStorage(
  context: MemberContext,
  transaction: Transaction,
  sizeBytes: number,
): Promise<void> {
  const [company, usage] = await Promise.all([
    context.getCompany(),
    findCompanyDocument(context, storageUsageCollection, context.companyId, transaction),
  ]);
  const limit = getPlanLimits(company, context.getTime()).storageGigabytes;
  const usedBytes = usage?.usedBytes ?? 0;
  if (usedBytes + sizeBytes > limit * GIBIBYTE) {
    const message = `usedBytes ${usedBytes} plus sizeBytes ${sizeBytes} exceeds ${limit} GiB`;
    throw new AppError('storage-full', message, { limit });
  }
}

/** A negative `byteCount` releases storage. */
export function addStorageUsage(
  { firestore, companyId }: CompanyScope,
  transaction: Transaction,
  byteCount: number,
): void {
  transaction.set(
    getCollection(firestore, storageUsageCollection).doc(companyId),
    { id: companyId, companyId, usedBytes: FieldValue.increment(byteCount) },
    { merge: true },
  );
}
