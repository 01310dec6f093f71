import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { useContentPadding } from './useContentPadding';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `compact` puts the title beside the back button, `large` below it. */
  variant?: 'compact' | 'large';
  /** Controls at the end of the back button's row. */
  trailing?: ReactNode;
  /** Content beside a large title, such as a count. */
  titleAccessory?: ReactNode;
  wide?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'compact',
  trailing,
  titleAccessory,
  wide,
}: ScreenHeaderProps): ReactElement {
  const paddingHorizontal = useContentPadding(wide);
  const isLarge = variant === 'large';

  const titleView = (
    <View style={styles.titles}>
      <AppText role="heading" variant={isLarge ? 'title' : 'lead'} numberOfLines={isLarge ? undefined : 2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant={isLarge ? 'body' : 'caption'}
          color="textSecondary"
          numberOfLines={isLarge ? undefined : 2}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <View style={{ paddingHorizontal }}>
      <View style={styles.bar}>
        <BackButton />
        {!isLarge && titleView}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {isLarge && (
        <View style={styles.largeTitleRow}>
          {titleView}
          {titleAccessory}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.largeTouchTarget,
    // Aligns the arrow, not its touch target, with the content's edge.
    marginLeft: -spacing.lg,
    marginRight: -spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
    paddingLeft: spacing.sm,
  },
  largeTitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
