import {
  companyCollection,
  getIsoDate,
  getPlanState,
  MINUTE_MS,
  servicePlanCollection,
  vehicleCollection,
} from '@rigwright/domain';

import { type Email } from '../adapters/Mailer';
import { findDocument, getCollection } from '../common/documents';
import { type FunctionDependencies } from '../dependencies';
import { createReminderEmail } from './reminderEmail';
import { suspendReminder } from './reminderSuspension';

const LEASE_MS = 15 * MINUTE_MS;

interface ReminderLease {
  email: Email;
  expiresAt: number;
}

/** Returns `null` unless the reminder is due in the company's time zone and no other run holds its lease. */
function acquireLease(
  { firestore, getTime }: FunctionDependencies,
  planId: string,
): Promise<ReminderLease | null> {
  const planReference = getCollection(firestore, servicePlanCollection).doc(planId);
  return firestore.runTransaction(async (transaction) => {
    const now = getTime();
    const plan = (await transaction.get(planReference)).data();
    if (plan === undefined || plan.remindOn === null || plan.reminderEmail === null) return null;
    if (plan.reminderLeaseExpiresAt !== null && plan.reminderLeaseExpiresAt > now) return null;

    // These reads take no lock, so the plans of one company do not contend with each other.
    const [company, vehicle] = await Promise.all([
      findDocument(firestore, companyCollection, plan.companyId),
      findDocument(firestore, vehicleCollection, plan.vehicleId),
    ]);
    if (company === null || vehicle === null) {
      transaction.update(planReference, { remindOn: null });
      return null;
    }
    if (getPlanState(company, now) !== 'pro') {
      suspendReminder(firestore, transaction, company.id, planId);
      return null;
    }
    const today = getIsoDate(now, company.timeZone);
    if (plan.remindOn > today) return null;

    const expiresAt = now + LEASE_MS;
    transaction.update(planReference, { reminderLeaseExpiresAt: expiresAt });
    return {
      email: { to: plan.reminderEmail, ...createReminderEmail(plan, vehicle, company, today) },
      expiresAt,
    };
  });
}

function releaseLease(
  { firestore, getTime }: FunctionDependencies,
  planId: string,
  lease: ReminderLease,
  isSent: boolean,
): Promise<void> {
  const planReference = getCollection(firestore, servicePlanCollection).doc(planId);
  return firestore.runTransaction(async (transaction) => {
    const plan = (await transaction.get(planReference)).data();
    // A service that finished meanwhile has cleared the lease, and its new interval needs its own reminder.
    if (plan?.reminderLeaseExpiresAt !== lease.expiresAt) return;
    transaction.update(planReference, {
      reminderLeaseExpiresAt: null,
      ...(isSent && { lastRemindedAt: getTime(), remindOn: null }),
    });
  });
}

/** Sends the reminder of `planId` if it is due. Rejects, with `lastRemindedAt` unset, if the mailer does. */
export async function sendReminder(dependencies: FunctionDependencies, planId: string): Promise<void> {
  const lease = await acquireLease(dependencies, planId);
  if (lease === null) return;
  let isSent = false;
  try {
    await dependencies.mailer.send(lease.email);
    isSent = true;
  } finally {
    await releaseLease(dependencies, planId, lease, isSent);
  }
}
