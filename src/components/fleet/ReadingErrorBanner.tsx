import { hasErrorCode } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrors } from '../../context/ErrorContext';
import { Banner } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

interface ReadingErrorBannerProps {
  error: unknown;
  /** Offered for `reading-implausible`. It repeats the request with `isJumpConfirmed`. */
  onConfirmJump: () => void;
  /** Offered for `reading-too-low`. */
  onCorrect?: () => void;
}

/** Shows the error of a request that carries a reading, with the action that resolves it. */
export function ReadingErrorBanner({
  error,
  onConfirmJump,
  onCorrect,
}: ReadingErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const { describeError } = useErrors();

  if (hasErrorCode(error, 'reading-implausible')) {
    const { title, nextStep } = describeError(error);
    const action = { label: t('fleet.reading.confirmJump'), onPress: onConfirmJump };
    return <Banner tone="warning" title={title} text={nextStep} action={action} />;
  }
  const canCorrect = onCorrect !== undefined && hasErrorCode(error, 'reading-too-low');
  return (
    <ErrorBanner
      error={error}
      action={canCorrect ? { label: t('fleet.reading.correct'), onPress: onCorrect } : undefined}
    />
  );
}
