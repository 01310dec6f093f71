import { isValidationMessage } from '@rigwright/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates a form error. A string is taken as already translated. */
export function useValidationText(): (message: unknown) => string | undefined {
  const { t } = useTranslation();
  return useCallback(
    (message) => {
      if (typeof message === 'string') return message;
      if (!isValidationMessage(message)) return undefined;
      return t(message.key, { defaultValue: t('validation.invalid'), replace: message.values ?? {} });
    },
    [t],
  );
}
