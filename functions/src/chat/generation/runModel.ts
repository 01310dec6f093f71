import {
  ModelError,
  type DiagnosisRequest,
  type DiagnosticModel,
  type ModelAnswer,
} from '../../adapters/DiagnosticModel';
import { EMPTY_ANSWER, extractPlainText, parseCompleteAnswer } from './parseModelOutput';

/** Output beyond this length is treated like output that the model's token limit cut off. */
const MAX_OUTPUT_LENGTH = 12_000;

interface ModelRun {
  model: DiagnosticModel;
  request: DiagnosisRequest;
  signal: AbortSignal;
  /** Receives all output of the current model request after each chunk. */
  onOutput: (output: string) => void;
}

async function readOutput({ model, request, signal, onOutput }: ModelRun): Promise<string> {
  signal.throwIfAborted();
  let output = '';
  for await (const chunk of model.streamAnswer(request, signal)) {
    signal.throwIfAborted();
    output = (output + chunk).slice(0, MAX_OUTPUT_LENGTH);
    onOutput(output);
    if (output.length === MAX_OUTPUT_LENGTH) break;
  }
  return output;
}

/** Repeats the request once if the output does not parse, and then returns its plain text as `info`. */
export async function runModel(run: ModelRun): Promise<ModelAnswer> {
  const firstOutput = await readOutput(run);
  const firstAnswer = parseCompleteAnswer(firstOutput);
  if (firstAnswer !== null) return firstAnswer;

  const secondOutput = await readOutput(run);
  const secondAnswer = parseCompleteAnswer(secondOutput);
  if (secondAnswer !== null) return secondAnswer;

  const remark = extractPlainText(secondOutput) || extractPlainText(firstOutput);
  if (remark === '') throw new ModelError('model-unavailable', 'the model returned no text twice');
  return { ...EMPTY_ANSWER, severity: 'info', remark };
}
