/** Ordered from least to most severe. */
export const SEVERITIES = ['info', 'low', 'medium', 'high', 'critical'] as const;

export type Severity = (typeof SEVERITIES)[number];

export function isSeverity(value: unknown): value is Severity {
  return SEVERITIES.some((severity) => severity === value);
}

/** Returns a negative number if `first` is less severe than `second`, as `Array.sort` expects. */
export function compareSeverities(first: Severity, second: Severity): number {
  return SEVERITIES.indexOf(first) - SEVERITIES.indexOf(second);
}

/** Returns the most severe element of `severities`, or `info` if it is empty. */
export function getHighestSeverity(severities: readonly Severity[]): Severity {
  return severities.reduce(
    (highest, severity) => (compareSeverities(severity, highest) > 0 ? severity : highest),
    'info',
  );
}
