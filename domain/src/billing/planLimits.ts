/** The limits that differ between the plans. A company whose Pro has expired has the `free` limits. */
export const PLAN_LIMITS = {
  free: { messagesPerDay: 300, storageGigabytes: 1 },
  pro: { messagesPerDay: 2_000, storageGigabytes: 20 },
};
