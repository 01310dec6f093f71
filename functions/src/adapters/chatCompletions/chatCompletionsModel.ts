import { SEVERITIES, type AnswerErrorCode } from '@rigwright/domain';
import { type ResponseFormatJSONSchema } from 'openai/resources/shared';

import { ModelError, type DiagnosisRequest, type DiagnosticModel } from '../DiagnosticModel';
import { buildPrompt } from './buildPrompt';

export interface ModelSettings {
  baseUrl: string;
  modelName: string;
  /** Empty for a server that needs none. */
  apiKey: string;
  /** The longest time without a response or a chunk. */
  idleTimeoutMs?: number;
}

const DEFAULT_IDLE_TIMEOUT_MS = 60_000;
const TRANSIENT_CLIENT_STATUSES = [408, 409];

/** `severity` is first, because servers generate the properties in order and the card leads with it. */
const RESPONSE_FORMAT: ResponseFormatJSONSchema = {
  type: 'json_schema',
  json_schema: {
    name: 'diagnosis',
    strict: true,
    schema: {
      type: 'object',
      properties: {
        severity: { type: 'string', enum: SEVERITIES },
        cause: { type: ['string', 'null'] },
        checkFirst: { type: 'array', items: { type: 'string' } },
        remark: { type: 'string' },
        sources: { type: 'array', items: { type: 'integer' } },
      },
      required: ['severity', 'cause', 'checkFirst', 'remark', 'sources'],
      additionalProperties: false,
    },
  },
};

function getErrorCodeForStatus(status: number | undefined): AnswerErrorCode {
  if (status === 429) return 'model-busy';
  return status === undefined || status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status)
    ? 'model-unavailable'
    : 'model-misconfigured';
}

async function* streamCompletion(
  { baseUrl, modelName, apiKey, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS }: ModelSettings,
  request: DiagnosisRequest,
  signal: AbortSignal,
): AsyncIterable<string> {
  if (!URL.canParse(baseUrl.trim()) || modelName.trim() === '') {
    throw new ModelError('model-misconfigured', 'MODEL_BASE_URL must be a URL and MODEL_NAME must be set');
  }
  const { OpenAI, APIError } = await import('openai');
  const client = new OpenAI({
    baseURL: baseUrl.trim(),
    // The client refuses to start without a key.
    apiKey: apiKey.trim() || 'none',
    organization: null,
    project: null,
    // The user has a Retry button, and the client's own retries would hide a failure for many seconds.
    maxRetries: 0,
  });

  const idleController = new AbortController();
  const idleTimer = setTimeout(() => idleController.abort(), idleTimeoutMs);
  let hasContent = false;
  let hasFinishReason = false;
  try {
    const stream = await client.chat.completions.create(
      {
        model: modelName.trim(),
        messages: buildPrompt(request),
        response_format: RESPONSE_FORMAT,
        stream: true,
      },
      { signal: AbortSignal.any([signal, idleController.signal]) },
    );
    for await (const { choices } of stream) {
      idleTimer.refresh();
      // A usage or content-filter chunk has no choice, and some servers omit the last chunk's delta.
      const choice = choices?.[0];
      const content = choice?.delta?.content ?? choice?.delta?.refusal;
      hasFinishReason ||= Boolean(choice?.finish_reason);
      if (content) {
        hasContent = true;
        yield content;
      }
    }
  } catch (error) {
    // The server's own message is left out of the log, because it can quote the key or the prompt.
    const status = error instanceof APIError ? error.status : undefined;
    throw new ModelError(
      hasContent ? 'answer-interrupted' : getErrorCodeForStatus(status),
      `the model request failed with status ${status ?? 'none'}`,
    );
  } finally {
    clearTimeout(idleTimer);
  }
  // The client ends an aborted stream without an error, like one that the server closed early.
  if (!hasFinishReason) {
    throw new ModelError(
      hasContent ? 'answer-interrupted' : 'model-unavailable',
      'the stream ended without a finish_reason',
    );
  }
}

/** Returns a model for any server that speaks Chat Completions with streaming, JSON schema and images. */
export function createChatCompletionsModel(settings: ModelSettings): DiagnosticModel {
  return { source: 'model', streamAnswer: (request, signal) => streamCompletion(settings, request, signal) };
}
