import { createManufacturerMatch, getMatchSpan } from './findings';
import { type FaultCodeMatch } from './matchTypes';
import { CODE_WORD, CODE_WORD_GAP, NUMBER_END, UNIT, WORD_START } from './patterns';

/** SAE J2012, with an optional failure type byte: "P0420", "P229F-62", "C100025". */
export const OBD_CODE = '[pbcu][0-3][0-9a-f]{3}(?:[-:]?[0-9a-f]{2})?';
const NOT_YEAR = String.raw`(?!(?:199|20[0-3])\d(?![\d-]))`;

const PREFIXED_CODE_SOURCES = [
  // Kubota's B series and Unimog's U series have model names of the same form.
  `(?<!(?:kubota|unimog) (?=[bu][1-3]))${OBD_CODE}`,
  // A control unit with its own numbering: "EDC 03792-10", "ABS 0162".
  String.raw`(?:edc|ffr|zbr|ptm|ebs|abs|ecas|ems|eec|gms|eas|mr|gs)[ :]{0,2}${NOT_YEAR}\d{3,5}(?:-\d{1,2})?`,
  // Cummins fault code.
  String.raw`fc[ :#]{0,2}\d{3,4}`,
  // Caterpillar event and Komatsu engine code.
  String.raw`e\d{3,4}(?: ?\([1-3]\)|-[1-3])?`,
  String.raw`ca\d{3,4}`,
];

const PREFIXED_CODE_PATTERN = new RegExp(
  `${WORD_START}(?:${PREFIXED_CODE_SOURCES.join('|')})${NUMBER_END}(?!${UNIT})`,
  'gi',
);

/** Any other number after a word such as "code": "error 14900", "blink code 2-2-5". */
const ANNOUNCED_CODE_PATTERN = new RegExp(
  String.raw`${WORD_START}(?:blink|flash)?${CODE_WORD}${CODE_WORD_GAP}(\d{1,3}(?:-\d{1,3}){1,3}|[a-z]{0,3}\d{2,7}[a-z]{0,2}\d{0,2})${NUMBER_END}(?!${UNIT}|,\d)`,
  'gi',
);

/** Reads codes that their prefix identifies as a manufacturer's own. */
export function readPrefixedCodes(text: string): FaultCodeMatch[] {
  return Array.from(text.matchAll(PREFIXED_CODE_PATTERN), (match) =>
    createManufacturerMatch(text, getMatchSpan(match)),
  );
}

/** Reads numbers that a word such as "code" announces, without saying whose numbering they use. */
export function readAnnouncedCodes(text: string): FaultCodeMatch[] {
  return Array.from(text.matchAll(ANNOUNCED_CODE_PATTERN), (match) => {
    const { end } = getMatchSpan(match);
    return createManufacturerMatch(text, { start: end - (match[1] ?? '').length, end });
  });
}
