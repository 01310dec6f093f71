import { type NumberParseError } from './numberParseResult';

/** A typed number whose `separator` has not yet been read as a decimal or a thousands separator. */
export interface NumberParts {
  isNegative: boolean;
  /** The digits before `separator`, without thousands separators. */
  leadingDigits: string;
  separator: string;
  trailingDigits: string;
  /** Whether `separator` may group thousands, as in "120.000" but not in "0.125" or "1 200.000". */
  mayGroupThousands: boolean;
  /** In lower case; empty if the text has none. */
  unit: string;
}

export const MAX_NUMBER = 9_999_999;

const NUMBER_WITH_UNIT_PATTERN = /^([-+]?) ?([\d.,' ]*\d)[.,]? ?([^\d\s.,+-][^\d]*)?$/;
const PLAIN_PATTERN = /^(\d*)(?:([.,])(\d+))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_TEXT_LENGTH = 64;

export function normalizeUnit(unit: string): string {
  return unit.toLowerCase().replace(/[\s.]/g, '');
}

/** Splits `text` into sign, digits and unit, or returns why it is not a number. */
export function splitNumberText(text: string): NumberParts | { error: NumberParseError } {
  const cleanText = text.replace(/\s+/g, ' ').replace(/[−–]/g, '-').replace(/’/g, "'").trim();
  if (cleanText === '') return { error: 'empty' };
  const match = cleanText.length <= MAX_TEXT_LENGTH ? NUMBER_WITH_UNIT_PATTERN.exec(cleanText) : null;
  if (!match) return { error: 'notANumber' };

  const [, sign, rawDigits = '', unit = ''] = match;
  // Phone keyboards insert a space after a comma or a full stop.
  const digits = rawDigits.replace(/([.,]) /g, '$1');
  const common = { isNegative: sign === '-', unit: normalizeUnit(unit) };
  const plainMatch = PLAIN_PATTERN.exec(digits);
  if (plainMatch) {
    const [, leadingDigits = '', separator = '', trailingDigits = ''] = plainMatch;
    return {
      ...common,
      leadingDigits,
      separator,
      trailingDigits,
      mayGroupThousands: SINGLE_GROUP_PATTERN.test(digits),
    };
  }
  const groupedMatch = GROUPED_PATTERN.exec(digits);
  if (!groupedMatch) return { error: 'ambiguousSeparator' };
  const [, groupedDigits = '', , separator = '', trailingDigits = ''] = groupedMatch;
  return {
    ...common,
    leadingDigits: groupedDigits.replace(/\D/g, ''),
    separator,
    trailingDigits,
    mayGroupThousands: false,
  };
}
