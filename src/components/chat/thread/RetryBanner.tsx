import { AppError, retryAnswerContract, type Answer } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../../hooks/common/useCallable';
import { Banner } from '../../common';
import { ErrorBanner } from '../../shell/ErrorBanner';

/** Says why an answer is unfinished and offers Retry. It unmounts when the next attempt starts. */
export function RetryBanner({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation();
  const retry = useCallable(retryAnswerContract);
  const action = {
    label: t('chat.answer.retry'),
    isLoading: retry.isPending,
    onPress: () => retry.mutate({ answerId: answer.id, attempt: answer.attempt }),
  };

  if (retry.error) return <ErrorBanner error={retry.error} action={action} />;
  if (answer.state === 'stopped') {
    return <Banner tone="neutral" icon="stop-circle" text={t('chat.answer.stopped')} action={action} />;
  }
  const error = new AppError(answer.errorCode ?? 'answer-interrupted', `answer ${answer.id} failed`);
  return <ErrorBanner error={error} action={action} />;
}
