import { type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { type ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  accessibilityLabel: string;
  /** `tab` for segments that switch the content below, `radio` for a setting. */
  segmentRole?: 'tab' | 'radio';
}

/** Two to four short options in one row. The segments wrap when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  accessibilityLabel,
  segmentRole = 'tab',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={segmentRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="secondaryStrong" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, tones, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: isDark ? colors.surfaceMuted : tones.neutral.container,
  },
  touchTarget: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button - spacing.xs,
  },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: shadows.card },
}));
