import { findMakes, namesMachine } from '../make';
import {
  createAmbiguousHints,
  createJ1939Finding,
  createManufacturerMatch,
  getMatchSpan,
  MAX_J1939_FMI,
} from './findings';
import { type Finding, type TextSpan } from './matchTypes';
import { CODE_WORD, CODE_WORD_GAP, LIST_SEPARATOR, NUMBER_END, UNIT, WORD_END, WORD_START } from './patterns';

/** What announces a pair: a name of the standard, a Deere controller, a word like "code", or nothing. */
type PairContext = 'standard' | 'controller' | 'codeWord' | 'none';

interface Pair extends TextSpan {
  spnDigits: string;
  separator: string;
  fmiDigits: string;
}

/** Makes that print their own numbers in the form of an SPN and an FMI. */
const OWN_NUMBERING_MAKES = ['MAN', 'Caterpillar', 'Perkins', 'Allison', 'Hitachi', 'Komatsu'];
const CONTEXT_LENGTH = 48;

const PAIR_PATTERN = new RegExp(
  String.raw`(?<![\d+€$£]|\d[.:/-]|[a-zà-ÿ][/-]|\b(?!ecu|dtc)[a-zà-ÿ]{1,12}(?<!code|kode))(\d{2,6})( ?[-/:] ?|[._,]| {1,3}| {0,2},? {0,2}fmi[ :=]{0,3})(\d{1,2})(?:${NUMBER_END}|(?=/\d{3}))(?!${UNIT})`,
  'gi',
);

const CONTEXT_PATTERNS: readonly (readonly [PairContext, RegExp])[] = [
  [
    'standard',
    new RegExp(
      String.raw`${WORD_START}(?:spn[\s/:.&,+-]{0,3}(?:and |og )?fmi\)?|j1939|dm[12])(?: ${CODE_WORD})?${CODE_WORD_GAP}$`,
      'i',
    ),
  ],
  [
    'controller',
    new RegExp(
      String.raw`${WORD_START}(?<!(?:new|used|ny|brugt) )(?:ecu|tcu|ccu|hcu|scu|bcu|acu|icc|icu|pti|ptp|ptq|epc|sfa|ssu|tec|rpt|uic|vlc|bif|vcu)[ :]{0,3}$`,
      'i',
    ),
  ],
  ['codeWord', new RegExp(`${WORD_START}(?<!(?:blink|flash) )${CODE_WORD}${CODE_WORD_GAP}$`, 'i')],
];
const LIST_GAP_PATTERN = new RegExp(String.raw`^(?:${LIST_SEPARATOR}|[\s,/*•-]{1,6})$`, 'i');
const OTHER_NUMBER_CONTEXT_PATTERN = new RegExp(
  String.raw`(?:\d |(?:part|p/n|nr|no|number|nummer|varenr|order|ordre|invoice|faktura|filter|version|software|firmware|model|type|size|tyres?|tires?|dæk|page|side|section|afsnit|fig|figure|price|pris|costs?|koster|kr|dkk|eur|usd|ratio|blink code|flash code|blinkkode|new ecu|ny ecu|between|mellem|meter|odometer|hours|timer|timetæller|tæller|reading|km)${WORD_END}[\s.:#]{0,3}(?:(?:is|are|was|er|var) )?)$`,
  'i',
);

function getTextBefore(text: string, { start }: TextSpan): string {
  return text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
}

function findContext(text: string, pair: Pair): PairContext {
  const textBefore = getTextBefore(text, pair);
  return CONTEXT_PATTERNS.find(([, pattern]) => pattern.test(textBefore))?.[0] ?? 'none';
}

/** Returns whether `pair` follows `previous` in one line, or both begin consecutive lines. */
function isNextListItem(text: string, previous: Pair, pair: Pair): boolean {
  if (previous.separator !== pair.separator) return false;
  const gap = text.slice(previous.end, pair.start);
  return (
    LIST_GAP_PATTERN.test(gap) ||
    (/\n[ *•-]*$/.test(getTextBefore(text, previous)) && /^[^\n]*\n[ *•-]*$/.test(gap))
  );
}

