import { type Language } from '../common/language';
import { type NumberParseResult } from './numberParseResult';
import { MAX_NUMBER, splitNumberText, type NumberParts } from './splitNumberText';

const UNIT_PATTERNS = {
  km: /^(?:kms?|kilomet(?:er|re)s?)$/,
  hours: /^(?:h|hrs?|hours?|t|tim|timer?|(?:drifts?|motor|maskin)timer|m?th|mh)$/,
};
const MILES_PATTERN = /^(?:mi|miles?)$/;

/** "15,65" is either 15.65 or 15,650 with a digit missing. A meter shows tenths, so "15,6" is clear. */
function hasAmbiguousDecimals({ leadingDigits, trailingDigits }: NumberParts): boolean {
  return trailingDigits.length > 2 || (trailingDigits.length === 2 && leadingDigits.length <= 3);
}

/**
 * Parses an odometer or hour meter reading into a whole number; a fraction is dropped.
 * "120.000" and "120,000" are equal in every `_locale`, because no meter shows three decimals.
 * A typed unit other than `expectedUnit` is an error.
 */
export function parseReading(
  text: string,
  _locale: Language,
  expectedUnit?: keyof typeof UNIT_PATTERNS,
): NumberParseResult {
  const parts = splitNumberText(text);
  if ('error' in parts) return parts;
  if (parts.unit !== '') {
    if (MILES_PATTERN.test(parts.unit)) return { error: 'wrongUnit' };
    if (!Object.values(UNIT_PATTERNS).some((pattern) => pattern.test(parts.unit)))
      return { error: 'notANumber' };
    if (expectedUnit && !UNIT_PATTERNS[expectedUnit].test(parts.unit)) return { error: 'wrongUnit' };
  }
  if (parts.isNegative) return { error: 'negative' };
  if (!parts.mayGroupThousands && hasAmbiguousDecimals(parts)) return { error: 'ambiguousSeparator' };

  const value = Number(parts.leadingDigits + (parts.mayGroupThousands ? parts.trailingDigits : ''));
  return value > MAX_NUMBER ? { error: 'tooLarge' } : { value };
}
