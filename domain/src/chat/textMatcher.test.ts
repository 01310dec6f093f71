import { createSearchTokens, createTextMatcher, parseSearchTerms } from '..';

const MATCHING_PAIRS = [
  ['TURBO', 'the turbo whistles'],
  ['brems', 'Bremserne trækker skævt'],
  ['traekker', 'Bremserne TRÆKKER skævt'],
  ['wozniak', 'Ask Woźniak'],
  ['spn3226/fmi2', 'SPN 3226 FMI 2'],
  ['SPN 3226 FMI 2', 'fmi 02, spn: 003226'],
  ['SPN 3226 FMI 2', 'ECU 003226.02'],
  ['SPN 3226 FMI 2', 'the display shows 3226-2'],
  ['3226-2', 'spn3226fmi2'],
  ['fejlkode 3226-2', 'SPN 3226 FMI 2'],
  ['spn 3226', 'SPN 3226 FMI 2'],
  ['3226', 'spn3226fmi2'],
  ['p0420', 'stored: P0420'],
  ['pid 100 fmi 1', 'MID 128 PID 100 FMI 1'],
  ['bremsecylindermembranen', 'Skiftede bremsecylindermembranen'],
];

it.each(MATCHING_PAIRS)('matches the query "%s" in "%s"', (query, text) => {
  expect(createTextMatcher(query).matchesAll([text])).toBe(true);
});

it.each(MATCHING_PAIRS)('stores the tokens of the query "%s" for "%s"', (query, text) => {
  const tokens = parseSearchTerms(query).map(({ token }) => token);

  expect(createSearchTokens([text])).toEqual(expect.arrayContaining(tokens));
});

it.each([
  ['SPN 3226 FMI 2', 'SPN 3226 FMI 20'],
  ['spn 322', 'SPN 3226 FMI 2'],
  ['322', 'SPN 3226 FMI 2'],
  ['turbo hose', 'the turbo whistles'],
  ['?!', 'the turbo whistles'],
])('does not match the query "%s" in "%s"', (query, text) => {
  expect(createTextMatcher(query).matchesAll([text])).toBe(false);
});

it('matches terms that stand in different texts', () => {
  expect(createTextMatcher('hose turbo').matchesAll(['The turbo whistles', 'A split hose'])).toBe(true);
});

it('returns the line with the most terms', () => {
  const texts = ['The turbo whistles', 'Look first\nReplace the turbo hose'];

  expect(createTextMatcher('turbo hose').findMatchingLine(texts)).toBe('Replace the turbo hose');
});

it('starts a long line three words before the match', () => {
  const line = `${'Some words come first. '.repeat(10)}Then the intercooler split.`;

  expect(createTextMatcher('intercooler').findMatchingLine([line])).toBe(
    '…first. Then the intercooler split.',
  );
});

it('returns no line without a match', () => {
  expect(createTextMatcher('clutch').findMatchingLine(['The turbo whistles'])).toBeNull();
});

it('stores the last word of a message of the maximum length', () => {
  const words = Array.from({ length: 880 }, (_, index) => `w${index.toString(36).padStart(3, 'a')}word`);

  expect(createSearchTokens([`${words.join(' ')} intercooler`])).toContain('intercooler');
});
