import { once } from 'node:events';

import { type Answer } from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';

import { ModelError } from '../../adapters/DiagnosticModel';
import { type MemberContext } from '../../common/memberContext';
import { type Diagnosis } from '../context/loadDiagnosis';
import { createAnswerFields } from './answerFields';
import { confirmStop, finishAnswer, watchAnswer } from './answerStore';
import { startBatchWriter } from './batchWriter';
import { hasText, parsePartialAnswer } from './parseModelOutput';
import { runModel } from './runModel';

/** Less than the function's timeout, so that the final state is still written. */
const GENERATION_TIMEOUT_MS = 270_000;

/**
 * Takes the stored, pending `answer` to a final state. A failure is stored in the answer, not thrown.
 * `pendingDiagnosis` is a promise so that its reads can overlap the transaction that stored `answer`.
 */
export async function generateAnswer(
  context: MemberContext,
  answer: Answer,
  pendingDiagnosis: Promise<Diagnosis>,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const cancel = (): void => controller.abort();
  const timer = setTimeout(cancel, GENERATION_TIMEOUT_MS);
  const watch = watchAnswer(context, answer, cancel);
  const batchWriter = startBatchWriter(context, watch, cancel);

  async function streamFields(): Promise<Partial<Answer>> {
    const diagnosis = await pendingDiagnosis;
    const modelAnswer = await runModel({
      model: context.getModel(),
      request: diagnosis.request,
      signal,
      onOutput(output) {
        const partialAnswer = parsePartialAnswer(output);
        if (hasText(partialAnswer)) batchWriter.setFields(createAnswerFields(diagnosis, partialAnswer));
      },
    });
    return { ...createAnswerFields(diagnosis, modelAnswer), state: 'complete' };
  }

  function getFailureFields(error?: unknown): Partial<Answer> {
    if (!signal.aborted) logError(`attempt ${answer.attempt} of message ${answer.id} failed`, error);
    return {
      state: 'failed',
      errorCode: error instanceof ModelError ? error.errorCode : 'answer-interrupted',
    };
  }

  // `finishAnswer` turns the failure of an aborted attempt into `stopped` if a stop was requested.
  const finalFields = await Promise.race([
    once(signal, 'abort').then(() => getFailureFields()),
    streamFields().catch(getFailureFields),
  ]);
  clearTimeout(timer);
  const [partialFields] = await Promise.all([batchWriter.close(), confirmStop(watch)]);
  watch.unsubscribe();
  await finishAnswer(context, answer, { ...partialFields, ...finalFields });
}
