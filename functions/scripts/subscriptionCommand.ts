import { parseArgs } from 'node:util';

import {
  companyCollection,
  DAY_MS,
  emailSchema,
  getPlanState,
  memberCollection,
  type Company,
} from '@rigwright/domain';
import { type Firestore } from 'firebase-admin/firestore';

import { getCollection, readDocuments } from '../src/common/documents';

export interface SubscriptionCommand {
  projectId: string;
  ownerEmail: string;
  /** The number of days of Pro from now. */
  change: number | 'unlimited' | 'end';
}

const USAGE =
  'Usage: npm run subscription:set -- --project <id> --owner <email> (--days <1-9999> | --unlimited | --end)';

export function parseSubscriptionCommand(args: string[]): SubscriptionCommand {
  const { project, owner, days, unlimited, end } = parseArgs({
    args,
    options: {
      project: { type: 'string' },
      owner: { type: 'string' },
      days: { type: 'string' },
      unlimited: { type: 'boolean' },
      end: { type: 'boolean' },
    },
  }).values;
  const changeCount = [days, unlimited, end].filter((value) => value !== undefined).length;
  const isDayCountValid = days === undefined || /^[1-9]\d{0,3}$/.test(days);
  if (!project || !emailSchema.isValidSync(owner) || changeCount !== 1 || !isDayCountValid)
    throw new Error(USAGE);

  const ownerEmail = emailSchema.cast(owner);
  if (days !== undefined) return { projectId: project, ownerEmail, change: Number(days) };
  return { projectId: project, ownerEmail, change: unlimited ? 'unlimited' : 'end' };
}

function getPlanFields(
  company: Company,
  change: SubscriptionCommand['change'],
  now: number,
): Pick<Company, 'plan' | 'planExpiresAt'> {
  if (change === 'unlimited') return { plan: 'pro', planExpiresAt: null };
  if (change !== 'end') return { plan: 'pro', planExpiresAt: now + change * DAY_MS };
  // An ended plan stays `pro` with a past expiry, which keeps the company's fleet readable.
  const planExpiresAt = getPlanState(company, now) === 'pro' ? now : company.planExpiresAt;
  return { plan: company.plan, planExpiresAt };
}

function describePlan({ plan, planExpiresAt }: Pick<Company, 'plan' | 'planExpiresAt'>): string {
  if (plan === 'free') return 'Free';
  return planExpiresAt === null ? 'Pro without expiry' : `Pro until ${new Date(planExpiresAt).toISOString()}`;
}

/** Applies `change` to the company of `ownerEmail` and returns a line that names the old and the new plan. */
export async function runSubscriptionCommand(
  firestore: Firestore,
  { ownerEmail, change }: SubscriptionCommand,
  now: number,
): Promise<string> {
  const owners = getCollection(firestore, memberCollection)
    .where('email', '==', ownerEmail)
    .where('role', '==', 'owner');
  const [owner] = await readDocuments(owners.limit(1));
  if (owner === undefined) throw new Error(`No company has the owner ${ownerEmail}.`);

  const reference = getCollection(firestore, companyCollection).doc(owner.companyId);
  const company = (await reference.get()).data();
  if (company === undefined) throw new Error(`Company ${owner.companyId} does not exist.`);
  const planFields = getPlanFields(company, change, now);
  await reference.update(planFields);
  return `${JSON.stringify(company.name)} (${company.id}): ${describePlan(company)} -> ${describePlan(planFields)}`;
}
