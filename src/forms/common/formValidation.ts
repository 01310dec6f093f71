import {
  parseMeasurement,
  type Language,
  type NumberParseResult,
  type ValidationMessage,
} from '@rigwright/domain';
import { yupToFormErrors, type FormikErrors } from 'formik';
import { ValidationError, type AnySchema } from 'yup';

/** Returns the parsed number, or `null` for text that is blank or invalid. */
export function getParsedNumber(result: NumberParseResult): number | null {
  return 'value' in result ? result.value : null;
}

/** Returns the message for text that is not a number, or `undefined` if it is one. */
export function getNumberMessage(result: NumberParseResult): ValidationMessage | undefined {
  return 'error' in result ? { key: `fleet.numberErrors.${result.error}` } : undefined;
}

/**
 * Returns Formik's errors for a form whose number fields hold text. `numbers` has each field's parse result.
 * `schema` sees the parsed numbers, with `null` for a blank field; a parse error replaces its message.
 */
export function validateForm<Values>(
  schema: AnySchema,
  fields: object,
  numbers: Record<string, NumberParseResult> = {},
): FormikErrors<Values> {
  const entries = Object.entries(numbers);
  const parseErrors = Object.fromEntries(
    entries
      .filter(([, result]) => 'error' in result && result.error !== 'empty')
      .map(([name, result]) => [name, getNumberMessage(result)]),
  ) as FormikErrors<Values>;
  try {
    schema.validateSync({ ...fields, ...getParsedNumbers(numbers) }, { abortEarly: false });
    return parseErrors;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { ...yupToFormErrors<Values>(error), ...parseErrors };
  }
}

export function getParsedNumbers<Name extends string>(
  numbers: Record<Name, NumberParseResult>,
): Record<Name, number | null> {
  return Object.fromEntries(
    Object.entries<NumberParseResult>(numbers).map(([name, result]) => [name, getParsedNumber(result)]),
  ) as Record<Name, number | null>;
}

/** Parses a year or a number of days. A unit is refused, so that "6 months" is never 6 days. */
export function parseCount(text: string, language: Language): NumberParseResult {
  return /[a-zæøå]/i.test(text) ? { error: 'notANumber' } : parseMeasurement(text, language);
}
