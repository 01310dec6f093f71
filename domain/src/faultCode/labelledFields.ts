import { MAX_J1939_FMI } from './findings';
import { type TextSpan } from './matchTypes';
import { LETTER, LIST_SEPARATOR, UNIT, WORD_END } from './patterns';

export type FieldLabel = 'spn' | 'fmi' | 'mid' | 'pid' | 'sid' | 'proprietary';

export interface FieldValue extends TextSpan {
  value: number;
  /** The FMI of a value written as a pair, such as "3226-2". */
  pairedFmi: number | null;
  /** Whether the spelling allows another reading, as "3226 2" and "0xC9A" do. */
  isAmbiguous: boolean;
}

/** A label with its values, such as "FMI 2, 3 and 4". The first value's span includes the label. */
export interface LabelledField extends TextSpan {
  label: FieldLabel;
  values: [FieldValue, ...FieldValue[]];
}

const LABEL_SOURCES: readonly (readonly [FieldLabel, string])[] = [
  ['spn', String.raw`spn(?:'?s|'?e[nr])?|snp|s\.p\.n|suspect parameter`],
  ['fmi', String.raw`fmi(?:'?s|'?e[nr])?|fim|f\.m\.i|failure mode(?: identifier| indicator)?`],
  ['mid', 'mid'],
  ['pid', 'pid'],
  ['sid', 'sid'],
  ['proprietary', 'ppid|psid|cid'],
];

const LABEL_GAP = String.raw`(?:[ -]?(?:codes?|koder?|number|nummer|no|nr|is|was|er|var|of|på)){0,2}(?: ?\((?:spn|fmi))?\)?[\s:=#."'*_|(\[-]{0,12}`;
/** Thousands separators are read only where the digits cannot be two SPNs. */
const VALUE = String.raw`0x[0-9a-f]{1,6}|(?:[1-9][., ]|5[12]\d[., ])\d{3}(?= {1,3}fmi)|[1-9]\.\d{3}|\d{1,12}`;
const NEXT_LABEL = '(?:spn|fmi|mid|pid|sid|ppid|psid|cid|oc)';

const FIELD_PATTERN = new RegExp(
  `(?<!${LETTER})(?:${LABEL_SOURCES.map(([, source]) => `(${source})`).join('|')})` +
    `${LABEL_GAP}(${VALUE})(?:${WORD_END}|(?=${NEXT_LABEL}))`,
  'gi',
);

/**
 * Asserts that a number ends a list item. Only punctuation or a function word may follow, because
 * any noun makes it a quantity: "FMI 2, 3 times", "SPN 100, 2019 Volvo".
 */
const ITEM_END = String.raw`(?=[ \t]{0,3}(?:$|[\r\n)|?!&+(]|[,.;:/-](?!\d)|,\d{1,6}(?![\d.]|${UNIT}))| {1,3}(?:fmi|spn|(?:and|or|plus|then|samt|both|all|are|is|were|keeps?|came|comes?|on|at|with|when|after|since|from|but|again|too|together|now|today|active|inactive|stored|logged|showing|og|eller|begge|alle|er|var|kommer|kom|på|i|ved|med|når|efter|siden|fra|men|igen|samtidig|nu|aktive?|gemt|lagret)${WORD_END}))`;

const PAIRED_FMI_PATTERN = new RegExp(
  String.raw`(?:[-/:._](\d{1,2})(?![a-z\d]|[-.:]\d|${UNIT})| [-/:] (\d{1,2})${ITEM_END})(?! {0,3}[,/]? {0,3}fmi)`,
  'iy',
);
const LOOSE_FMI_PATTERN = new RegExp(
  String.raw`(?:, ?| {1,3})(\d{1,2})${ITEM_END}(?! {0,3},? {0,3}fmi)`,
  'iy',
);
const NEXT_SPN_PATTERN = new RegExp(
  String.raw`(?:${LIST_SEPARATOR}| ?/ ?(?=\d{3}))(\d{2,6})(?:${ITEM_END}|(?=[-/:.]\d{1,2}(?![\d.:/-]|${UNIT})))`,
  'iy',
);
const NEXT_FMI_PATTERN = new RegExp(
  String.raw`(?:${LIST_SEPARATOR}|/)(\d{1,2})${ITEM_END}(?! {0,3}fmi)`,
  'iy',
);
const DUAL_FMI_PATTERN = new RegExp(String.raw` ?/ ?(\d{1,2})(?![\d/]|${UNIT})`, 'iy');
const FIRST_J1939_ONLY_FMI = 15;

