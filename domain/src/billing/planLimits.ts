import { type Company, getPlanState } from '../account/company';

/** The limits that differ between the plans. */
export const PLAN_LIMITS = {
  free: { messagesPerDay: 300, storageGigabytes: 1 },
  pro: { messagesPerDay: 2_000, storageGigabytes: 20 },
};

/** A company whose Pro has expired at `now` has the `free` limits. */
export function getPlanLimits(company: Company, now: number): (typeof PLAN_LIMITS)['free'] {
  return PLAN_LIMITS[getPlanState(company, now) === 'pro' ? 'pro' : 'free'];
}
