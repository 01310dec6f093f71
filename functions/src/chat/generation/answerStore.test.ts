import { setImmediate as flushPromises } from 'node:timers/promises';

import { watchAnswer } from './answerStore';

const PENDING_ANSWER = {
  id: 'answer',
  role: 'assistant',
  state: 'pending',
  attempt: 2,
  stopRequested: false,
};

/** Returns whether the attempt is cancelled when its listener delivers `deliveredAnswer`. */
async function isCancelled(deliveredAnswer, storedAnswer) {
  const reference = {
    get: async () => ({ data: () => storedAnswer }),
    onSnapshot: (listener) => void flushPromises().then(() => listener({ data: () => deliveredAnswer })),
  };
  const onCancel = jest.fn();
  watchAnswer({ firestore: { collection: () => ({ doc: () => reference }) } }, PENDING_ANSWER, onCancel);
  await flushPromises();
  await flushPromises();
  return onCancel.mock.calls.length > 0;
}

it('ignores a snapshot from before the answer was stored', async () => {
  expect(await isCancelled(undefined, PENDING_ANSWER)).toBe(false);
});

it('ignores a snapshot of the previous attempt', async () => {
  expect(await isCancelled({ ...PENDING_ANSWER, attempt: 1, state: 'failed' }, PENDING_ANSWER)).toBe(false);
});

it('cancels when the answer is deleted', async () => {
  expect(await isCancelled(undefined, undefined)).toBe(true);
});
