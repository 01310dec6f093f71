import { isSeverity, removeSplitSurrogate } from '@rigwright/domain';
import { parse as parsePartialJson } from 'partial-json';

import { MAX_CHECK_COUNT, type ModelAnswer } from '../../adapters/DiagnosticModel';

export const EMPTY_ANSWER: ModelAnswer = {
  severity: null,
  cause: null,
  checkFirst: [],
  remark: '',
  sources: [],
};

/** Matches the start of the answer object, also behind a preamble or a code fence. */
const OBJECT_START_PATTERN = /\{\s*(?:"|$)/;

function readText(value: unknown): string {
  // A chunk can end between the two halves of a surrogate pair.
  return typeof value === 'string' ? removeSplitSurrogate(value).trim() : '';
}

function readList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Returns the empty answer if `json` is malformed. */
function readAnswer(json: string, parseJson: (json: string) => Record<string, unknown>): ModelAnswer {
  try {
    const fields = parseJson(json);
    const severity = readText(fields.severity).toLowerCase();
    return {
      severity: isSeverity(severity) ? severity : null,
      cause: readText(fields.cause) || null,
      checkFirst: readList(fields.checkFirst).map(readText).filter(Boolean).slice(0, MAX_CHECK_COUNT),
      remark: readText(fields.remark),
      sources: readList(fields.sources).filter((source) => typeof source === 'number'),
    };
  } catch {
    return EMPTY_ANSWER;
  }
}

export function hasText({ cause, checkFirst, remark }: ModelAnswer): boolean {
  return cause !== null || checkFirst.length > 0 || remark !== '';
}

/** Returns the fields of unfinished `output`. An unfinished severity is `null`, and there are no sources. */
export function parsePartialAnswer(output: string): ModelAnswer {
  const startIndex = output.search(OBJECT_START_PATTERN);
  if (startIndex === -1) return EMPTY_ANSWER;
  const answer = readAnswer(output.slice(startIndex), parsePartialJson);
  return { ...answer, sources: [] };
}

/** Returns `null` unless `output` holds a whole diagnosis, or a remark in place of one. */
export function parseCompleteAnswer(output: string): ModelAnswer | null {
  const startIndex = output.search(OBJECT_START_PATTERN);
  if (startIndex === -1) return null;
  const answer = readAnswer(output.slice(startIndex, output.lastIndexOf('}') + 1), JSON.parse);
  if (answer.cause !== null) return answer.severity !== null && answer.checkFirst.length > 0 ? answer : null;
  return answer.remark !== '' && answer.checkFirst.length === 0 ? { ...answer, severity: 'info' } : null;
}

function collectStrings(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) return Object.values(value).flatMap(collectStrings);
  const text = readText(value);
  return text === '' || isSeverity(text) ? [] : [text];
}

/** Returns the prose of unparsed `output`: of JSON, only the string values. */
export function extractPlainText(output: string): string {
  const startIndex = output.search(OBJECT_START_PATTERN);
  const prose = (startIndex === -1 ? output : output.slice(0, startIndex)).replace(/`+\w*\s*$/, '').trim();
  if (startIndex === -1) return readText(prose);
  try {
    return collectStrings([prose, parsePartialJson(output.slice(startIndex))]).join('\n');
  } catch {
    return prose;
  }
}
