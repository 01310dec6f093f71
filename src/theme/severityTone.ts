import { type Severity } from '@rigwright/domain';

import { type Tone } from './colors';

const SEVERITY_TONES: Record<Severity, Tone> = {
  info: 'neutral',
  low: 'success',
  medium: 'caution',
  high: 'warning',
  critical: 'danger',
};

/** Returns the tone of `severity`. `null` means not assessed. */
export function getSeverityTone(severity: Severity | null): Tone {
  return severity === null ? 'neutral' : SEVERITY_TONES[severity];
}
