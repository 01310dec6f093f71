export interface DemoUser {
  email: string;
  password: string;
  displayName: string;
  description: string;
}

const password = 'rigwright-demo';

export const DEMO_USERS = {
  owner: {
    email: 'mads@example.com',
    password,
    displayName: 'Mads Kjær',
    description: 'owner, Pro, full demo',
  },
  mechanic: {
    email: 'freja@example.com',
    password,
    displayName: 'Freja Lund',
    description: 'mechanic, same company',
  },
  danishOwner: {
    email: 'soren@example.com',
    password,
    displayName: 'Søren Østergaard-Christoffersen',
    description: 'owner, Pro, Danish, 25 vehicles',
  },
  freeOwner: {
    email: 'free@example.com',
    password,
    displayName: 'Alex Morgan',
    description: 'owner, Free, empty',
  },
  expiredOwner: {
    email: 'expired@example.com',
    password,
    displayName: 'Nina Holm',
    description: 'owner, Pro expired',
  },
} satisfies Record<string, DemoUser>;
