import { addDays, countDaysBetween, type IsoDate } from '../common/date';
import { type ServicePlanSummary, type ServiceSchedule } from './servicePlan';
import { type Vehicle } from './vehicle';

const DUE_SOON_DAYS = 7;
const DUE_SOON_PERCENT = 10;

/** The `remindOn` of a plan that is due by its reading, whatever the date. */
const EARLIEST_REMINDER_DATE: IsoDate = '1970-01-01';

export type DueState = 'overdue' | 'dueSoon' | 'scheduled';

export interface DueStatus {
  state: DueState;
  /** The interval that runs out first. */
  limitedBy: 'date' | 'reading';
  /** Days or reading units; negative when overdue. */
  remaining: number;
  /** The used share of the interval; above 1 when overdue. */
  progress: number;
}

export interface PlanWithStatus {
  plan: ServicePlanSummary;
  vehicle: Vehicle;
  status: DueStatus;
}

const STATE_RANKS: Record<DueState, number> = { overdue: 0, dueSoon: 1, scheduled: 2 };

function getDueState(remaining: number, isNear: boolean): DueState {
  if (remaining < 0) return 'overdue';
  return isNear ? 'dueSoon' : 'scheduled';
}

function getDateStatus({ intervalDays, nextDueDate }: ServiceSchedule, today: IsoDate): DueStatus | null {
  if (intervalDays === null || nextDueDate === null) return null;
  const remaining = countDaysBetween(today, nextDueDate);
  const state = getDueState(remaining, remaining <= DUE_SOON_DAYS);
  return { state, limitedBy: 'date', remaining, progress: Math.max(0, 1 - remaining / intervalDays) };
}

function getReadingStatus(
  { intervalReading, nextDueReading }: ServiceSchedule,
  lastReading: number | null,
): DueStatus | null {
  if (intervalReading === null || nextDueReading === null || lastReading === null) return null;
  const remaining = nextDueReading - lastReading;
  const state = getDueState(remaining, remaining * 100 <= intervalReading * DUE_SOON_PERCENT);
  return { state, limitedBy: 'reading', remaining, progress: Math.max(0, 1 - remaining / intervalReading) };
}

/** Sorts the more urgent status first. */
export function compareDueStatuses(first: DueStatus, second: DueStatus): number {
  return STATE_RANKS[first.state] - STATE_RANKS[second.state] || second.progress - first.progress;
}

/** Returns the status of whichever interval of `schedule` runs out first. */
export function getDueStatus(
  schedule: ServiceSchedule,
  lastReading: number | null,
  today: IsoDate,
): DueStatus {
  const [status] = [getDateStatus(schedule, today), getReadingStatus(schedule, lastReading)]
    .filter((candidate) => candidate !== null)
    .sort(compareDueStatuses);
  // A device can receive a vehicle whose meter was removed before the deletion of its last reading plan.
  return status ?? { state: 'scheduled', limitedBy: 'reading', remaining: 0, progress: 0 };
}

/** Returns the `plans` of `vehicles` with their status, most urgent first. */
export function rankServicePlans(
  plans: ServicePlanSummary[],
  vehicles: Vehicle[],
  today: IsoDate,
): PlanWithStatus[] {
  return vehicles
    .flatMap((vehicle) =>
      plans
        .filter(({ vehicleId }) => vehicleId === vehicle.id)
        .map((plan) => ({ plan, vehicle, status: getDueStatus(plan, vehicle.lastReading, today) })),
    )
    .sort((first, second) => compareDueStatuses(first.status, second.status));
}

/** Returns whether the plan is overdue or due soon. The plans of a retired vehicle are never due. */
export function isPlanDue({ vehicle, status }: PlanWithStatus): boolean {
  return vehicle.status !== 'retired' && status.state !== 'scheduled';
}

/** Returns the first date on which `plan` needs a reminder, or `null` if no date alone leads to one. */
export function getReminderDate(plan: ServicePlanSummary, vehicle: Vehicle): IsoDate | null {
  if (plan.reminderEmail === null || plan.lastRemindedAt !== null || vehicle.status === 'retired')
    return null;
  const readingStatus = getReadingStatus(plan, vehicle.lastReading);
  if (readingStatus !== null && readingStatus.state !== 'scheduled') return EARLIEST_REMINDER_DATE;
  return plan.nextDueDate === null ? null : addDays(plan.nextDueDate, -DUE_SOON_DAYS);
}

/**
 * Returns `plan` with `remindOn` recomputed. A plan that is no longer due, because a due value was moved
 * or a reading was corrected, gets a new reminder when it becomes due again.
 */
export function scheduleReminder<Plan extends ServicePlanSummary>(
  plan: Plan,
  vehicle: Vehicle,
  today: IsoDate,
): Plan {
  const isDue = getDueStatus(plan, vehicle.lastReading, today).state !== 'scheduled';
  const currentPlan = isDue ? plan : { ...plan, lastRemindedAt: null, reminderLeaseExpiresAt: null };
  return { ...currentPlan, remindOn: getReminderDate(currentPlan, vehicle) };
}
