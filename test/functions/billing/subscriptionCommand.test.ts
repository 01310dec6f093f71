import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { companyCollection, DAY_MS } from '@rigwright/domain';

import { DEMO_PROJECT_ID } from '../../../dev/ports';
import {
  parseSubscriptionCommand,
  runSubscriptionCommand,
} from '../../../functions/scripts/subscriptionCommand';
import { backend, createTestCompany, readDocument } from '../../support/backend';
import { createTestTeam } from '../../support/team/operations';

const NOW = Date.now();

function runCommand(email, args) {
  return runSubscriptionCommand(
    backend.firestore,
    parseSubscriptionCommand(['--project', 'demo', '--owner', email, ...args]),
    NOW,
  );
}

it.each([
  ['free', ['--days', '30'], { plan: 'pro', planExpiresAt: NOW + 30 * DAY_MS }],
  ['expired', ['--unlimited'], { plan: 'pro', planExpiresAt: null }],
  ['pro', ['--end'], { plan: 'pro', planExpiresAt: NOW }],
  ['free', ['--end'], { plan: 'free', planExpiresAt: null }],
])('changes a %s company with %j', async (planState, args, expectedFields) => {
  const { company, owner } = await createTestCompany(planState);

  await runCommand(owner.email.toUpperCase(), args);

  expect(await readDocument(companyCollection, company.id)).toMatchObject(expectedFields);
});

it('refuses the address of a mechanic', async () => {
  const { mechanic } = await createTestTeam();

  await expect(runCommand(mechanic.email, ['--unlimited'])).rejects.toThrow('No company has the owner');
});

it.each([[[]], [['--days', '0']], [['--days', '1,5']], [['--days', '3', '--end']]])(
  'prints the usage for %j',
  (args) => {
    expect(() => runCommand('mads@example.com', args)).toThrow('Usage:');
  },
);

it('runs as an npm script and prints the change', async () => {
  const { company, owner } = await createTestCompany();
  const args = [
    'run',
    'subscription:set',
    '--',
    '--project',
    DEMO_PROJECT_ID,
    '--owner',
    owner.email,
    '--unlimited',
  ];

  const { stdout } = await promisify(execFile)('npm', args, { env: process.env });

  expect(stdout).toContain(`"Test Haulage" (${company.id}): Free -> Pro without expiry`);
});