/** Returns the number that the sticky `pattern` captures at `index`, with the span of its digits. */
function readNumberAt(pattern: RegExp, text: string, index: number): FieldValue | null {
  pattern.lastIndex = index;
  const match = pattern.exec(text);
  const digits = match?.[1] ?? match?.[2];
  if (!digits) return null;
  const end = pattern.lastIndex;
  return { value: Number(digits), pairedFmi: null, isAmbiguous: false, start: end - digits.length, end };
}

function extendSpnValue(text: string, spn: FieldValue): FieldValue {
  const pairedFmi = readNumberAt(PAIRED_FMI_PATTERN, text, spn.end);
  if (pairedFmi) return { ...spn, pairedFmi: pairedFmi.value, end: pairedFmi.end };
  const looseFmi = readNumberAt(LOOSE_FMI_PATTERN, text, spn.end);
  if (!looseFmi || looseFmi.value > MAX_J1939_FMI) return spn;
  return { ...spn, pairedFmi: looseFmi.value, isAmbiguous: true, end: looseFmi.end };
}

/** Cummins prints "FMI 1/18": the J1587 value, then the J1939 value. "FMI 3/4" is a list. */
function extendFmiValue(text: string, fmi: FieldValue): FieldValue {
  const second = readNumberAt(DUAL_FMI_PATTERN, text, fmi.end);
  if (!second || second.value > MAX_J1939_FMI) return fmi;
  const isDualFmi = fmi.value < FIRST_J1939_ONLY_FMI && second.value >= FIRST_J1939_ONLY_FMI;
  return isDualFmi || second.value === fmi.value ? { ...fmi, value: second.value, end: second.end } : fmi;
}

function readNextValue(text: string, label: FieldLabel, index: number): FieldValue | null {
  if (label === 'spn') {
    const spn = readNumberAt(NEXT_SPN_PATTERN, text, index);
    return spn && spn.value > MAX_J1939_FMI ? extendSpnValue(text, spn) : null;
  }
  const fmi = label === 'fmi' ? readNumberAt(NEXT_FMI_PATTERN, text, index) : null;
  return fmi && fmi.value <= MAX_J1939_FMI ? fmi : null;
}

function readField(text: string, label: FieldLabel, firstValue: FieldValue): LabelledField {
  let lastValue = firstValue;
  if (label === 'spn') lastValue = extendSpnValue(text, firstValue);
  if (label === 'fmi') lastValue = extendFmiValue(text, firstValue);
  const values: LabelledField['values'] = [lastValue];
  for (
    let next = readNextValue(text, label, lastValue.end);
    next;
    next = readNextValue(text, label, next.end)
  ) {
    values.push(next);
    lastValue = next;
  }
  return { label, values, start: firstValue.start, end: lastValue.end };
}

/** In "3226 SPN 2 FMI" each label follows its number. */
const TRAILING_LABELS_PATTERN = /(?<=\d{2} ?)spn \d{1,2} ?fmi(?![\s:=#.-]{0,12}\d)/iy;
/** In "SPN/FMI 651/5" the number belongs to both labels, which the pair reader handles. */
const COMBINED_LABEL_PATTERN = /(?<=spn[\s/:.&,+-]{0,3}(?:and |og )?)fmi/iy;
const UNIT_PATTERN = new RegExp(UNIT, 'iy');

function matchesAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

/** Returns whether the number that ends `span` is the value of the `label` that starts it. */
function isLabelledNumber(text: string, label: FieldLabel, { start, end }: TextSpan): boolean {
  if (label === 'spn') return !matchesAt(TRAILING_LABELS_PATTERN, text, start);
  if (label === 'fmi') return !matchesAt(COMBINED_LABEL_PATTERN, text, start);
  return !matchesAt(UNIT_PATTERN, text, end);
}

/** Returns every labelled number in `text`, in order. */
export function findLabelledFields(text: string): LabelledField[] {
  const fields: LabelledField[] = [];
  for (const match of text.matchAll(FIELD_PATTERN)) {
    const label = LABEL_SOURCES.find((_, index) => match[index + 1] !== undefined)?.[0];
    const digits = match[LABEL_SOURCES.length + 1];
    if (!label || !digits) continue;
    const start = match.index;
    const value: FieldValue = {
      value: Number(digits.replace(/[., ]/g, '')),
      pairedFmi: null,
      isAmbiguous: /x/i.test(digits),
      start,
      end: start + match[0].length,
    };
    if (isLabelledNumber(text, label, value)) fields.push(readField(text, label, value));
  }
  return fields;
}
