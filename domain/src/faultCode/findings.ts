import { type FaultCodeHint, type FaultCodeMatch, type Finding, type TextSpan } from './matchTypes';
import { type J1587FaultCode } from './types';

const MAX_SPN = 524_287;
export const MAX_J1939_FMI = 31;
const MAX_J1587_FMI = 15;
const MAX_J1587_IDENTIFIER = 511;
const MIN_MID = 128;
const MAX_MID = 255;

export function isHint(finding: Finding): finding is FaultCodeHint {
  return 'kind' in finding;
}

/** Returns a J1939 match, or an out-of-range hint if `spn` or `fmi` exceeds its bit field. */
export function createJ1939Finding(spn: number, fmi: number | null, { start, end }: TextSpan): Finding {
  if (spn > MAX_SPN) return { kind: 'spn-out-of-range', value: spn, start, end };
  if (fmi !== null && fmi > MAX_J1939_FMI) return { kind: 'fmi-out-of-range', value: fmi, start, end };
  return { code: { kind: 'j1939', spn, fmi }, start, end };
}

/** Returns an `ambiguous` hint, or no finding if `spn` or `fmi` is out of range. */
export function createAmbiguousHints(
  spn: number,
  fmi: number | null,
  { start, end }: TextSpan,
): FaultCodeHint[] {
  if (spn > MAX_SPN || (fmi ?? 0) > MAX_J1939_FMI) return [];
  return [{ kind: 'ambiguous', code: { kind: 'j1939', spn, fmi }, start, end }];
}

export function createManufacturerMatch(text: string, { start, end }: TextSpan): FaultCodeMatch {
  return { code: { kind: 'manufacturer', text: text.slice(start, end) }, start, end };
}

/** Returns a J1587 match, or a manufacturer match if a number of `code` is outside the standard. */
export function createJ1587Match(text: string, code: J1587FaultCode, span: TextSpan): FaultCodeMatch {
  const isStandard =
    code.identifier <= MAX_J1587_IDENTIFIER &&
    (code.fmi ?? 0) <= MAX_J1587_FMI &&
    (code.mid === null || (code.mid >= MIN_MID && code.mid <= MAX_MID));
  return isStandard ? { code, start: span.start, end: span.end } : createManufacturerMatch(text, span);
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return { start: match.index, end: match.index + match[0].length };
}

/** Returns the smallest span that contains all of `spans`. */
export function mergeSpans(spans: readonly TextSpan[]): TextSpan {
  return {
    start: Math.min(...spans.map(({ start }) => start)),
    end: Math.max(...spans.map(({ end }) => end)),
  };
}
