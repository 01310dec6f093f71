import { LANGUAGES } from '@rigwright/domain';

import { scoreLanguages, selectLanguage } from './detectLanguage';

const TEXTS = {
  en: [
    'loses power on hills',
    'ABS lamp stays on',
    'no start',
    'white smoke at idle',
    'SPN 100 FMI 1 on a Volvo FH, oil level is fine',
    'hydraulics slow when warm',
    'clutch slips',
    'air leak at rear axle',
    'DPF regen fails',
    'Can I drive it home?',
    'That did not fix it. What is the next most likely cause?',
    'overheating',
    'gearbox slips under load',
    'fan belt squeals',
    'Any idea what this could be?',
    'See attached',
    'What does the part cost?',
    'It is a Volvo FH',
    'turbo actuator error',
    'Slow fuel gauge',
    'PTO stops under load',
  ],
  da: [
    'Motoren mister kraft op ad bakke',
    'ABS-lampen lyser',
    'vil ikke starte',
    'hvid røg i tomgang',
    'SPN 100 FMI 1 på en Volvo FH, oliestanden er fin',
    'hydraulikken er langsom',
    'koblingen glider',
    'luftlækage ved bagakslen',
    'bremserne hviner',
    'Kan jeg køre hjem?',
    'Det løste det ikke. Hvad er den næstmest sandsynlige årsag?',
    'starter ikke',
    'DPF fejl',
    'Hvad kan det være?',
    'Se vedhæftede',
    'Det er en Volvo FH',
    'turbo defekt',
    'taber kølervæske',
    'Scania ryger sort',
    'motoren bliver for varm',
  ],
};

async function detectLanguage(text, fallbackLanguage) {
  return selectLanguage(await scoreLanguages(text), fallbackLanguage);
}

describe.each(LANGUAGES)('with the fallback %s', (fallbackLanguage) => {
  it.each(LANGUAGES.flatMap((language) => TEXTS[language].map((text) => [text, language])))(
    'detects "%s" as %s',
    async (text, language) => {
      expect(await detectLanguage(text, fallbackLanguage)).toEqual({ language, foreignLanguage: null });
    },
  );

  it.each(['SPN 3226 FMI 2', 'Volvo FH16 P0420', 'turbo', 'EGR sensor', 'ok', ''])(
    'falls back for "%s"',
    async (text) => {
      expect(await detectLanguage(text, fallbackLanguage)).toEqual({
        language: fallbackLanguage,
        foreignLanguage: null,
      });
    },
  );

  it.each([
    ['Silnik traci moc pod górę', 'pl'],
    ['Der Motor springt morgens nicht an', 'de'],
    ['Le moteur ne démarre pas', 'fr'],
    ['Двигун не заводиться вранці', 'uk'],
  ])('detects "%s" as foreign', async (text, foreignLanguage) => {
    expect(await detectLanguage(text, fallbackLanguage)).toEqual({
      language: fallbackLanguage,
      foreignLanguage,
    });
  });
});
