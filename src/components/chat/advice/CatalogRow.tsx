import { type Severity } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../theme';
import { AppText, Badge, Icon, SeverityChip, Touchable } from '../../common';

interface CatalogRowProps {
  label: string;
  text: string;
  /** `null` shows no chip. */
  severity: Severity | null;
  onPress: () => void;
}

export function CatalogRow({ label, text, severity, onPress }: CatalogRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <View style={styles.badges}>
          <Badge variant="code" label={label} />
          {severity && <SeverityChip severity={severity} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  content: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
