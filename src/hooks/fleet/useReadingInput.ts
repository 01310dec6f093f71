import { parseReading, type ReadingUnit } from '@rigwright/domain';
import { useState } from 'react';

import { getNumberMessage, getParsedNumber } from '../../forms/common/formValidation';
import { useLanguage } from '../common/useLanguage';
import { useValidationText } from '../common/useValidationText';

export interface ReadingInput {
  text: string;
  setText: (text: string) => void;
  /** `null` while `text` is not a reading. */
  reading: number | null;
  /** Why `text` is not a reading, once `submit` has been called. */
  error: string | undefined;
  /** Returns `reading` and starts showing `error`. */
  submit: () => number | null;
  reset: () => void;
}

/** The state of a `ReadingField` outside a Formik form. It follows `initialText` until the user types. */
export function useReadingInput(unit: ReadingUnit | null, initialText = ''): ReadingInput {
  const language = useLanguage();
  const getValidationText = useValidationText();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const text = typedText ?? initialText;
  const result = parseReading(text, language, unit ?? undefined);
  const reading = getParsedNumber(result);

  return {
    text,
    setText: setTypedText,
    reading,
    error: isSubmitted ? getValidationText(getNumberMessage(result)) : undefined,
    submit() {
      setIsSubmitted(true);
      return reading;
    },
    reset() {
      setTypedText(null);
      setIsSubmitted(false);
    },
  };
}
