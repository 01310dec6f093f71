import {
  formatMeasurementInput,
  type JobItem,
  MAX_JOB_NOTE_LENGTH,
  parseMeasurement,
  removeSplitSurrogate,
} from '@rigwright/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNumberMessage, getParsedNumber } from '../../forms/common/formValidation';
import { useLanguage } from '../common/useLanguage';
import { useValidationText } from '../common/useValidationText';

interface ItemInput {
  inputProps: {
    value: string;
    onChangeText: (text: string) => void;
    onFocus: () => void;
    onBlur: () => void;
  };
  error: string | undefined;
}

/** The field shows its own text, and not `savedText`, while it has focus or an error. */
function useItemInput(
  savedText: string,
  saveText: (text: string) => void,
  getError: (text: string) => string | undefined,
): ItemInput {
  const [typedText, setTypedText] = useState<string | null>(null);
  const value = typedText ?? savedText;
  const error = typedText === null ? undefined : getError(typedText);

  return {
    error,
    inputProps: {
      value,
      onChangeText(text) {
        setTypedText(text);
        saveText(text);
      },
      onFocus: () => setTypedText(value),
      onBlur: () => setTypedText(error === undefined ? null : value),
    },
  };
}

/** Text that is not a measurement saves `null`, so that no report shows a prefix of what was typed. */
export function useMeasurementInput(
  { value, unit }: JobItem,
  saveValue: (value: number | null) => void,
): ItemInput {
  const language = useLanguage();
  const getValidationText = useValidationText();
  return useItemInput(
    value === null ? '' : formatMeasurementInput(value, language),
    (text) => saveValue(getParsedNumber(parseMeasurement(text, language, unit))),
    (text) =>
      text.trim() === ''
        ? undefined
        : getValidationText(getNumberMessage(parseMeasurement(text, language, unit))),
  );
}

/** Text past the limit stays in the field with an error; the part within the limit is saved. */
export function useNoteInput({ note }: JobItem, saveNote: (note: string) => void): ItemInput {
  const { t } = useTranslation();
  return useItemInput(
    note ?? '',
    (text) => saveNote(removeSplitSurrogate(text.slice(0, MAX_JOB_NOTE_LENGTH))),
    (text) =>
      text.length > MAX_JOB_NOTE_LENGTH
        ? t('serviceJob.item.noteLimit', { limit: MAX_JOB_NOTE_LENGTH })
        : undefined,
  );
}
