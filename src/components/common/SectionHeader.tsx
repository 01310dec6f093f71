import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type LabeledAction } from './Button';

interface SectionHeaderProps {
  title: string;
  /** `label` is the small heading in capitals. */
  variant?: 'title' | 'label';
  action?: LabeledAction;
}

export function SectionHeader({ title, variant = 'title', action }: SectionHeaderProps): ReactElement {
  const isLabel = variant === 'label';

  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={isLabel ? 'label' : 'section'}
        color={isLabel ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  title: { flex: 1 },
  // The negative margins align the label with the content's edge and keep the header at its title's height.
  action: { maxWidth: '55%', marginRight: -spacing.md, marginVertical: -spacing.md },
});
