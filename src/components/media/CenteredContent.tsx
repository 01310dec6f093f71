import { type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** Centres a state view in the space of a viewer, and scrolls it in landscape or with large text. */
export function CenteredContent({ children }: PropsWithChildren): ReactElement {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.screen },
});
