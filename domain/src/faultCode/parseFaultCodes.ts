import { isHint } from './findings';
import { formatFaultCode, getFaultCodeKey } from './formatFaultCode';
import { type FaultCodeHint, type FaultCodeMatch, type Finding, type TextSpan } from './matchTypes';
import { foldTypography } from './patterns';
import { readLabelledCodes } from './readLabelledCodes';
import { readAnnouncedCodes, readPrefixedCodes } from './readManufacturerCodes';
import { readPairs } from './readPairs';
import { readTables } from './readTables';
import { replaceSpans } from './replaceSpans';
import { type FaultCode } from './types';

/** In order of precedence: where two findings overlap, the earlier reader's is kept. */
const READERS: readonly ((text: string, isClaimed: (span: TextSpan) => boolean) => Finding[])[] = [
  readTables,
  readLabelledCodes,
  readPrefixedCodes,
  readPairs,
  readAnnouncedCodes,
];

function scanText(text: string): Finding[] {
  if (!/[0-9０-９]/.test(text)) return [];
  const foldedText = foldTypography(text);
  const claimedIndices = new Uint8Array(text.length);
  const findings: Finding[] = [];
  const isClaimed = ({ start, end }: TextSpan): boolean => claimedIndices.subarray(start, end).includes(1);
  for (const read of READERS) {
    for (const finding of read(foldedText, isClaimed)) {
      if (isClaimed(finding)) continue;
      claimedIndices.fill(1, finding.start, finding.end);
      findings.push(finding);
    }
  }
  return findings.sort((first, second) => first.start - second.start);
}

/** Returns every occurrence of a code in `text`, in order. The spans do not overlap. */
export function findFaultCodeMatches(text: string): FaultCodeMatch[] {
  return scanText(text).filter((finding): finding is FaultCodeMatch => !isHint(finding));
}

/** Returns the parts of `text` that may be a code, or that are a code with an invalid number. */
export function findFaultCodeHints(text: string): FaultCodeHint[] {
  return scanText(text).filter(isHint);
}

/** Returns each distinct code in `text`, in order of first occurrence. */
export function parseFaultCodes(text: string): FaultCode[] {
  const codesByKey = new Map<string, FaultCode>();
  for (const { code } of findFaultCodeMatches(text)) {
    const key = getFaultCodeKey(code);
    if (!codesByKey.has(key)) codesByKey.set(key, code);
  }
  return [...codesByKey.values()];
}

/** Returns `text` with J1939 and J1587 codes in their canonical form, and all else as written. */
export function normalizeFaultCodes(text: string): string {
  const standardMatches = findFaultCodeMatches(text).filter(({ code }) => code.kind !== 'manufacturer');
  return replaceSpans(text, standardMatches, ({ code, start, end }) => {
    const prefix = /\w/.test(text.charAt(start - 1)) ? ' ' : '';
    const suffix = /\w/.test(text.charAt(end)) ? ' ' : '';
    return prefix + formatFaultCode(code) + suffix;
  });
}

/** Returns `text` with each code replaced by a space. */
export function removeFaultCodes(text: string): string {
  return replaceSpans(text, findFaultCodeMatches(text), () => ' ');
}
