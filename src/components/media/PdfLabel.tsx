import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { AppText, IconAvatar } from '../common';

interface PdfLabelProps {
  name: string;
  /** A line below the name. */
  detail: string;
  /** Colours the icon and `detail`, for a problem. */
  tone?: Tone;
  children?: ReactNode;
}

const ICON_SIZE = 40;

/** A PDF's icon, name and one line about it, for a row. */
export function PdfLabel({ name, detail, tone, children }: PdfLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconAvatar icon="document-text" tone={tone} size={ICON_SIZE} />
      <View style={styles.texts}>
        <AppText variant="secondaryStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="caption" color={tone ?? 'textSecondary'}>
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
