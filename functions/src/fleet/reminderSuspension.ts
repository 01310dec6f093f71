import {
  getReminderDate,
  servicePlanCollection,
  vehicleCollection,
  companyCollection,
  type Collection,
  type Company,
} from '@rigwright/domain';
import { type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getCollection, queryCompanyDocuments, readDocuments } from '../common/documents';

/** The flag lets one query find the companies that have Pro again, however they got it. */
const suspendableCompanyCollection: Collection<Company & { hasSuspendedReminders?: boolean }> =
  companyCollection;

/** Takes a plan of a company without Pro out of the reminder query, so that later runs do not read it. */
export function suspendReminder(
  firestore: Firestore,
  transaction: Transaction,
  companyId: string,
  planId: string,
): void {
  transaction.update(getCollection(firestore, servicePlanCollection).doc(planId), { remindOn: null });
  transaction.update(getCollection(firestore, suspendableCompanyCollection).doc(companyId), {
    hasSuspendedReminders: true,
  });
}

function resumeCompanyReminders(firestore: Firestore, companyId: string): Promise<void> {
  const scope = { firestore, companyId };
  return firestore.runTransaction(async (transaction) => {
    const [vehicles, plans] = await Promise.all([
      readDocuments(queryCompanyDocuments(scope, vehicleCollection), transaction),
      readDocuments(
        queryCompanyDocuments(scope, servicePlanCollection).where('remindOn', '==', null),
        transaction,
      ),
    ]);
    for (const plan of plans) {
      const vehicle = vehicles.find(({ id }) => id === plan.vehicleId);
      const remindOn = vehicle === undefined ? null : getReminderDate(plan, vehicle);
      if (remindOn !== null) {
        transaction.update(getCollection(firestore, servicePlanCollection).doc(plan.id), { remindOn });
      }
    }
    transaction.update(getCollection(firestore, suspendableCompanyCollection).doc(companyId), {
      hasSuspendedReminders: false,
    });
  });
}

/** Puts the suspended plans of every company that has Pro at `now` back into the reminder query. */
export async function resumeReminders(firestore: Firestore, now: number): Promise<void> {
  const suspendedCompanies = getCollection(firestore, suspendableCompanyCollection)
    .where('hasSuspendedReminders', '==', true)
    .where('plan', '==', 'pro');
  const companyLists = await Promise.all([
    readDocuments(suspendedCompanies.where('planExpiresAt', '>', now)),
    readDocuments(suspendedCompanies.where('planExpiresAt', '==', null)),
  ]);
  for (const { id } of companyLists.flat()) await resumeCompanyReminders(firestore, id);
}
