import { randomUUID } from 'node:crypto';

import { createInviteLinkContract, DAY_MS, sendInviteContract } from '@rigwright/domain';

import { type SeedContext } from './SeedContext';

export async function seedTeam({ members, getBackend }: SeedContext): Promise<void> {
  await getBackend().call(members.owner, sendInviteContract, {
    requestId: randomUUID(),
    email: 'jonas@example.com',
  });
  await getBackend(9 * DAY_MS).call(members.danishOwner, createInviteLinkContract, {
    requestId: randomUUID(),
    email: 'frederik.vestergaard-andersen@example.com',
  });
  await getBackend(2 * DAY_MS).call(members.danishOwner, createInviteLinkContract, {
    requestId: randomUUID(),
    email: 'laerling@example.com',
  });
}