/** An unpadded first number up to 31 is far more often a date, a time or a voltage. */
function hasPlausibleSpn({ spnDigits }: Pair): boolean {
  return Number(spnDigits) > MAX_J1939_FMI || (spnDigits.length > 2 && Number(spnDigits) > 0);
}

function hasDeereFormat({ separator, fmiDigits }: Pair): boolean {
  return separator === '.' && fmiDigits.length === 2;
}

/** MAN and Caterpillar pad to four or five digits ("03792-10", "0110-03"); Deere pads to six. */
function hasOwnNumberingFormat({ spnDigits, separator }: Pair): boolean {
  return /^0\d{3,4}$/.test(spnDigits) && separator.includes('-');
}

function isYear({ spnDigits }: Pair): boolean {
  return /^(?:199|20[0-3])\d$/.test(spnDigits);
}

function isCertain(pair: Pair, context: PairContext): boolean {
  if (context === 'standard') return true;
  if (context === 'controller') return hasDeereFormat(pair);
  if (context === 'none') return hasDeereFormat(pair) && /^0\d{5}$/.test(pair.spnDigits);
  return (
    /[-/:._]/.test(pair.separator) &&
    !/fmi/i.test(pair.separator) &&
    !hasOwnNumberingFormat(pair) &&
    !isYear(pair)
  );
}

/** Returns whether a pair that nothing announces is likely enough to be offered as a code. */
function isLikelyCode(text: string, pair: Pair): boolean {
  if (/fmi/i.test(pair.separator) || text.trim().length === pair.end - pair.start) return true;
  const textBefore = getTextBefore(text, pair);
  const isModelNumber =
    pair.spnDigits.length <= 3 &&
    pair.separator === '-' &&
    namesMachine(textBefore.trimEnd().split(' ').pop() ?? '');
  return (
    (/[-/:]/.test(pair.separator) || hasDeereFormat(pair)) &&
    !isYear(pair) &&
    !isModelNumber &&
    !OTHER_NUMBER_CONTEXT_PATTERN.test(textBefore)
  );
}

function createFindings(
  text: string,
  pair: Pair,
  context: PairContext,
  hasOwnNumbering: () => boolean,
): Finding[] {
  const spn = Number(pair.spnDigits);
  const fmi = Number(pair.fmiDigits);
  if (context !== 'standard' && !hasPlausibleSpn(pair)) return [];
  if (context === 'none' && !isLikelyCode(text, pair)) return [];
  if (context !== 'standard' && hasOwnNumbering()) return [createManufacturerMatch(text, pair)];
  return isCertain(pair, context)
    ? [createJ1939Finding(spn, fmi, pair)]
    : createAmbiguousHints(spn, fmi, pair);
}

/** Reads two numbers without their own labels: "code 3226-2", "ECU 003226.02" or a bare "3226-2". */
export function readPairs(text: string, isClaimed: (span: TextSpan) => boolean): Finding[] {
  let makes: string[] | undefined;
  const hasOwnNumbering = (): boolean =>
    (makes ??= findMakes(text)).some((make) => OWN_NUMBERING_MAKES.includes(make));

  const findings: Finding[] = [];
  let previous: { pair: Pair; context: PairContext } | undefined;
  for (const match of text.matchAll(PAIR_PATTERN)) {
    const [, spnDigits = '', separator = '', fmiDigits = ''] = match;
    const pair = { spnDigits, separator, fmiDigits, ...getMatchSpan(match) };
    const continuesList = previous && isNextListItem(text, previous.pair, pair);
    const context: PairContext =
      previous && continuesList && previous.context !== 'none' ? previous.context : findContext(text, pair);
    // Every "SPN 3226 FMI 2" also holds a pair, and judging it would scan the whole text for makes.
    if (!isClaimed(pair)) findings.push(...createFindings(text, pair, context, hasOwnNumbering));
    previous = { pair, context };
  }
  return findings;
}
