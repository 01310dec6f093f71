import { type DueState, type VehicleStatus } from '@rigwright/domain';

import { type Tone } from '../../theme';

export const DUE_STATE_TONES: Record<DueState, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  scheduled: 'primary',
};

export const VEHICLE_STATUS_TONES: Record<VehicleStatus, Tone> = {
  active: 'success',
  in_service: 'primary',
  off_road: 'danger',
  retired: 'neutral',
};
