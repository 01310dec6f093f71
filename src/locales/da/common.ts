import type * as english from '../en/common';

export const common: typeof english.common = {
  chooseDate: 'Vælg en dato',
  formerMember: 'Tidligere kollega',
  offline: 'Ingen forbindelse. Du kan læse det, der er gemt på telefonen.',
  restart: 'Start forfra',
  signOut: 'Log ud',
  notCached: {
    title: 'Ikke gemt på telefonen endnu',
    message: 'Det hentes af sig selv, når du er online igen.',
  },
  discard: {
    title: 'Kassér ændringerne?',
    message: 'Det, du har indtastet her, er ikke gemt.',
    confirm: 'Kassér',
    cancel: 'Fortsæt redigering',
  },
};

export const validation: typeof english.validation = {
  required: 'Udfyld feltet.',
  invalid: 'Tjek værdien.',
  email: 'Skriv en e-mailadresse, fx navn@firma.dk.',
  tooShort: 'Brug mindst {{min}} tegn.',
  tooLong: 'Brug højst {{max}} tegn.',
  integer: 'Skriv et helt tal.',
  tooSmall: 'Skriv {{min}} eller mere.',
  tooLarge: 'Skriv højst {{max}}.',
  tooMany: 'Der er højst plads til {{max}}.',
};

export const commonErrors: typeof english.commonErrors = {
  'no-connection': { title: 'Ingen forbindelse.', nextStep: 'Tjek dækningen, og prøv igen.' },
  timeout: { title: 'Det tog for lang tid.', nextStep: 'Tjek dækningen, og prøv igen.' },
  unauthenticated: {
    title: 'Vi kunne ikke bekræfte dit login.',
    nextStep: 'Prøv igen. Log ud og ind, hvis det fortsætter.',
  },
  'not-a-member': { title: 'Du har ikke længere adgang.', nextStep: 'Bed ejeren om en ny invitation.' },
  'owner-required': { title: 'Det kan kun ejeren gøre.', nextStep: 'Spørg virksomhedens ejer.' },
  'pro-required': { title: 'Det kræver Pro.', nextStep: 'Ejeren kan slå Pro til under Abonnement.' },
  'not-found': {
    title: 'Det findes ikke længere.',
    nextStep: 'En kollega kan have slettet det. Gå tilbage, og se efter igen.',
  },
  'invalid-request': {
    title: 'Noget af det indtastede blev ikke godkendt.',
    nextStep: 'Tjek det, og prøv igen.',
  },
  'device-storage-failed': {
    title: 'Det kunne ikke gemmes på telefonen.',
    nextStep: 'Frigør lidt plads, og prøv igen.',
  },
  'server-error': { title: 'Noget gik galt hos os.', nextStep: 'Prøv igen om lidt.' },
  'unexpected-error': {
    title: 'Noget gik galt.',
    nextStep: 'Prøv igen. Det, du har gemt, er ikke gået tabt.',
  },
};
