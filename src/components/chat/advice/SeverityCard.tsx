import { type Severity } from '@rigwright/domain';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSeverityTone, sizes, spacing, useTheme } from '../../../theme';
import { AppText, Card, SeverityChip } from '../../common';

interface SeverityCardProps {
  /** `null` reads "Not assessed". */
  severity: Severity | null;
  /** Replaces the severity in the band while it is not known yet. */
  progressText?: string;
  children: ReactNode;
  testID?: string;
}

/** A card whose top band has the severity's colour, chip and advice. */
export function SeverityCard({ severity, progressText, children, testID }: SeverityCardProps): ReactElement {
  const { t } = useTranslation();
  const tone = progressText ? 'primary' : getSeverityTone(severity);
  const backgroundColor = useTheme().tones[tone].container;

  return (
    <Card padded={false} testID={testID}>
      <View style={[styles.band, { backgroundColor }]}>
        {!progressText && <SeverityChip severity={severity} variant="solid" testID="severity-chip" />}
        <AppText variant="secondaryStrong" color={tone} style={styles.advice}>
          {progressText ?? t(`ui.severity.${severity ?? 'notAssessed'}.advice`)}
        </AppText>
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  advice: { flexShrink: 1 },
  body: { gap: spacing.md, padding: spacing.card },
});
