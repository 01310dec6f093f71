import { type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  /** Also the control's accessibility label. */
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` and is announced. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const message = error || hint;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textSecondary'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs + spacing.xxs } });
