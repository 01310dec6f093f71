import { boolean, setLocale, string, type StringSchema } from 'yup';

import { LANGUAGES } from './language';

/** A Yup error message. `key` is a locale key and `values` are its interpolation values. */
export type ValidationMessage = {
  key: string;
  values?: Record<string, string | number>;
};

export function isValidationMessage(value: unknown): value is ValidationMessage {
  return typeof value === 'object' && value !== null && 'key' in value;
}

const REQUIRED_MESSAGE: ValidationMessage = { key: 'validation.required' };
const INVALID_MESSAGE: ValidationMessage = { key: 'validation.invalid' };

// Yup reads these defaults when a schema is built, so the package index imports this module first.
setLocale({
  mixed: {
    default: INVALID_MESSAGE,
    notType: () => INVALID_MESSAGE,
    required: REQUIRED_MESSAGE,
    defined: REQUIRED_MESSAGE,
    notNull: REQUIRED_MESSAGE,
    oneOf: REQUIRED_MESSAGE,
  },
  string: {
    email: { key: 'validation.email' },
    matches: INVALID_MESSAGE,
    min: ({ min }) => ({ key: 'validation.tooShort', values: { min } }),
    max: ({ max }) => ({ key: 'validation.tooLong', values: { max } }),
  },
  number: {
    integer: { key: 'validation.integer' },
    min: ({ min }) => ({ key: 'validation.tooSmall', values: { min } }),
    max: ({ max }) => ({ key: 'validation.tooLarge', values: { max } }),
  },
  array: { max: ({ max }) => ({ key: 'validation.tooMany', values: { max } }) },
});

/** A document id. The pattern excludes `/` and the `__name__` ids that Firestore reserves. */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/);

export const optionalIdSchema = idSchema.nullable().default(null);

/** A missing value is `false`. */
export const flagSchema = boolean().default(false);

export const languageSchema = string().required().oneOf(LANGUAGES);

export const emailSchema = string()
  .trim()
  .lowercase()
  .required()
  .max(254)
  .email()
  .matches(/@.+\../, { message: { key: 'validation.email' }, excludeEmptyString: true });

export function createRequiredTextSchema(maxLength: number): StringSchema<string> {
  return string().trim().required().max(maxLength);
}

/** Returns a schema that casts blank and missing text to `null`. */
export function createOptionalTextSchema(maxLength: number): StringSchema<string | null, object, null, 'd'> {
  return string()
    .trim()
    .max(maxLength)
    .transform((text: string | null) => (text === '' ? null : text))
    .nullable()
    .defined()
    .default(null);
}
