import {
  findFaultCodeHints,
  getFaultCodeKey,
  normalizeFaultCodes,
  parseFaultCodes,
  removeFaultCodes,
  type FaultCode,
} from '../faultCode';

/** Longer words are compared by this many leading characters. */
const MAX_WORD_LENGTH = 16;
const MIN_STORED_PREFIX_LENGTH = 4;
/** Exceeds the number of distinct words that fit in a message, so the cap only ever drops prefixes. */
const MAX_TOKEN_COUNT = 4_000;

const TRANSLITERATIONS: Record<string, string> = { æ: 'ae', ø: 'oe', å: 'aa', ß: 'ss', ł: 'l' };

/** Words that are part of how a code is spelled, as in "ECU 003226.02" or "fejlkode 3226-2". */
const CODE_LABEL_PATTERN = /^(?:ec[um]|dtcs?|codes?|faults?|error|(?:fejl)?koder?|fejl)$/;

/** A part of a query. A word also matches as a prefix; a number or a code key matches only in full. */
export interface SearchTerm {
  token: string;
  isPrefix: boolean;
}

/** Returns the words of `text` in lower case, without diacritics, and numbers without leading zeros. */
function splitSearchWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[æøåßł]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return (foldedText.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) =>
    Array.from(word.replace(/^0+(?=\d+$)/, ''))
      .slice(0, MAX_WORD_LENGTH)
      .join(''),
  );
}

function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Returns the key of `code`, and the keys that a query without the FMI or the MID produces. */
function getSearchKeys(code: FaultCode): string[] {
  if (code.kind === 'manufacturer') return [getFaultCodeKey(code)];
  const codes: FaultCode[] = code.kind === 'j1587' ? [code, { ...code, mid: null }] : [code];
  return codes.flatMap((variant) => [variant, { ...variant, fmi: null }]).map(getFaultCodeKey);
}

/** Returns the code keys and the whole words of `text`. */
export function getTextTokens(text: string): string[] {
  const ambiguousCodes = findFaultCodeHints(text).flatMap((hint) =>
    hint.kind === 'ambiguous' ? [hint.code] : [],
  );
  return [
    ...[...parseFaultCodes(text), ...ambiguousCodes].flatMap(getSearchKeys),
    ...splitSearchWords(normalizeFaultCodes(text)),
  ];
}

function getPrefixes(word: string): string[] {
  const letters = Array.from(word);
  return letters
    .slice(MIN_STORED_PREFIX_LENGTH)
    .map((_letter, index) => letters.slice(0, MIN_STORED_PREFIX_LENGTH + index).join(''));
}

/** Returns the `searchTokens` of a document with `texts`: code keys, words, and then word prefixes. */
export function createSearchTokens(texts: readonly string[]): string[] {
  const prefixes = texts
    .flatMap((text) => splitSearchWords(removeFaultCodes(text)))
    .filter((word) => !isNumber(word))
    .flatMap(getPrefixes);
  return [...new Set([...texts.flatMap(getTextTokens), ...prefixes])].slice(0, MAX_TOKEN_COUNT);
}

/** Returns the distinct terms of `query`, codes first. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const codes = parseFaultCodes(query);
  const words = [...new Set(splitSearchWords(removeFaultCodes(query)))].filter(
    (word) => codes.length === 0 || !CODE_LABEL_PATTERN.test(word),
  );
  return [
    ...codes.map((code) => ({ token: getFaultCodeKey(code), isPrefix: false })),
    ...words.map((word) => ({ token: word, isPrefix: !isNumber(word) })),
  ];
}
