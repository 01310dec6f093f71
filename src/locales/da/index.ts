import { account, accountErrors } from './account';
import { billing, billingErrors } from './billing';
import { chat, chatErrors } from './chat';
import { common, commonErrors, validation } from './common';
import { fleet, fleetErrors } from './fleet';
import { media, mediaErrors } from './media';
import { serviceJob, serviceJobErrors } from './serviceJob';
import { team, teamErrors } from './team';
import { ui } from './ui';

export const danish = {
  account,
  billing,
  chat,
  common,
  fleet,
  media,
  serviceJob,
  team,
  ui,
  validation,
  errors: {
    ...accountErrors,
    ...billingErrors,
    ...chatErrors,
    ...commonErrors,
    ...fleetErrors,
    ...mediaErrors,
    ...serviceJobErrors,
    ...teamErrors,
  },
};
