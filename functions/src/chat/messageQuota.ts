import { DAY_MS, getPlanLimits, MINUTE_MS } from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { type MemberContext } from '../common/memberContext';
import { reserveQuota } from '../common/quota';

const MESSAGES_PER_MINUTE = 20;

/** Reserves one model request from the member's and the company's quota. See `reserveQuota`. */
export async function reserveMessageQuota(
  context: MemberContext,
  transaction: Transaction,
): Promise<() => void> {
  const { messagesPerDay } = getPlanLimits(await context.getCompany(), context.getTime());
  const countFunctions = await Promise.all([
    reserveQuota(context, transaction, {
      name: 'messages',
      limit: messagesPerDay,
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
