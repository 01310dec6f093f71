import { type BillingErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const billing = {
  title: 'Plan',
  currentPlan: 'Your plan',
  planName: { free: 'Free', pro: 'Pro', expired: 'Pro expired' },
  summary: { pro: 'Pro until {{date}}', expired: 'Pro expired {{date}}' },
  description: {
    free: 'Diagnoses for the whole team. Pro adds your fleet and its service history.',
    pro: 'Fleet, reminders and service jobs are on for the whole team.',
    expired: 'Your vehicles and reports are kept, read-only, until Pro is on again.',
  },
  compare: 'What you get',
  features: {
    diagnosis: 'Diagnoses, photos and PDFs',
    team: 'A login for each mechanic',
    messages: 'Messages a day',
    storage: 'Room for files',
    vehicles: 'Vehicles with service history',
    vehicleAnswers: 'Answers that know the vehicle',
    reminders: 'Service reminders by email',
    jobs: 'Checklists and PDF reports',
  },
  gigabytes: '{{size}} GB',
  included: 'included',
  notIncluded: 'not included',
  featureSummary: '{{label}}. Free: {{free}}. Pro: {{pro}}.',
  footnote: 'One plan covers the whole company. If Pro ends, nothing is deleted.',
  subscribe: 'Subscribe for {{price}} a month',
  restore: 'Restore purchase',
  manage: 'Manage subscription',
  ownerOnly: 'Only the owner can change the plan.',
  unconfirmed: 'You have paid, but Pro is not on yet. Tap Restore purchase. You are not charged again.',
  unavailable: {
    title: 'Pro cannot be bought in the app yet.',
    text: 'Contact your Rigwright supplier to turn it on or extend it.',
  },
  result: {
    subscribed: 'Thank you. Pro is on for the whole team.',
    restored: 'Your purchase was restored.',
    cancelled: 'You cancelled the purchase. Nothing was charged.',
    nothingToRestore: 'There is nothing to restore. Check that this phone uses the store account that paid.',
  },
};

export const billingErrors: ErrorTable<BillingErrorCode> = {
  'store-not-configured': { title: billing.unavailable.title, nextStep: billing.unavailable.text },
  'purchase-failed': {
    title: 'The payment did not go through.',
    nextStep: 'Check the payment method in your store account and try again.',
  },
  'purchase-not-verified': {
    title: 'The store did not confirm the purchase.',
    nextStep: 'Tap Restore purchase in a moment.',
  },
  'purchase-expired': { title: 'That subscription has ended.', nextStep: 'Subscribe again to turn Pro on.' },
  'purchase-for-other-company': {
    title: 'That purchase belongs to another company.',
    nextStep: 'Subscribe for this company with another store account.',
  },
};
