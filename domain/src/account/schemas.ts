import { string } from 'yup';

import { createRequiredTextSchema } from '../common/validation';

export const MIN_PASSWORD_LENGTH = 8;

/** firestore.rules repeats this maximum length, because a client writes its own `displayName`. */
export const displayNameSchema = createRequiredTextSchema(60);

export const companyNameSchema = createRequiredTextSchema(80);

/** Has no minimum length, because Firebase's password reset page applies its own. */
export const currentPasswordSchema = string().required();

export const newPasswordSchema = string().required().min(MIN_PASSWORD_LENGTH).max(128);
