import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type LabeledAction } from './Button';
import { type IconName } from './Icon';
import { IconAvatar } from './IconAvatar';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: LabeledAction;
  tone?: Tone;
  /** Uses a smaller icon and button, for one section of a screen. */
  compact?: boolean;
  /** Further actions below `action`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, compact && styles.compact]}>
      <IconAvatar icon={icon} tone={tone} size={compact ? sizes.avatarLarge : sizes.illustration} />
      <View style={styles.text}>
        <AppText role="heading" variant={compact ? 'cardTitle' : 'section'} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant={compact ? 'secondary' : 'body'} color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Button variant={compact ? 'tonal' : 'primary'} compact={compact} style={styles.action} {...action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxxl,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.lg },
  text: { gap: spacing.sm, width: '100%', maxWidth: sizes.messageWidth },
  action: { paddingHorizontal: spacing.xxl },
});
