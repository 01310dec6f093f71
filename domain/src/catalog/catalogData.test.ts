import { LANGUAGES } from '../common/language';
import { describeFaultCode } from './describeFaultCode';
import { ALL_FMIS } from './failureModes';
import { getEquivalentSpn } from './j1587';
import { SHARED_CAUSES } from './sharedCauses';
import { COMPONENTS } from './systems';

const SPNS = COMPONENTS.flatMap(({ names }) => names.map(([spn]) => spn));
const FIRST_MANUFACTURER_SPN = 516_096;
const MAX_CAUSE_LENGTH = 110;

const templates = [
  ...new Set(COMPONENTS.flatMap(({ faults, type }) => [...faults, ...type.faults, ...type.alternatives])),
  ...Object.values(SHARED_CAUSES),
];

// The SPNs of one component share their advice, so the first SPN represents them all.
const descriptions = COMPONENTS.flatMap(({ names }) =>
  names
    .slice(0, 1)
    .flatMap(([spn]) =>
      [...ALL_FMIS, null].flatMap((fmi) =>
        LANGUAGES.flatMap((language) => describeFaultCode({ kind: 'j1939', spn, fmi }, language) ?? []),
      ),
    ),
);
const advice = descriptions.flatMap((description) => [description, ...description.alternatives]);
const causes = [...new Set(advice.map(({ cause }) => cause))];
const checks = [...new Set(advice.flatMap(({ checkFirst }) => checkFirst))];

describe('catalog data', () => {
  it('covers at least 700 SPNs', () => {
    expect(SPNS.length).toBeGreaterThanOrEqual(700);
  });

  it('lists each SPN once', () => {
    expect(SPNS.filter((spn, index) => SPNS.indexOf(spn) !== index)).toEqual([]);
  });

  it('lists no manufacturer-assigned SPN', () => {
    expect(Math.max(...SPNS)).toBeLessThan(FIRST_MANUFACTURER_SPN);
  });

  it('describes each component for each FMI in each language', () => {
    expect(descriptions).toHaveLength(COMPONENTS.length * (ALL_FMIS.length + 1) * LANGUAGES.length);
  });

  it('has equally many checks in English and Danish', () => {
    expect(templates.filter(({ en, da }) => en.length !== da.length)).toEqual([]);
  });

  it('translates each sentence', () => {
    const isUntranslated = (en: string, da?: string) => en === da && en !== '{inspection}';

    expect(
      templates.filter(({ en, da }) => en.some((text, index) => isUntranslated(text, da[index]))),
    ).toEqual([]);
  });

  it('has one to four checks per template, which leaves room for one appended check', () => {
    expect(templates.filter(({ en: [, ...texts] }) => texts.length < 1 || texts.length > 4)).toEqual([]);
  });

  it('composes at most five checks', () => {
    expect(advice.filter(({ checkFirst }) => checkFirst.length > 5)).toEqual([]);
  });

  it('has at most three checks per standard test, which leaves room for a precaution', () => {
    const standardTests = COMPONENTS.flatMap(({ type }) => [...type.faults, ...type.alternatives]);

    expect(standardTests.filter(({ en: [, ...texts] }) => texts.length > 3)).toEqual([]);
  });

  it.each([
    ['a compound without its linking s', /[a-zæøå]trykføler/],
    ['a person’s adjective for a signal', /\b(u?enige|tavs)\b/],
    ['“mod” for a comparison', /mod (producentens|den anden|de andres)/],
    ['“bekræft, at” for a check', /bekræft, at/i],
    ['the word for another part', /viskerarm|glødelampe|tankmåleren/i],
  ])('does not use %s in Danish', (_flaw, pattern) => {
    const names = COMPONENTS.flatMap((component) => component.names.map(([, , da]) => da));

    expect([...names, ...causes, ...checks].filter((text) => pattern.test(text))).toEqual([]);
  });

  it('assigns each FMI of a component at most one severity', () => {
    const ambiguousComponents = COMPONENTS.filter(({ fmisBySeverity = {} }) => {
      const fmis = Object.values(fmisBySeverity).flat();
      return new Set(fmis).size !== fmis.length;
    });

    expect(ambiguousComponents).toEqual([]);
  });

  it('replaces each placeholder', () => {
    expect([...causes, ...checks].filter((text) => /[{}]/.test(text))).toEqual([]);
  });

  it('writes each cause as a short headline without a full stop', () => {
    expect(causes.filter((cause) => cause.length > MAX_CAUSE_LENGTH || cause.endsWith('.'))).toEqual([]);
  });

  it('writes each check as a sentence', () => {
    expect(checks.filter((check) => !/^[A-ZÆØÅ].*\.$/.test(check))).toEqual([]);
  });

  it('offers at least one alternative, each with a different cause', () => {
    const invalidDescriptions = descriptions.filter(({ cause, alternatives }) => {
      const distinctCauses = new Set([cause, ...alternatives.map((alternative) => alternative.cause)]);
      return alternatives.length === 0 || distinctCauses.size !== alternatives.length + 1;
    });

    expect(invalidDescriptions).toEqual([]);
  });

  it('sets a minimumSeverity on less than a quarter of all descriptions', () => {
    const severeCount = descriptions.filter(({ minimumSeverity }) => minimumSeverity !== 'info').length;

    expect(severeCount / descriptions.length).toBeLessThan(0.25);
  });

  it.each([128, 130, 136])('maps each SID of MID %i to an SPN in the catalog', (mid) => {
    const mappedSpns = Array.from({ length: 512 }, (_, identifier) =>
      getEquivalentSpn({ kind: 'j1587', mid, identifierType: 'sid', identifier, fmi: null }),
    );

    expect(mappedSpns.filter((spn) => spn !== undefined && !SPNS.includes(spn))).toEqual([]);
  });
});
