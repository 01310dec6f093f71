import type * as english from '../en/team';

export const team: typeof english.team = {
  title: 'Team',
  subtitle: 'Alle her kan se alle chats.',
  invite: 'Invitér',
  inviteEmail: 'Kollegaens e-mail',
  inviteSent: 'Invitation sendt til {{email}}',
  memberCount: '{{memberCount}} personer',
  members: 'Medlemmer · {{memberCount}}',
  invited: 'Inviteret · {{inviteCount}}',
  you: '{{name}} (dig)',
  memberActions: 'Muligheder for {{name}}',
  ownerOnly: 'Kun ejeren kan invitere og fjerne kolleger.',
  expiresInDays: 'Udløber om {{dayCount}} dage',
  expiresSoon: 'Udløber snart',
  expired: 'Udløbet. Send den igen.',
  shareLink: 'Del link',
  sendAgain: 'Send igen',
  empty: {
    title: 'Invitér dine mekanikere',
    message: 'Hver får sit eget login og kan åbne alle tidligere sager.',
  },
  link: {
    hint: 'Linket og koden virker én gang, kun for denne adresse og i {{dayCount}} dage.',
    message:
      'Kom med i {{companyName}} på Rigwright: {{link}}\n\nEller tryk på “Jeg er inviteret” i appen, og skriv {{code}}',
    share: 'Del',
    copy: 'Kopiér link og kode',
    copied: 'Kopieret',
  },
  cancel: {
    action: 'Annullér invitationen til {{email}}',
    title: 'Annullér invitationen?',
    message: 'Alle links og koder til {{email}} holder op med at virke.',
    confirm: 'Annullér invitation',
    keep: 'Behold invitation',
  },
  remove: {
    action: 'Fjern fra teamet',
    title: 'Fjern {{name}}?',
    message: '{{name}} mister adgangen med det samme. Chats og servicejob bliver i virksomheden.',
    confirm: 'Fjern',
    done: '{{name}} er fjernet',
  },
  transfer: {
    action: 'Gør til ejer',
    title: 'Gør {{name}} til ejer?',
    message:
      'Du bliver mekaniker. Derefter kan kun {{name}} styre team og abonnement eller give ejerskabet tilbage.',
    confirm: 'Overdrag ejerskab',
    done: '{{name}} er nu ejer',
  },
  code: {
    title: 'Kom med i din virksomhed',
    subtitle: 'Skriv koden fra din invitation, eller indsæt linket.',
    label: 'Invitationskode',
    placeholder: 'XXXX-XXXX-XXXX-XXXX',
    invalid: 'En kode har {{length}} bogstaver og tal. Sammenlign med din invitation.',
    submit: 'Fortsæt',
  },
  join: {
    loading: 'Åbner din invitation',
    title: 'Kom med i {{companyName}}',
    subtitle: '{{inviterName}} har inviteret dig.',
    newPassword: 'Vælg en adgangskode',
    currentPassword: 'Din adgangskode til Rigwright',
    submit: 'Kom med',
    switchUser: 'Log ud, og fortsæt',
    welcome: 'Velkommen til {{companyName}}',
  },
};

export const teamErrors: typeof english.teamErrors = {
  'already-a-member': {
    title: 'Kollegaen er allerede i dit team.',
    nextStep: 'Der kan logges ind med denne e-mail.',
  },
  'daily-invite-limit': {
    title: 'Du kan sende {{limit}} invitationer om dagen.',
    nextStep: 'Send resten i morgen.',
  },
  'invite-email-failed': {
    title: 'E-mailen kunne ikke sendes.',
    nextStep: 'Invitationen er gemt. Tryk på Del link, og send den selv.',
  },
  'invite-not-found': {
    title: 'Invitationen blev ikke fundet.',
    nextStep: 'Tjek koden, eller bed ejeren om en ny.',
  },
  'invite-used': {
    title: 'Invitationen er brugt.',
    nextStep: 'Var det dig, så log ind. Ellers kan du bede ejeren om en ny.',
  },
  'invite-expired': { title: 'Invitationen er udløbet.', nextStep: 'Bed ejeren om at sende den igen.' },
  'invite-cancelled': { title: 'Invitationen er annulleret.', nextStep: 'Bed ejeren om en ny.' },
  'invite-wrong-email': {
    title: 'Invitationen er til en anden e-mail.',
    nextStep: 'Log ud for at komme med som {{email}}, eller bed ejeren om at invitere din adresse.',
  },
  'owner-not-removable': { title: 'Ejeren kan ikke fjernes.', nextStep: 'Gør først en kollega til ejer.' },
};
