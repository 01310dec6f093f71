import type * as english from '../en/billing';

export const billing: typeof english.billing = {
  title: 'Abonnement',
  currentPlan: 'Dit abonnement',
  planName: { free: 'Gratis', pro: 'Pro', expired: 'Pro udløbet' },
  summary: { pro: 'Pro til {{date}}', expired: 'Pro udløb {{date}}' },
  description: {
    free: 'Fejlsøgning til hele teamet. Med Pro får I også vognparken og dens servicehistorik.',
    pro: 'Vognpark, påmindelser og servicejob er slået til for hele teamet.',
    expired: 'Køretøjer og rapporter er gemt, men kan kun læses, indtil Pro slås til igen.',
  },
  compare: 'Det får I',
  features: {
    diagnosis: 'Fejlsøgning, billeder og PDF',
    team: 'Et login til hver mekaniker',
    messages: 'Beskeder om dagen',
    storage: 'Plads til filer',
    vehicles: 'Køretøjer med servicehistorik',
    vehicleAnswers: 'Svar, der kender køretøjet',
    reminders: 'Påmindelser om service',
    jobs: 'Tjeklister og PDF-rapporter',
  },
  gigabytes: '{{size}} GB',
  included: 'med',
  notIncluded: 'ikke med',
  featureSummary: '{{label}}. Gratis: {{free}}. Pro: {{pro}}.',
  footnote: 'Ét abonnement dækker hele virksomheden. Intet bliver slettet, hvis Pro stopper.',
  subscribe: 'Abonnér for {{price}} om måneden',
  restore: 'Gendan køb',
  manage: 'Administrér abonnement',
  ownerOnly: 'Kun ejeren kan ændre abonnementet.',
  unconfirmed: 'Du har betalt, men Pro er ikke slået til endnu. Tryk på Gendan køb. Du betaler ikke igen.',
  unavailable: {
    title: 'Pro kan ikke købes i appen endnu.',
    text: 'Kontakt din Rigwright-leverandør for at få det slået til eller forlænget.',
  },
  result: {
    subscribed: 'Tak. Pro er slået til for hele teamet.',
    restored: 'Dit køb er gendannet.',
    cancelled: 'Du afbrød købet. Der er ikke trukket penge.',
    nothingToRestore: 'Der er intet at gendanne. Tjek, at telefonen bruger den butikskonto, der betalte.',
  },
};

export const billingErrors: typeof english.billingErrors = {
  'store-not-configured': { title: billing.unavailable.title, nextStep: billing.unavailable.text },
  'purchase-failed': {
    title: 'Betalingen gik ikke igennem.',
    nextStep: 'Tjek betalingsmetoden på din butikskonto, og prøv igen.',
  },
  'purchase-not-verified': {
    title: 'Butikken bekræftede ikke købet.',
    nextStep: 'Tryk på Gendan køb om lidt.',
  },
  'purchase-expired': { title: 'Det abonnement er udløbet.', nextStep: 'Abonnér igen for at slå Pro til.' },
  'purchase-for-other-company': {
    title: 'Det køb hører til en anden virksomhed.',
    nextStep: 'Abonnér til denne virksomhed med en anden butikskonto.',
  },
};
