import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ContentColor, opacities, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ContentColor;
  /** Truncates `title` after this many lines. */
  titleLineCount?: number;
  leading?: ReactNode;
  /** Static content after the text, such as a badge. */
  trailing?: ReactNode;
  /** A control at the end of the row, pressed and focused separately from it. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to `true` for a pressable row without `trailing` or `action`. */
  hasChevron?: boolean;
  /** Makes a pressable row a radio button with a tick. */
  isSelected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  titleLineCount,
  leading,
  trailing,
  action,
  onPress,
  isSelected,
  hasChevron = onPress !== undefined && isSelected === undefined && !trailing && !action,
  disabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ? <View style={disabled && styles.dimmed}>{leading}</View> : null}
      <View style={styles.text}>
        <AppText
          variant="cardTitle"
          color={disabled ? 'textSecondary' : titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {isSelected && <Icon name="checkmark-circle" size={sizes.iconLarge} color="primary" />}
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          aria-label={accessibilityLabel}
          disabled={disabled}
          isDimmed={false}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeTouchTarget,
    paddingVertical: spacing.md,
  },
  dimmed: { opacity: opacities.disabled },
  text: { flex: 1 },
  trailing: { maxWidth: '45%' },
  action: { maxWidth: '50%', marginLeft: spacing.xs, marginRight: -spacing.sm },
});
