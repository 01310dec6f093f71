import { type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { type ChoiceProps } from './choice';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ChipGroupProps<Value extends string> = ChoiceProps<Value> & FieldProps;

/** A single choice among a few options that wrap over several lines. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.chip, isSelected && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <AppText variant="secondaryStrong" color={color} style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
