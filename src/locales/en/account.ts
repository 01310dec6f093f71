import { type AccountErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const account = {
  appName: 'Rigwright',
  tagline: 'From fault code to fixed.',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least {{min}} characters.',
  displayName: 'Your name',
  companyName: 'Company name',
  signIn: 'Sign in',
  haveInvite: 'I have an invite',
  saved: 'Saved',
  offline: 'No connection. You can make changes here when you are online again.',
  languages: { en: 'English', da: 'Dansk' },
  roles: { owner: 'Owner', mechanic: 'Mechanic' },
  startup: {
    slow: {
      title: 'This is taking a while.',
      nextStep: 'The signal may be weak. Move to a better spot and try again.',
    },
    offline: {
      title: 'No connection.',
      nextStep: 'Your company is not saved on this phone yet. It opens as soon as you are online.',
    },
  },
  signOutReason: {
    removed: {
      title: 'You were removed from the company.',
      text: 'Ask the owner for a new invite to get back in.',
    },
    'company-deleted': {
      title: 'Your company or your account was deleted.',
      text: 'You can create a company, or join one with an invite.',
    },
    'session-ended': {
      title: 'You were signed out.',
      text: 'Your password was changed, or your access to the company ended. Sign in to go on.',
    },
    'account-deleted': {
      title: 'Your account was deleted.',
      text: 'Its data was removed from this phone too.',
    },
  },
  signUp: {
    title: 'Create a company',
    subtitle: 'Free to start. You can invite your mechanics afterwards.',
    submit: 'Create company',
  },
  createCompany: {
    title: 'Create or join a company',
    subtitle: 'You are signed in as {{email}}, but you are not in a company.',
  },
  forgotPassword: {
    link: 'Forgot password?',
    title: 'Reset your password',
    subtitle: 'We will email you a link for choosing a new one.',
    submit: 'Send link',
    sentTitle: 'Check your email',
    sentText: 'If {{email}} has a login, a link is on its way. Look in the spam folder too.',
    done: 'Back to sign in',
  },
  settings: {
    title: 'Settings',
    company: 'Company',
    account: 'Account',
    teamSubtitle: 'Members and invites',
    version: 'Rigwright {{version}}',
    unsyncedEdits:
      'Service job changes not sent yet: {{editCount}}. They stay on this phone, and are sent when you sign in here again.',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Chats and vehicles are removed from this phone. They are all back when you sign in again.',
  },
  profile: {
    title: 'Profile',
    nameHint: 'Colleagues see it on your chats, and customers on your reports.',
    language: 'Language',
  },
  company: {
    title: 'Company details',
    nameHint: 'Shown on invites and service reports.',
    timeZone: 'Time zone',
    timeZoneHint: 'Decides on which day a service falls due.',
    deviceTimeZone: "This phone's time zone",
    language: 'Language of reminders and invites',
  },
  changePassword: {
    title: 'Change password',
    hint: 'Your other phones and tablets will ask you to sign in again.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    done: 'Password changed',
  },
  deleteAccount: {
    title: 'Delete account',
    user: { title: 'Your login and profile are deleted', text: 'You can no longer sign in as {{email}}.' },
    work: {
      title: 'Your work stays with the company',
      text: 'Chats and service jobs will show “Former member”.',
    },
    company: {
      title: '{{companyName}} is deleted',
      text: 'All chats, vehicles, service history, reports, manuals and photos go with it.',
    },
    team: { title: 'Everyone loses access', text: 'Your mechanics are signed out at once.' },
    subscription: {
      title: 'Cancel Pro yourself',
      text: 'A subscription from the app store is not stopped here.',
    },
    transferHint: 'To keep the company, make a colleague the owner first.',
    transferAction: 'Go to Team',
    passwordLabel: 'Confirm with your password',
    submit: 'Delete my account',
    submitWithCompany: 'Delete company and account',
    confirmTitle: 'Delete for good?',
    confirmMessage: 'Your login and profile are deleted. This cannot be undone.',
    confirmMessageWithCompany:
      '{{companyName}}, all its data and your login are deleted. This cannot be undone.',
  },
};

export const accountErrors: ErrorTable<AccountErrorCode> = {
  'wrong-credentials': { title: 'Wrong email or password.', nextStep: 'Try again, or reset your password.' },
  'wrong-password': { title: 'Wrong password.', nextStep: 'Try again, or sign out and reset it.' },
  'email-in-use': { title: 'This email already has a login.', nextStep: 'Sign in, or reset your password.' },
  'weak-password': {
    title: 'That password is too easy to guess.',
    nextStep: 'Use a longer one with letters and numbers.',
  },
  'too-many-attempts': {
    title: 'Too many attempts.',
    nextStep: 'Wait a few minutes, or reset your password.',
  },
  'user-disabled': { title: 'This login is blocked.', nextStep: 'Use another login, or contact support.' },
  'recent-sign-in-required': {
    title: 'We need to be sure it is you.',
    nextStep: 'Enter your password again.',
  },
  'already-in-company': {
    title: 'You are already in a company.',
    nextStep: 'A login belongs to one company. Ask its owner to remove you, or use another email.',
  },
  'ownership-transfer-required': {
    title: 'You own this company.',
    nextStep: 'Make a colleague the owner first, or delete the company too.',
  },
};
