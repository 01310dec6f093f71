import { findSymptomGuides } from '.';

const findIds = (text, language) => findSymptomGuides(text, language).map(({ id }) => id);

describe('findSymptomGuides', () => {
  it('returns the guide in the asked language', () => {
    expect(findSymptomGuides('black smoke', 'da')[0]).toEqual({
      id: 'black-smoke',
      severity: 'medium',
      title: 'Sort røg',
      cause: expect.stringContaining('For lidt luft'),
      checkFirst: expect.arrayContaining(['Tjek luftfilter og indsugningsslange.']),
      alternatives: [{ cause: expect.any(String), checkFirst: expect.any(Array) }],
    });
  });

  it.each([
    ['an inflection', 'en', 'clutch slipping in top gear', 'clutch-slips'],
    ['an irregular inflection', 'en', 'Bobcat threw a track', 'track-loose'],
    ['a Danish compound', 'da', 'olietrykslampen blinker i tomgang', 'low-oil-pressure'],
    ['a three-part compound', 'da', 'hydraulikolielækage', 'hydraulic-leak'],
    ['a missing letter', 'da', 'hydralikken er sløv', 'hydraulics-weak'],
    ['swapped letters', 'en', 'hydrualic hose burst', 'hydraulic-leak'],
    ['Danish without its letters', 'da', 'koelervaesken forsvinder', 'coolant-loss'],
    ['English slang', 'en', 'tranny pops out of 5th', 'gearbox-jumps-out'],
    ['Danish slang', 'da', 'bremserne på hængeren slæber', 'trailer-brakes-locked'],
    ['a make and a code', 'da', 'Scania R450 SPN 102 FMI 18 har ingen trækkraft', 'engine-power-loss'],
    ['the position of a worn part', 'en', 'front left brake pads worn', 'brake-linings-worn'],
    ['the position of a noise', 'en', 'noise from the rear left brake', 'brakes-noise'],
    ['a speed in place of a part', 'en', 'vibration at 80 km/h', 'steering-vibration'],
    ['a machine in place of a part', 'da', 'gravemaskinen er langsom når olien er varm', 'hydraulics-weak'],
    ['a phrase whose words mean something else', 'en', 'cranks but wont fire', 'engine-no-start'],
  ])('finds the guide despite %s', (_, language, text, expectedId) => {
    expect(findIds(text, language)[0]).toBe(expectedId);
  });

  it.each([
    ['en', 'Pad, front left\nBelow limit', 'brake-linings-worn'],
    ['da', 'Klods, højre bag\nUnder grænsen', 'brake-linings-worn'],
    ['en', 'Lowest tread depth\nBelow limit', 'tyre-wear'],
    ['da', 'Mindste mønsterdybde\nUnder grænsen', 'tyre-wear'],
    ['en', 'Battery voltage at rest\nBelow limit', 'battery-drains'],
    ['da', 'Kongeboltens diameter\nUnder grænsen', 'fifth-wheel-fault'],
    ['en', 'Coolant frost protection\nAbove limit', 'coolant-diluted'],
    ['da', 'Hydrauliktryk\nUnder grænsen', 'hydraulics-weak'],
  ])('finds the guide for the %s checklist measurement %j', (language, text, expectedId) => {
    expect(findIds(text, language)[0]).toBe(expectedId);
  });

  it.each([
    ['da', 'har ikke fundet fejlen'],
    ['da', 'manglende data fra styreboksen'],
    ['en', 'fuel gauge not working'],
    ['en', 'seat belt is damaged'],
  ])('finds no guide for the %s text %j, which only resembles a symptom', (language, text) => {
    expect(findIds(text, language)).toEqual([]);
  });

  it('returns a guide for each of two symptoms', () => {
    expect(findIds('black smoke and the steering is heavy', 'en')).toEqual(
      expect.arrayContaining(['black-smoke', 'steering-heavy']),
    );
  });

  it('ignores a symptom that the text denies', () => {
    expect(findIds('no smoke, engine overheats', 'en')).toEqual(['engine-overheats']);
  });

  it('ignores a component that the text reports as working', () => {
    expect(findIds('oil pressure is fine, power is low', 'en')).toEqual(['engine-power-loss']);
  });

  it('does not combine words that are far apart', () => {
    expect(findIds(`brakes ${'and so on '.repeat(10)} squeal`, 'en')).toEqual([]);
  });

  it('finds a symptom at the end of a long text', () => {
    expect(findIds(`${'The customer called about it. '.repeat(260)} Diesel is leaking.`, 'en')).toEqual([
      'fuel-leak',
    ]);
  });

  it.each([
    ['en', ''],
    ['en', 'good morning, how are you?'],
    ['en', 'it did not work'],
    ['en', 'which oil should I use?'],
    ['en', 'my password is not working'],
    ['en', 'SPN 100 FMI 1'],
    ['da', 'hej, tak for hjælpen'],
    ['da', 'vi har fire lastbiler'],
    ['da', 'hvad koster et nyt batteri'],
  ])('returns no guide for the %s text %j', (language, text) => {
    expect(findSymptomGuides(text, language)).toEqual([]);
  });
});
