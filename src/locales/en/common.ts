import { type CommonErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const common = {
  chooseDate: 'Choose a date',
  formerMember: 'Former member',
  offline: 'No connection. You can read what is saved on this phone.',
  restart: 'Start again',
  signOut: 'Sign out',
  notCached: {
    title: 'Not saved on this phone yet',
    message: 'It loads by itself when you are back online.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};

export const validation = {
  required: 'Fill this in.',
  invalid: 'Check this value.',
  email: 'Enter an email address, such as name@company.com.',
  tooShort: 'Use at least {{min}} characters.',
  tooLong: 'Use at most {{max}} characters.',
  integer: 'Enter a whole number.',
  tooSmall: 'Enter {{min}} or more.',
  tooLarge: 'Enter {{max}} or less.',
  tooMany: 'There is room for {{max}} at most.',
};

export const commonErrors: ErrorTable<CommonErrorCode> = {
  'no-connection': { title: 'No connection.', nextStep: 'Check your signal and try again.' },
  timeout: { title: 'That took too long.', nextStep: 'Check your signal and try again.' },
  unauthenticated: {
    title: 'We could not confirm your login.',
    nextStep: 'Try again. If it keeps happening, sign out and in.',
  },
  'not-a-member': { title: 'You no longer have access.', nextStep: 'Ask the owner for a new invite.' },
  'owner-required': { title: 'Only the owner can do this.', nextStep: "Ask your company's owner." },
  'pro-required': { title: 'This needs the Pro plan.', nextStep: 'The owner can turn it on under Plan.' },
  'not-found': {
    title: 'This is no longer here.',
    nextStep: 'A colleague may have deleted it. Go back and look again.',
  },
  'invalid-request': {
    title: 'Something you entered was not accepted.',
    nextStep: 'Check it and try again.',
  },
  'device-storage-failed': {
    title: 'This could not be saved on the phone.',
    nextStep: 'Free up some space and try again.',
  },
  'server-error': { title: 'Something went wrong on our side.', nextStep: 'Try again in a moment.' },
  'unexpected-error': { title: 'Something went wrong.', nextStep: 'Try again. What you saved is safe.' },
};
