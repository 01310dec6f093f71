import type * as english from '../en/account';

export const account: typeof english.account = {
  appName: 'Rigwright',
  tagline: 'Fra fejlkode til fikset.',
  email: 'E-mail',
  password: 'Adgangskode',
  passwordHint: 'Mindst {{min}} tegn.',
  displayName: 'Dit navn',
  companyName: 'Virksomhedens navn',
  signIn: 'Log ind',
  haveInvite: 'Jeg er inviteret',
  saved: 'Gemt',
  offline: 'Ingen forbindelse. Du kan ændre her, når du er online igen.',
  languages: { en: 'English', da: 'Dansk' },
  roles: { owner: 'Ejer', mechanic: 'Mekaniker' },
  startup: {
    slow: {
      title: 'Det trækker ud.',
      nextStep: 'Dækningen er måske dårlig. Find et bedre sted, og prøv igen.',
    },
    offline: {
      title: 'Ingen forbindelse.',
      nextStep: 'Din virksomhed er ikke gemt på telefonen endnu. Den åbner, så snart du er online.',
    },
  },
  signOutReason: {
    removed: {
      title: 'Du er fjernet fra virksomheden.',
      text: 'Bed ejeren om en ny invitation for at komme ind igen.',
    },
    'company-deleted': {
      title: 'Din virksomhed eller din konto er slettet.',
      text: 'Du kan oprette en virksomhed eller komme med i en via en invitation.',
    },
    'session-ended': {
      title: 'Du er blevet logget ud.',
      text: 'Din adgangskode er ændret, eller din adgang til virksomheden er lukket. Log ind for at fortsætte.',
    },
    'account-deleted': { title: 'Din konto er slettet.', text: 'Dens data er også fjernet fra telefonen.' },
  },
  signUp: {
    title: 'Opret virksomhed',
    subtitle: 'Det er gratis at starte. Du kan invitere dine mekanikere bagefter.',
    submit: 'Opret virksomheden',
  },
  createCompany: {
    title: 'Du mangler en virksomhed',
    subtitle: 'Du er logget ind som {{email}}, men er ikke med i en virksomhed.',
  },
  forgotPassword: {
    link: 'Glemt adgangskode?',
    title: 'Nulstil din adgangskode',
    subtitle: 'Vi sender dig et link, hvor du kan vælge en ny.',
    submit: 'Send link',
    sentTitle: 'Tjek din e-mail',
    sentText: 'Hvis {{email}} har et login, er der et link på vej. Kig også i spammappen.',
    done: 'Tilbage til log ind',
  },
  settings: {
    title: 'Indstillinger',
    company: 'Virksomhed',
    account: 'Konto',
    teamSubtitle: 'Kolleger og invitationer',
    version: 'Rigwright {{version}}',
    unsyncedEdits:
      'Ændringer i servicejob, som ikke er sendt: {{editCount}}. De bliver på telefonen og sendes, når du logger ind her igen.',
    signOutTitle: 'Vil du logge ud?',
    signOutMessage: 'Chats og køretøjer fjernes fra telefonen. Det hele er der igen, når du logger ind.',
  },
  profile: {
    title: 'Profil',
    nameHint: 'Kolleger ser det på dine chats, og kunder på dine rapporter.',
    language: 'Sprog',
  },
  company: {
    title: 'Virksomhedsoplysninger',
    nameHint: 'Står på invitationer og servicerapporter.',
    timeZone: 'Tidszone',
    timeZoneHint: 'Afgør, hvilken dag et service forfalder.',
    deviceTimeZone: 'Telefonens tidszone',
    language: 'Sprog i påmindelser og invitationer',
  },
  changePassword: {
    title: 'Skift adgangskode',
    hint: 'Dine andre telefoner og tablets beder dig om at logge ind igen.',
    currentPassword: 'Nuværende adgangskode',
    newPassword: 'Ny adgangskode',
    done: 'Adgangskoden er skiftet',
  },
  deleteAccount: {
    title: 'Slet konto',
    user: { title: 'Dit login og din profil slettes', text: 'Du kan ikke længere logge ind som {{email}}.' },
    work: {
      title: 'Dit arbejde bliver i virksomheden',
      text: 'På chats og servicejob står der “Tidligere kollega”.',
    },
    company: {
      title: '{{companyName}} slettes',
      text: 'Alle chats, køretøjer, servicehistorik, rapporter, manualer og billeder ryger med.',
    },
    team: { title: 'Alle mister adgangen', text: 'Dine mekanikere bliver logget ud med det samme.' },
    subscription: { title: 'Opsig selv Pro', text: 'Et abonnement fra appbutikken bliver ikke stoppet her.' },
    transferHint: 'Vil du beholde virksomheden, så gør først en kollega til ejer.',
    transferAction: 'Gå til Team',
    passwordLabel: 'Bekræft med din adgangskode',
    submit: 'Slet min konto',
    submitWithCompany: 'Slet virksomhed og konto',
    confirmTitle: 'Slet for altid?',
    confirmMessage: 'Dit login og din profil slettes. Det kan ikke fortrydes.',
    confirmMessageWithCompany: '{{companyName}}, alle data og dit login slettes. Det kan ikke fortrydes.',
  },
};

export const accountErrors: typeof english.accountErrors = {
  'wrong-credentials': {
    title: 'Forkert e-mail eller adgangskode.',
    nextStep: 'Prøv igen, eller nulstil adgangskoden.',
  },
  'wrong-password': { title: 'Forkert adgangskode.', nextStep: 'Prøv igen, eller log ud og nulstil den.' },
  'email-in-use': {
    title: 'Den e-mail har allerede et login.',
    nextStep: 'Log ind, eller nulstil adgangskoden.',
  },
  'weak-password': {
    title: 'Adgangskoden er for let at gætte.',
    nextStep: 'Brug en længere med bogstaver og tal.',
  },
  'too-many-attempts': {
    title: 'For mange forsøg.',
    nextStep: 'Vent et par minutter, eller nulstil adgangskoden.',
  },
  'user-disabled': {
    title: 'Dette login er spærret.',
    nextStep: 'Brug et andet login, eller kontakt support.',
  },
  'recent-sign-in-required': {
    title: 'Vi skal være sikre på, at det er dig.',
    nextStep: 'Skriv din adgangskode igen.',
  },
  'already-in-company': {
    title: 'Du er allerede med i en virksomhed.',
    nextStep: 'Et login hører til én virksomhed. Bed ejeren om at fjerne dig, eller brug en anden e-mail.',
  },
  'ownership-transfer-required': {
    title: 'Du ejer virksomheden.',
    nextStep: 'Gør først en kollega til ejer, eller slet også virksomheden.',
  },
};
