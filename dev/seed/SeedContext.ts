import { type Member } from '@rigwright/domain';

import { type DEMO_USERS } from '../demoUsers';
import { type InProcessBackend } from '../functions/inProcessBackend';

export interface SeedContext {
  members: Record<keyof typeof DEMO_USERS | 'secondMechanic', Member>;
  /** Returns a backend whose clock runs `ageMs` behind, so that its writes are dated in the past. */
  getBackend(ageMs?: number): InProcessBackend;
}
