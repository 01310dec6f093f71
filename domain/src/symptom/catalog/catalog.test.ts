import { SYMPTOM_GUIDES } from '.';
import { findSymptomGuides } from '..';
import { LANGUAGES } from '../../common/language';
import { parseRule } from '../scoreGuide';
import { VOCABULARY } from '../vocabulary';
import { BRAKES_GUIDES } from './brakes';
import { STEERING_GUIDES } from './steering';
import { WHEELS_GUIDES } from './wheels';

const OTHER_SAFETY_GUIDE_IDS = [
  'fuel-leak',
  'gas-leak',
  'fire-or-burning-smell',
  'trailer-brakes-locked',
  'trailer-brakes-weak',
  'trailer-ebs-warning',
  'bus-halt-brake-stuck',
  'autosteer-fault',
  'fifth-wheel-fault',
];

const listCauses = (text) => [text, ...text.alternatives];

describe('the symptom catalog', () => {
  it('has at least 90 guides', () => {
    expect(SYMPTOM_GUIDES.length).toBeGreaterThanOrEqual(90);
  });

  it('has unique ids', () => {
    expect(new Set(SYMPTOM_GUIDES.map(({ id }) => id)).size).toBe(SYMPTOM_GUIDES.length);
  });

  it('uses only concepts that the vocabulary defines', () => {
    const concepts = SYMPTOM_GUIDES.flatMap(({ rules, context }) =>
      [...rules, context].flatMap(parseRule).flat(),
    );

    expect(concepts.filter((concept) => !(concept in VOCABULARY))).toEqual([]);
  });

  it.each([
    ...[...BRAKES_GUIDES, ...STEERING_GUIDES, ...WHEELS_GUIDES].map(({ id }) => id),
    ...OTHER_SAFETY_GUIDE_IDS,
  ])('rates %s as high or critical', (id) => {
    expect(['high', 'critical']).toContain(SYMPTOM_GUIDES.find((guide) => guide.id === id).severity);
  });
});

describe.each(SYMPTOM_GUIDES)('the guide $id', (guide) => {
  it('has one or two alternatives', () => {
    expect([1, 2]).toContain(guide.en.alternatives.length);
  });

  it('has one to five checks for each cause', () => {
    for (const { checkFirst } of listCauses(guide.en)) expect([1, 2, 3, 4, 5]).toContain(checkFirst.length);
  });

  it('has the same causes and check counts in Danish as in English', () => {
    const countChecks = (text) => listCauses(text).map(({ checkFirst }) => checkFirst.length);

    expect(countChecks(guide.da)).toEqual(countChecks(guide.en));
  });

  it.each(LANGUAGES)('is the best match for its own title in %s', (language) => {
    expect(findSymptomGuides(guide[language].title, language)[0]?.id).toBe(guide.id);
  });
});
