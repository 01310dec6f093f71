import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button, type LabeledAction } from './Button';
import { Icon, type IconName } from './Icon';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  text: string;
  title?: string;
  /** A `danger` banner is announced by the screen reader. */
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

export function Banner({
  text,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { colors, tones } = useTheme();
  const isError = tone === 'danger';
  useAnnouncement(isError ? [title, text].filter(Boolean).join(' ') : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].container }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <View accessible role={isError ? 'alert' : undefined}>
          {title ? (
            <AppText variant="secondaryStrong" color={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary" color={tone}>
            {text}
          </AppText>
        </View>
        {action && (
          <Button
            compact
            variant="secondary"
            style={[styles.action, { backgroundColor: colors.surface }]}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  content: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start', paddingHorizontal: spacing.lg },
});
