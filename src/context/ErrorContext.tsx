import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ErrorText } from '../locales/errorTable';
import { convertToAppError } from '../services/common/appError';
import { useDependencies } from './DependenciesContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

interface Errors {
  /** Returns what happened and what to do next. */
  describeError: (error: unknown) => ErrorText;
  /** Returns both parts of `describeError` as one text. */
  formatError: (error: unknown) => string;
  /** Shows `formatError` in a toast. */
  showError: (error: unknown) => void;
}

const ErrorContext = createContext<Errors | null>(null);

export function ErrorProvider({ children }: PropsWithChildren): ReactElement {
  const { t, i18n } = useTranslation();
  const { crashReporter } = useDependencies();
  const { showToast } = useToast();

  const errors = useMemo<Errors>(() => {
    function describeError(error: unknown): ErrorText {
      const { errorCode, values } = convertToAppError(error);
      // A newer server can send a code that this release does not know.
      const knownCode = i18n.exists(`errors.${errorCode}.title`) ? errorCode : 'unexpected-error';
      return {
        title: t(`errors.${knownCode}.title`, { replace: values }),
        nextStep: t(`errors.${knownCode}.nextStep`, { replace: values }),
      };
    }

    function formatError(error: unknown): string {
      const { title, nextStep } = describeError(error);
      return `${title} ${nextStep}`;
    }

    function showError(error: unknown): void {
      if (convertToAppError(error).errorCode === 'unexpected-error') crashReporter.reportError(error);
      showToast(formatError(error), 'danger');
    }

    return { describeError, formatError, showError };
  }, [crashReporter, i18n, showToast, t]);

  return <ErrorContext value={errors}>{children}</ErrorContext>;
}

export function useErrors(): Errors {
  return useRequiredContext(ErrorContext, 'ErrorProvider');
}
