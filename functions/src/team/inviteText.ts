import { INVITE_VALIDITY_DAY_COUNT, type InviteSummary, type Localized } from '@rigwright/domain';

export type InviteNames = Omit<InviteSummary, 'hasUser'>;

const english = {
  formatTitle: ({ companyName }: InviteNames): string => `Join ${companyName} on Rigwright`,
  formatIntroduction: ({ inviterName, companyName }: InviteNames): string =>
    `${inviterName} has invited you to ${companyName}, where the team diagnoses faults and shares its fixes.`,
  formatValidity: ({ email }: InviteNames): string =>
    `The invite works once, for ${email} only, and for ${INVITE_VALIDITY_DAY_COUNT} days after it was sent.`,
  openApp: 'Open Rigwright',
  codeInstruction: 'Or open the Rigwright app on your phone, tap “I have an invite” and enter this code:',
  errors: {
    'invite-not-found': [
      'This invite was not found',
      'Check that the link is complete, or ask for a new invite.',
    ],
    'invite-used': ['This invite has been used', 'Open the Rigwright app and sign in.'],
    'invite-expired': ['This invite has expired', 'Ask the owner to send it again.'],
    'invite-cancelled': ['This invite was cancelled', 'Ask the owner for a new one.'],
    'server-error': ['Something went wrong on our side', 'Open the link again in a moment.'],
  } satisfies Record<string, [title: string, nextStep: string]>,
};

export const INVITE_TEXTS: Localized<typeof english> = {
  en: english,
  da: {
    formatTitle: ({ companyName }) => `Kom med i ${companyName} på Rigwright`,
    formatIntroduction: ({ inviterName, companyName }) =>
      `${inviterName} har inviteret dig til ${companyName}, hvor kollegerne fejlsøger og deler deres løsninger.`,
    formatValidity: ({ email }) =>
      `Invitationen virker én gang, kun for ${email} og i ${INVITE_VALIDITY_DAY_COUNT} dage, efter den er sendt.`,
    openApp: 'Åbn Rigwright',
    codeInstruction:
      'Eller åbn Rigwright-appen på telefonen, tryk på “Jeg er inviteret”, og skriv denne kode:',
    errors: {
      'invite-not-found': [
        'Invitationen blev ikke fundet',
        'Tjek, at hele linket er med, eller bed om en ny invitation.',
      ],
      'invite-used': ['Invitationen er brugt', 'Åbn Rigwright-appen, og log ind.'],
      'invite-expired': ['Invitationen er udløbet', 'Bed ejeren om at sende den igen.'],
      'invite-cancelled': ['Invitationen er annulleret', 'Bed ejeren om en ny.'],
      'server-error': ['Noget gik galt hos os', 'Åbn linket igen om lidt.'],
    },
  },
};
