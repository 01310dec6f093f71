import { setTimeout as sleep } from 'node:timers/promises';

import { type DiagnosticModel } from '../../functions/src/adapters/DiagnosticModel';

const CHUNK_COUNT = 40;
const CHUNK_INTERVAL_MS = 100;

/** Returns `model` with its output spread over about four seconds, so that streaming and Stop show. */
export function throttleModel(model: DiagnosticModel): DiagnosticModel {
  return {
    source: model.source,
    async *streamAnswer(request, signal) {
      let output = '';
      for await (const chunk of model.streamAnswer(request, signal)) output += chunk;

      const chunkLength = Math.ceil(output.length / CHUNK_COUNT);
      for (let index = 0; index < output.length; index += chunkLength) {
        yield output.slice(index, index + chunkLength);
        await sleep(CHUNK_INTERVAL_MS, undefined, { signal });
      }
    },
  };
}
