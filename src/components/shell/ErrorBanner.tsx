import { type ReactElement } from 'react';

import { useErrors } from '../../context/ErrorContext';
import { Banner, type LabeledAction } from '../common';

/** Renders nothing while `error` is `null` or `undefined`. */
export function ErrorBanner({
  error,
  action,
}: {
  error: unknown;
  action?: LabeledAction;
}): ReactElement | null {
  const { describeError } = useErrors();
  if (error === null || error === undefined) return null;
  const { title, nextStep } = describeError(error);
  return <Banner tone="danger" title={title} text={nextStep} action={action} />;
}
