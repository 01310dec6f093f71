import type * as english from '../en/media';

export const media: typeof english.media = {
  photo: 'Billede',
  openPhoto: 'Åbn billede',
  openFile: 'Åbn {{name}}',
  removePhoto: 'Fjern billede',
  removeFile: 'Fjern {{name}}',
  share: 'Del',
  kilobytes: '{{size}} kB',
  megabytes: '{{size}} MB',
  singlePage: '1 side',
  pageCount: '{{pageCount}} sider',
  pagePosition: 'Side {{pageNumber}} af {{pageCount}}',
  source: {
    title: 'Vedhæft',
    photoTitle: 'Tilføj et billede',
    takePhoto: 'Tag billede',
    takePhotoHint: 'En del, et display eller ledningsnettet',
    choosePhoto: 'Vælg billede',
    choosePhotoHint: 'Fra billederne på telefonen',
    choosePdf: 'Vælg PDF',
    choosePdfHint: 'En testrapport eller en manual, op til 25 MB',
  },
  cameraDenied: {
    title: 'Kameraet er slået fra',
    message:
      'Rigwright må ikke bruge kameraet. Giv lov i Indstillinger, eller brug et billede, du allerede har.',
    openSettings: 'Åbn Indstillinger',
  },
  upload: {
    waiting: 'Venter',
    offline: 'Venter på dækning',
    uploading: 'Sender {{name}}',
    reading: 'Læser teksten…',
    failed: 'Ikke sendt',
    retry: 'Prøv igen',
  },
  unreadable: {
    title: 'Teksten i “{{name}}” kunne ikke læses',
    label: 'Teksten kan ikke læses',
    scanned: 'Den indeholder kun billeder. Skriv fejlkoderne, eller gem rapporten som PDF fra testeren.',
    encrypted: 'Den er låst med en adgangskode. Send en kopi uden, eller skriv fejlkoderne.',
    damaged: 'Den ser ud til at være beskadiget. Gem den igen, eller skriv fejlkoderne.',
  },
  viewer: {
    downloading: 'Henter…',
    offlineTitle: 'Ikke gemt på telefonen',
    offlineMessage: 'Filen åbner af sig selv, når du er online igen.',
    failedTitle: 'Denne PDF kan ikke vises her.',
    failedNextStep: 'Den kan være låst eller beskadiget. Del den for at prøve i en anden app.',
    zoomHint: 'Knib eller tryk to gange for at zoome',
  },
};

export const mediaErrors: typeof english.mediaErrors = {
  'pdf-too-large': { title: 'Filen er større end 25 MB.', nextStep: 'Del den op, eller komprimér den.' },
  'pdf-too-many-pages': { title: 'PDF-filen har over 3.000 sider.', nextStep: 'Del den op i flere filer.' },
  'photo-too-large': {
    title: 'Billedet er større end 10 MB.',
    nextStep: 'Tag det igen, eller vælg et andet.',
  },
  'file-empty': { title: '“{{name}}” er tom.', nextStep: 'Gem eller hent den igen.' },
  'file-not-pdf': {
    title: '“{{name}}” er ikke en PDF.',
    nextStep: 'Gem den som PDF, eller vedhæft et billede af den.',
  },
  'file-not-photo': { title: 'Billedet kunne ikke læses.', nextStep: 'Tag det igen, eller vælg et andet.' },
  'file-missing': {
    title: 'Filen er ikke længere på telefonen.',
    nextStep: 'Fjern den, og vedhæft den igen.',
  },
  'camera-denied': {
    title: 'Kameraet er slået fra.',
    nextStep: 'Giv lov i Indstillinger, eller vælg et billede.',
  },
  'storage-full': {
    title: 'Firmaet har brugt sine {{limit}} GB til billeder og PDF-filer.',
    nextStep: 'Slet gamle chats eller manualer for at få plads.',
  },
  'upload-incomplete': { title: 'Kun en del af filen kom frem.', nextStep: 'Prøv igen for at sende resten.' },
  'attachment-unavailable': {
    title: 'En vedhæftet fil findes ikke længere.',
    nextStep: 'Fjern den, og vedhæft den igen.',
  },
  'transfer-cancelled': { title: 'Overførslen blev afbrudt.', nextStep: 'Prøv igen, når du er klar.' },
};
