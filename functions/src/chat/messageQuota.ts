import { DAY_MS, getPlanState, MINUTE_MS } from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { type MemberContext } from '../common/memberContext';
import { reserveQuota } from '../common/quota';

const MESSAGES_PER_MINUTE = 20;
const FREE_MESSAGES_PER_DAY = 300;
const PRO_MESSAGES_PER_DAY = 2_000;

/** Reserves one model request from the member's and the company's quota. See `reserveQuota`. */
export async function reserveMessageQuota(
  context: MemberContext,
  transaction: Transaction,
): Promise<() => void> {
  const isPro = getPlanState(await context.getCompany(), context.getTime()) === 'pro';
  const countFunctions = await Promise.all([
    reserveQuota(context, transaction, {
      name: 'messages',
      limit: isPro ? PRO_MESSAGES_PER_DAY : FREE_MESSAGES_PER_DAY,
      windowMs: DAY_MS,
      errorCode: 'daily-message-limit',
    }),
    reserveQuota(context, transaction, {
      name: `messages-${context.member.id}`,
      limit: MESSAGES_PER_MINUTE,
      windowMs: MINUTE_MS,
      errorCode: 'message-rate-exceeded',
    }),
  ]);
  return () => countFunctions.forEach((countUse) => countUse());
}
