export const NUMBER_PARSE_ERRORS = [
  'empty',
  'notANumber',
  'negative',
  'ambiguousSeparator',
  'tooLarge',
  'wrongUnit',
] as const;

export type NumberParseError = (typeof NUMBER_PARSE_ERRORS)[number];

export type NumberParseResult = { value: number } | { error: NumberParseError };
