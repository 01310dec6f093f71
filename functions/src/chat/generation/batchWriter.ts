import { type Answer } from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';

import { type MemberContext } from '../../common/memberContext';
import { LEASE_DURATION_MS, writeBatch, type AnswerWatch } from './answerStore';

const BATCH_INTERVAL_MS = 250;
const LEASE_RENEWAL_INTERVAL_MS = LEASE_DURATION_MS / 3;

export interface BatchWriter {
  /** Replaces the fields of the next batch. The first batch is written at once. */
  setFields(fields: Partial<Answer>): void;
  /** Resolves with the last fields once no write is in progress. */
  close(): Promise<Partial<Answer>>;
}

/** Writes the latest fields of the answer at intervals, one write at a time, and keeps its lease alive. */
export function startBatchWriter(
  context: MemberContext,
  watch: AnswerWatch,
  onCancel: () => void,
): BatchWriter {
  let latestFields: Partial<Answer> | null = null;
  let writtenFields: Partial<Answer> | null = null;
  let writtenAt = context.getTime();
  let pendingWrite: Promise<void> | null = null;

  async function write(fields: Partial<Answer> | null): Promise<void> {
    try {
      const isWritten = await writeBatch(
        context,
        watch,
        fields === null ? {} : { ...fields, state: 'streaming' },
      );
      if (!isWritten) onCancel();
      writtenFields = fields;
      writtenAt = context.getTime();
    } catch (error) {
      // Each batch holds all text so far, so the next one makes up for this one.
      logError(`a batch of message ${watch.attemptId.id} failed`, error);
    } finally {
      pendingWrite = null;
    }
  }

  function writeIfDue(): void {
    const isRenewalDue = context.getTime() - writtenAt >= LEASE_RENEWAL_INTERVAL_MS;
    if (latestFields !== writtenFields || isRenewalDue) pendingWrite ??= write(latestFields);
  }

  const timer = setInterval(writeIfDue, BATCH_INTERVAL_MS);

  return {
    setFields(fields) {
      latestFields = fields;
      if (writtenFields === null) writeIfDue();
    },
    async close() {
      clearInterval(timer);
      await pendingWrite;
      return latestFields ?? {};
    },
  };
}
