import { AppError, retryAnswerContract, type Answer } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCallable } from '../../../hooks/common/useCallable';
import { spacing } from '../../../theme';
import { Badge, Button } from '../../common';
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
    return (
      <View style={styles.stopped}>
        <Badge icon="stop-circle" label={t('chat.answer.stopped')} />
        <Button compact variant="tonal" icon="refresh" {...action} />
      </View>
    );
  }
  const error = new AppError(answer.errorCode ?? 'answer-interrupted', `answer ${answer.id} failed`);
  return <ErrorBanner error={error} action={action} />;
}

const styles = StyleSheet.create({
  stopped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
