import { useNavigation } from '@react-navigation/native';
import { formatDate, type EarlierFix } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberName } from '../../../hooks/account/useMembers';
import { useLanguage } from '../../../hooks/common/useLanguage';
import { ActionSheet } from '../../common';

interface EarlierFixesSheetProps {
  fixes: EarlierFix[] | null;
  onClose: () => void;
}

export function EarlierFixesSheet({ fixes, onClose }: EarlierFixesSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const getMemberName = useMemberName();

  const actions = (fixes ?? []).map(({ summary, chatId, chatTitle, memberId, createdAt }) => ({
    icon: 'checkmark-done' as const,
    label: summary,
    description: [chatTitle, getMemberName(memberId), formatDate(createdAt, language)].join(' · '),
    onPress: () => navigation.navigate('Chat', { chatId }),
  }));
  return (
    <ActionSheet
      visible={fixes !== null}
      title={t('chat.answer.earlierFixes')}
      actions={actions}
      onClose={onClose}
    />
  );
}
