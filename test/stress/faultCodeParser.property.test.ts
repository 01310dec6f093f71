import {
  findFaultCodeHints,
  findFaultCodeMatches,
  formatFaultCode,
  getFaultCodeKey,
  normalizeFaultCodes,
  parseFaultCodes,
} from '@rigwright/domain';
import fc from 'fast-check';

const PARAMETERS = { seed: 1939, numRuns: 2000 };

const j1939Code = fc.record({
  kind: fc.constant('j1939'),
  spn: fc.integer({ min: 0, max: 524_287 }),
  fmi: fc.integer({ min: 0, max: 31 }),
});
const j1587Code = fc.record({
  kind: fc.constant('j1587'),
  mid: fc.integer({ min: 128, max: 255 }),
  identifierType: fc.constantFrom('pid', 'sid'),
  identifier: fc.integer({ min: 0, max: 511 }),
  fmi: fc.integer({ min: 0, max: 15 }),
});
const codeLikeText = fc
  .array(
    fc
      .oneof(
        fc.constantFrom(
          'SPN',
          'FMI',
          'MID',
          'PID',
          'SID',
          'CID',
          'code',
          'ECU',
          'and',
          'both',
          'MAN',
          'P0420',
          '-',
          '/',
          '.',
          ',',
          ':',
          '|',
          '\n',
        ),
        fc.nat(40).map(String),
        fc.nat(999_999).map(String),
        fc.string({ unit: 'grapheme', maxLength: 3 }),
      )
      .chain((token) => fc.constantFrom(token, `${token} `)),
    { maxLength: 30, size: 'max' },
  )
  .map((tokens) => tokens.join(''));

describe('the fault code parser', () => {
  it('reads a labelled code in any case, order, padding and separator', () => {
    const spelling = fc.record({
      labelGap: fc.constantFrom('', ' ', ': ', '=', ' #', '-'),
      fieldGap: fc.constantFrom('', ' ', ', ', ' / ', '\n', '; '),
      padding: fc.constantFrom('', '0', '00'),
      isFmiFirst: fc.boolean(),
      isLowerCase: fc.boolean(),
    });
    fc.assert(
      fc.property(j1939Code, spelling, (code, { labelGap, fieldGap, padding, isFmiFirst, isLowerCase }) => {
        const fields = [`SPN${labelGap}${padding}${code.spn}`, `FMI${labelGap}${padding}${code.fmi}`];
        const text = `It shows ${(isFmiFirst ? fields.reverse() : fields).join(fieldGap)} today`;

        expect(parseFaultCodes(isLowerCase ? text.toLowerCase() : text)).toEqual([code]);
      }),
      PARAMETERS,
    );
  });

  it('reads back a list of formatted codes in order', () => {
    const codes = fc.uniqueArray(fc.oneof(j1939Code, j1587Code), { selector: getFaultCodeKey });
    fc.assert(
      fc.property(codes, fc.constantFrom(' ', ', ', '\n', ' og ', ' / '), (expectedCodes, separator) => {
        expect(parseFaultCodes(expectedCodes.map(formatFaultCode).join(separator))).toEqual(expectedCodes);
      }),
      PARAMETERS,
    );
  });

  it('reads no J1939 code from unpadded numbers that nothing announces', () => {
    const numbers = fc.array(fc.integer({ min: 1, max: 999_999 }), { maxLength: 6 });
    fc.assert(
      fc.property(numbers, fc.constantFrom('-', '/', '.', ':', ' ', ','), (values, separator) => {
        expect(parseFaultCodes(values.join(separator))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('returns non-empty spans that lie in the text and do not overlap', () => {
    fc.assert(
      fc.property(codeLikeText, (text) => {
        const spans = [...findFaultCodeMatches(text), ...findFaultCodeHints(text)].sort(
          (first, second) => first.start - second.start,
        );

        spans.forEach(({ start, end }, index) => {
          expect(start).toBeGreaterThanOrEqual(spans[index - 1]?.end ?? 0);
          expect(end).toBeGreaterThan(start);
          expect(end).toBeLessThanOrEqual(text.length);
        });
      }),
      PARAMETERS,
    );
  });

  it('returns only J1939 codes whose numbers are in range', () => {
    fc.assert(
      fc.property(codeLikeText, (text) => {
        const invalidCodes = parseFaultCodes(text).filter(
          (code) => code.kind === 'j1939' && !(code.spn <= 524_287 && code.fmi <= 31),
        );

        expect(invalidCodes).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('leaves text without a standard code unchanged when normalizing', () => {
    fc.assert(
      fc.property(codeLikeText, (text) => {
        fc.pre(parseFaultCodes(text).every(({ kind }) => kind === 'manufacturer'));

        expect(normalizeFaultCodes(text)).toBe(text);
      }),
      PARAMETERS,
    );
  });
});
