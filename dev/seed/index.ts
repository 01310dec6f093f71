import { companyCollection, DAY_MS, type Company, type Member } from '@rigwright/domain';

import { getCollection } from '../../functions/src/common/documents';
import { DEMO_USERS, type DemoUser } from '../demoUsers';
import { createInProcessBackend } from '../functions/inProcessBackend';
import { insertCompany, insertMember } from './accounts';
import { seedChat } from './chat';
import { seedFleet } from './fleet';
import { type SeedContext } from './SeedContext';
import { seedServiceJob } from './serviceJob';
import { seedTeam } from './team';

type Credentials = Omit<DemoUser, 'description'>;

export async function seedDemoData(): Promise<void> {
  const backend = createInProcessBackend();

  async function insertOwner(
    { email, password, displayName }: Credentials,
    fields: Partial<Company>,
  ): Promise<Member> {
    const { id: companyId, language } = await insertCompany(backend, fields);
    return insertMember(backend, { companyId, language, role: 'owner', email, password, displayName });
  }

  function insertMechanic(
    { email, password, displayName }: Credentials,
    { companyId }: Member,
  ): Promise<Member> {
    return insertMember(backend, { companyId, email, password, displayName });
  }

  const proPlan = { plan: 'pro', planExpiresAt: Date.now() + 300 * DAY_MS } as const;
  const owner = await insertOwner(DEMO_USERS.owner, { name: 'Kjær Haulage', ...proPlan });
  const context: SeedContext = {
    members: {
      owner,
      mechanic: await insertMechanic(DEMO_USERS.mechanic, owner),
      secondMechanic: await insertMechanic(
        { ...DEMO_USERS.mechanic, email: 'piotr@example.com', displayName: 'Piotr Woźniak' },
        owner,
      ),
      danishOwner: await insertOwner(DEMO_USERS.danishOwner, {
        name: 'Østjysk Entreprenør- og Lastvognsværksted A/S',
        language: 'da',
        ...proPlan,
      }),
      freeOwner: await insertOwner(DEMO_USERS.freeOwner, { name: 'Morgan Trucks' }),
      expiredOwner: await insertOwner(DEMO_USERS.expiredOwner, { name: 'Holm Coaches', ...proPlan }),
    },
    getBackend: (ageMs = 0) => createInProcessBackend({ getTime: () => Date.now() - ageMs }),
  };

  await seedTeam(context);
  await seedFleet(context);
  await seedServiceJob(context);
  await seedChat(context);

  // Pro expires last, because the functions refuse fleet writes for an expired company.
  await getCollection(backend.firestore, companyCollection)
    .doc(context.members.expiredOwner.companyId)
    .update({ planExpiresAt: Date.now() - 12 * DAY_MS });
}
