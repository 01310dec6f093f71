import { getIsoDate, servicePlanCollection } from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { BASE_FUNCTION_OPTIONS } from '../common/defineCallable';
import { getCollection } from '../common/documents';
import { type FunctionDependencies } from '../dependencies';
import { resumeReminders } from './reminderSuspension';
import { sendReminder } from './sendReminder';

/** UTC+14, where each date begins first. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';
const WORKER_COUNT = 5;

async function sendDueReminders(dependencies: FunctionDependencies): Promise<void> {
  const { firestore, getTime } = dependencies;
  await resumeReminders(firestore, getTime()).catch((error: unknown) =>
    logError('resuming the suspended reminders failed', error),
  );
  const duePlans = await getCollection(firestore, servicePlanCollection)
    .where('remindOn', '<=', getIsoDate(getTime(), EARLIEST_TIME_ZONE))
    .select()
    .get();

  // The workers share one iterator, so a slow or refused delivery holds up only its own worker.
  const planIterator = duePlans.docs.values();
  async function runWorker(): Promise<void> {
    for (const { id } of planIterator) {
      await sendReminder(dependencies, id).catch((error: unknown) =>
        logError(`the reminder of servicePlan ${id} failed`, error),
      );
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
}

export function dailyReminders(dependencies: FunctionDependencies): ScheduleFunction {
  return onSchedule(
    {
      ...BASE_FUNCTION_OPTIONS,
      schedule: '0 5 * * *',
      timeZone: 'UTC',
      timeoutSeconds: 1_800,
      secrets: dependencies.secrets.mailer,
    },
    () => sendDueReminders(dependencies),
  );
}
