import { useNavigation } from '@react-navigation/native';
import { getVehicleName, type Chat } from '@rigwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useMemberName } from '../../hooks/account/useMembers';
import { useCurrentMinute } from '../../hooks/common/useCurrentMinute';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useVehicle } from '../../hooks/fleet/useVehicles';
import { getSeverityTone, sizes, spacing } from '../../theme';
import { AppText, Badge, Card, IconAvatar, SeverityChip, Touchable } from '../common';
import { FaultCodeBadge } from './FaultCodeBadge';
import { formatAge } from './formatAge';

interface ChatCardProps {
  chat: Chat;
  /** The line that a search matched. */
  matchingLine?: string | null;
}

export const ChatCard = memo(function ChatCard({ chat, matchingLine }: ChatCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = formatAge(chat.updatedAt, useCurrentMinute(), useLanguage(), t);
  const authorName = useMemberName()(chat.createdBy);
  const vehicle = useVehicle(chat.vehicleId).data;
  const [firstCode] = chat.faultCodes;
  const openChat = (): void => navigation.navigate('Chat', { chatId: chat.id, title: chat.title });

  return (
    <Card padded={false}>
      <Touchable onPress={openChat} style={styles.summary}>
        <IconAvatar icon={vehicle?.category ?? 'engine'} tone={getSeverityTone(chat.severity)} />
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
              {chat.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {age}
            </AppText>
          </View>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {[vehicle ? getVehicleName(vehicle) : chat.make, authorName].filter(Boolean).join(' · ')}
          </AppText>
          {matchingLine ? (
            <AppText variant="secondary" numberOfLines={3}>
              {matchingLine}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {/* Outside the button, because a screen reader cannot reach a control inside another. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openChat} style={styles.badges}>
        <SeverityChip severity={chat.severity} />
        {chat.isFixed && <Badge tone="primary" icon="checkmark-done" label={t('chat.list.fixed')} />}
        {firstCode && <FaultCodeBadge code={firstCode} />}
      </Pressable>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.card, paddingBottom: 0 },
  content: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.card,
    paddingTop: spacing.sm,
    paddingLeft: spacing.card + sizes.avatar + spacing.md,
  },
});
