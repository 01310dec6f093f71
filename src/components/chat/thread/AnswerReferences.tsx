import { useNavigation } from '@react-navigation/native';
import { formatDate, formatFaultCode, type Answer, type Recurrence } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../../hooks/common/useLanguage';
import { spacing } from '../../../theme';
import { Badge, Banner } from '../../common';

function RecurrenceBanner({ recurrence }: { recurrence: Recurrence }): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(recurrence.lastSeenAt, useLanguage());
  const summary = recurrence.lastFixSummary;
  return (
    <Banner
      tone="warning"
      icon="repeat"
      title={t('chat.answer.recurrence', {
        code: formatFaultCode(recurrence.faultCode),
        count: recurrence.earlierChatCount,
      })}
      text={
        summary === null ? t('chat.answer.noLastFix', { date }) : t('chat.answer.lastFix', { date, summary })
      }
    />
  );
}

interface AnswerReferencesProps {
  answer: Answer;
  onShowEarlierFixes: () => void;
}

/** What the answer drew on: the vehicle's history, the company's fixes and PDF pages. */
export function AnswerReferences({ answer, onShowEarlierFixes }: AnswerReferencesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recurrence, earlierFixes, citations } = answer;

  return (
    <>
      {recurrence && <RecurrenceBanner recurrence={recurrence} />}
      {earlierFixes.length + citations.length > 0 && (
        <View style={styles.badges}>
          {earlierFixes.length > 0 && (
            <Badge
              tone="primary"
              icon="checkmark-done"
              label={t('chat.answer.fixedBefore', { count: earlierFixes.length })}
              onPress={onShowEarlierFixes}
            />
          )}
          {citations.map(({ attachment, pageNumber }) => (
            <Badge
              key={`${attachment.id}/${pageNumber}`}
              tone="primary"
              icon={attachment.kind === 'manual' ? 'book' : 'document-text'}
              label={t(attachment.kind === 'manual' ? 'chat.answer.manualPage' : 'chat.answer.pdfPage', {
                pageNumber,
              })}
              accessibilityLabel={t('chat.answer.openPage', { name: attachment.name, pageNumber })}
              onPress={() => navigation.navigate('Pdf', { attachment, pageNumber })}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.sm },
});
