import { boolean, object, string } from 'yup';

import { type CallableContract } from '../common/callable';
import { idSchema, languageSchema } from '../common/validation';
import { type Company } from './company';
import { companyNameSchema, displayNameSchema } from './schemas';
import { isTimeZone } from './timeZones';

export interface CreateCompanyRequest extends Pick<Company, 'timeZone' | 'language'> {
  companyId: string;
  companyName: string;
  displayName: string;
}

export const createCompanyContract: CallableContract<CreateCompanyRequest> = {
  name: 'createCompany',
  requestSchema: object({
    companyId: idSchema.uuid(),
    companyName: companyNameSchema,
    displayName: displayNameSchema,
    language: languageSchema,
    // The device supplies this value, so an unknown zone must not block the sign-up.
    timeZone: string()
      .required()
      .transform((timeZone: string) => (isTimeZone(timeZone) ? timeZone : 'UTC')),
  }),
};

export type CompanySettings = Pick<Company, 'name' | 'timeZone' | 'language'>;

export const updateCompanyContract: CallableContract<CompanySettings> = {
  name: 'updateCompany',
  requestSchema: object({
    name: companyNameSchema,
    timeZone: string().required().test(isTimeZone),
    language: languageSchema,
  }),
};

/** An owner must set `deletesCompany`. It has no effect for any other user. */
export const deleteAccountContract: CallableContract<{ deletesCompany: boolean }> = {
  name: 'deleteAccount',
  timeoutSeconds: 120,
  requestSchema: object({ deletesCompany: boolean().required() }),
};
