import { PassThrough } from 'node:stream';

import { waitUntil } from '../waitUntil';

export const MODEL_ANSWER = {
  severity: 'medium',
  cause: 'A chafed sensor harness.',
  checkFirst: ['Inspect the harness.', 'Measure the supply.'],
  remark: '',
  sources: [],
};

/** The start of `formatModelAnswer()`. */
export const PARTIAL_OUTPUT = '{"severity":"medium","cause":"A chafed';

export function formatModelAnswer(fields = {}) {
  return JSON.stringify({ ...MODEL_ANSWER, ...fields });
}

/**
 * Returns a model that replies to its nth request with `outputs[n]`, or with the last of them.
 * Without `outputs`, each request stalls until the test writes to it through `waitForCall`.
 */
export function createScriptedModel(...outputs) {
  const calls = [];
  return {
    source: 'model',
    calls,
    waitForCall: (index = 0, timeoutMs?) => waitUntil(() => calls[index], timeoutMs),
    streamAnswer(request, signal) {
      const stream = new PassThrough({ objectMode: true, signal });
      const output = outputs[calls.length] ?? outputs.at(-1);
      calls.push({
        request,
        signal,
        write: (chunk) => void stream.write(chunk),
        end: (chunk?) => void stream.end(chunk),
        fail: (error) => void stream.destroy(error),
      });
      if (output instanceof Error) stream.destroy(output);
      else if (output !== undefined) stream.end(typeof output === 'function' ? output(request) : output);
      return stream;
    },
  };
}
