// Regular expression fragments that the readers share. Every quantifier over unbounded input has
// an upper limit, which keeps matching linear in the length of the text.

export const LETTER = '[a-zà-öø-ÿ]';
export const WORD_START = '(?<![a-zà-öø-ÿ0-9])';
export const WORD_END = '(?![a-zà-öø-ÿ0-9])';

/** Asserts that a number is not the start of a longer number, date, time or range. */
export const NUMBER_END = String.raw`(?![a-zà-öø-ÿ0-9]|[-.:/]\d)`;

/** A unit or counted noun, which makes the number before it a quantity. Danish "min" is also "my". */
export const UNIT = String.raw` ?(?:[%°€$£]|,-|(?:k?m|mi|miles?|mph|h|hrs?|hours?|t|timer?|min(?! (?!after|ago|later|efter|siden|senere)[a-z])|mins|minutes?|minutter|sec|seconds?|sek|sekunder|days?|dage?|weeks?|uger?|months?|måneder|years?|år|times|gange?|x|v|volts?|mv|ma|amps?|k?ohms?|m?bar|psi|[km]pa|rpm|omdr|nm|kw|hp|hk|kg|tons?|mm|cm|l|lit(?:er|re)s?|ppm|degrees|grader|kr|dkk|eur|euros?|usd|gbp|stk|pcs)${WORD_END})`;

export const LIST_SEPARATOR = String.raw`(?: {0,2}[,;&+] {0,2}(?:(?:and|og|or|eller) )?| (?:and|og|or|eller|samt|plus|then) )`;

/** A word that announces a fault code. The lookbehind excludes other kinds of code. */
export const CODE_WORD = String.raw`(?<!(?:part|paint|colou?r|radio|date|post|postal|zip|area|door|pin|tyre|tire|size|model|product|item|order|job|labou?r|bar|qr|key|trim|batch|calibration|injector)[ -])(?:(?:fault|error|trouble|fejl|feil|fehler|alarm)?[ck]ode(?:s|r|n|rne)?|felkod|dtc(?:'?s|'?er)?|faults?|errors?|fejl(?:en)?|fehler)`;

/** What may stand between a `CODE_WORD` and its number. */
export const CODE_WORD_GAP = String.raw`(?:[\s:=#("'*-]{1,6}(?:is|are|was|were|er|var|reads|says|shows?|showing|viser|hedder|active|aktive?|stored|number|nummer|no\.?|nr\.?)${WORD_END}){0,3}[\s:=#("'*-]{0,6}`;

const FULL_WIDTH_OFFSET = 0xfee0;

/** Returns `text` with typographic variants replaced by ASCII. Every index is preserved. */
export function foldTypography(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u00a0\u2000-\u200b\u202f\u3000]/g, ' ');
}
