import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** The gap between two cards, for a list's `ItemSeparatorComponent`. */
export function ListSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: spacing.cardGap } });
