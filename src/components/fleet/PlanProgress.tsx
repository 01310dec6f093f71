import { type PlanWithStatus } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDueText } from '../../hooks/fleet/useDueText';
import { spacing } from '../../theme';
import { AppText, ProgressBar } from '../common';
import { DUE_STATE_TONES } from './tones';

interface PlanProgressProps extends PlanWithStatus {
  /** Replaces the plan's name. */
  label?: string;
}

/** A plan's name, what remains until it is due, and a bar for the used part of its interval. */
export function PlanProgress({ plan, vehicle, status, label = plan.name }: PlanProgressProps): ReactElement {
  const remainingText = useDueText().describeRemaining(status, vehicle.readingUnit);
  const tone = DUE_STATE_TONES[status.state];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="secondaryStrong"
          color={status.state === 'scheduled' ? 'text' : tone}
          align="right"
          style={styles.remaining}
        >
          {remainingText}
        </AppText>
      </View>
      <ProgressBar progress={status.progress} tone={tone} accessibilityLabel={plan.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs + spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
  remaining: { maxWidth: '60%' },
});
