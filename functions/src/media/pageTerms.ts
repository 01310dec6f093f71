import { getFaultCodeKey, parseFaultCodes, type FaultCode } from '@rigwright/domain';

const MAX_TERM_LENGTH = 24;
const MAX_PAGE_TERM_COUNT = 1_200;
const MIN_STEM_LENGTH = 3;
const CODE_PREFIX = '#';

const STOP_WORDS = new Set(
  `about after again also and any are been before but can code codes could did does fault faults for from get
  gets had has have help how into its just like mean means not now off only our out please see should show shows
  some still than that the their them then there these they this too very was were what when where which while
  who why will with would you your
  af alle også bare betyder blev bliver den denne der det dette efter eller er fejl fejlkode for fra før gør har
  hjælp hvad hvis hvor hvordan hvorfor ikke jeg kan kode kun lige man med meget men min når noget nu og over på
  skal som stadig til var ved vil viser være`.split(/\s+/),
);

/** Strips one common English or Danish ending, so that "brakes" finds "braking". */
function getStem(word: string): string {
  const stem = word.replace(/(erne|ene|ing|ed|es|er|en|et|e|(?<!s)s)$/, '');
  return (stem.length >= MIN_STEM_LENGTH ? stem : word).slice(0, MAX_TERM_LENGTH);
}

/** Returns the distinct stems of `text` in order, without stop words and short numbers. */
export function getWordTerms(text: string): string[] {
  const words =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]{3,}/gu) ?? [];
  return [...new Set(words.filter((word) => !STOP_WORDS.has(word) && !/^\d{3}$/.test(word)).map(getStem))];
}

function getCodeTerm(code: FaultCode): string {
  return CODE_PREFIX + getFaultCodeKey(code).slice(0, MAX_TERM_LENGTH);
}

/** Returns the term of the code's component, which matches it under any failure mode. */
function getComponentTerm(code: FaultCode): string {
  return getCodeTerm(code.kind === 'manufacturer' ? code : { ...code, fmi: null });
}

/** The last term finds the row of a code table whose column headings are on an earlier page. */
export function getCodeSearchTerms(code: FaultCode): string[] {
  const numberTerms = code.kind === 'j1939' ? [CODE_PREFIX + code.spn] : [];
  return [...new Set([getCodeTerm(code), getComponentTerm(code), ...numberTerms])];
}

/** A manual prints a manufacturer's code, such as "E361" or "1239-04", without announcing it as one. */
function findUnannouncedCodes(text: string): FaultCode[] {
  const tokens = text.match(/[A-Za-z\d]+(?:[-.:/][A-Za-z\d]+)*/g) ?? [];
  return tokens
    .filter((token) => token.length >= 3 && /\d/.test(token) && !/^\d{3}$/.test(token))
    .map((token) => ({ kind: 'manufacturer', text: token }));
}

export function getPageTerms(text: string): string[] {
  const codes = parseFaultCodes(text);
  const terms = new Set([
    ...codes.map(getCodeTerm),
    ...codes.map(getComponentTerm),
    ...findUnannouncedCodes(text).map(getCodeTerm),
    ...getWordTerms(text),
  ]);
  return [...terms].slice(0, MAX_PAGE_TERM_COUNT);
}
