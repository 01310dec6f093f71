import { formatDate, type VehicleFinding } from '@rigwright/domain';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMemberName } from '../../hooks/account/useMembers';
import { useLanguage } from '../../hooks/common/useLanguage';
import { sizes, spacing, type Tone } from '../../theme';
import { AppText, ButtonRow, Card, IconAvatar, type IconName } from '../common';

interface FindingCardProps {
  finding: VehicleFinding;
  title: string;
  icon: IconName;
  tone: Tone;
  /** The buttons of an open finding. */
  actions: ReactNode[];
  children: ReactNode;
}

/** The layout that recalls and defects share. */
export function FindingCard({
  finding,
  title,
  icon,
  tone,
  actions,
  children,
}: FindingCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getMemberName = useMemberName();
  const { state, createdAt, createdBy, closedAt, closedBy } = finding;
  const isOpen = state === 'open';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconAvatar
          icon={isOpen ? icon : 'checkmark'}
          tone={isOpen ? tone : 'neutral'}
          size={sizes.avatarSmall}
        />
        <View style={styles.text}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('fleet.byMember', { date: formatDate(createdAt, language), name: getMemberName(createdBy) })}
          </AppText>
        </View>
      </View>
      {children}
      {closedAt !== null && closedBy !== null && (
        <AppText variant="captionStrong" color="success">
          {t('fleet.finding.closedBy', {
            date: formatDate(closedAt, language),
            name: getMemberName(closedBy),
          })}
        </AppText>
      )}
      {isOpen && <ButtonRow>{actions}</ButtonRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
