import { type ui as englishUi } from '../en/ui';

export const ui: typeof englishUi = {
  add: 'Tilføj',
  back: 'Tilbage',
  cancel: 'Annuller',
  clear: 'Ryd',
  close: 'Luk',
  delete: 'Slet',
  done: 'Færdig',
  edit: 'Rediger',
  retry: 'Prøv igen',
  save: 'Gem',
  loading: 'Indlæser',
  search: 'Søg',
  select: 'Vælg',
  clearSearch: 'Ryd søgning',
  showPassword: 'Vis adgangskode',
  hidePassword: 'Skjul adgangskode',
  noResults: {
    title: 'Ingen resultater',
    message: 'Intet passer til “{{query}}”. Tjek stavningen, eller brug færre ord.',
    action: 'Vis alle',
  },
  severity: {
    info: { label: 'Info', advice: 'Til orientering' },
    low: { label: 'Lav', advice: 'Udbedres ved næste service' },
    medium: { label: 'Middel', advice: 'Bør repareres snart' },
    high: { label: 'Høj', advice: 'Repareres før næste tur' },
    critical: { label: 'Kritisk', advice: 'Stop maskinen nu' },
    notAssessed: { label: 'Ikke vurderet', advice: 'Kontrollér maskinen, før den bruges' },
  },
};
