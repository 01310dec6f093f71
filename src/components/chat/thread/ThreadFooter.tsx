import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type PendingQuestion } from '../../../hooks/chat/useMessageSender';
import { spacing } from '../../../theme';
import { AppText } from '../../common';
import { PendingTurn } from './PendingTurn';

interface ThreadFooterProps {
  hasMessages: boolean;
  isStreaming: boolean;
  pendingQuestion: PendingQuestion | null;
}

export const ThreadFooter = memo(function ThreadFooter({
  hasMessages,
  isStreaming,
  pendingQuestion,
}: ThreadFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.footer, hasMessages && styles.belowMessages]}>
      {pendingQuestion && <PendingTurn text={pendingQuestion.text} />}
      {isStreaming && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('chat.answer.canLeave')}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: spacing.cardGap, paddingBottom: spacing.lg },
  belowMessages: { paddingTop: spacing.cardGap },
});
