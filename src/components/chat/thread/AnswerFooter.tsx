import { type Answer } from '@rigwright/domain';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrors } from '../../../context/ErrorContext';
import { useToast } from '../../../context/ToastContext';
import { spacing } from '../../../theme';
import { AppText, Button } from '../../common';
import { formatAnswerText } from './formatAnswerText';

/** The answer's source and the Copy button. */
export function AnswerFooter({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { showError } = useErrors();

  function copyAnswer(): void {
    setStringAsync(formatAnswerText(answer, t)).then(() => showToast(t('chat.answer.copied')), showError);
  }

  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" style={styles.source}>
        {t(answer.source === 'catalog' ? 'chat.answer.catalogSource' : 'chat.answer.modelSource')}
      </AppText>
      <Button variant="text" icon="copy-outline" label={t('chat.answer.copy')} onPress={copyAnswer} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.sm,
    marginBottom: -spacing.md,
  },
  source: { flex: 1 },
});
