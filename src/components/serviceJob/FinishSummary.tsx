import { getNextSchedule, type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDueText } from '../../hooks/fleet/useDueText';
import { useServicePlans } from '../../hooks/fleet/useServicePlans';
import { useToday } from '../../hooks/fleet/useToday';
import { useRefusedEdits } from '../../hooks/serviceJob/useEditStatus';
import { useJobProgress, type JobOutline } from '../../hooks/serviceJob/useJob';
import { createThemedStyles, radii, spacing, type ContentColor } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

interface FinishSummaryProps {
  job: JobOutline;
  vehicle: Vehicle;
  reading: number | null;
}

function SummaryLine({
  icon,
  color,
  text,
}: {
  icon: IconName;
  color: ContentColor;
  text: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Lists what finishing the job will do. */
export function FinishSummary({ job, vehicle, reading }: FinishSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { describeDueValues } = useDueText();
  const plans = useServicePlans(vehicle.id).data;
  const { itemCount, checkedCount, defectCount } = useJobProgress(job.id);
  const refusedCount = useRefusedEdits(job.id).edits.length;
  const uncheckedCount = itemCount - checkedCount;

  function describeNextService(): string {
    const plan = plans?.find((candidate) => candidate.plan.id === job.planId)?.plan;
    if (plan === undefined) return t('serviceJob.finish.noPlan');
    if (plan.intervalReading !== null && reading === null) return t('serviceJob.finish.nextDueUnknown');
    const dueValues = describeDueValues(getNextSchedule(plan, today, reading), vehicle.readingUnit);
    return t('serviceJob.finish.nextDue', {
      dueValues: dueValues.charAt(0).toLowerCase() + dueValues.slice(1),
    });
  }

  return (
    <View style={styles.summary}>
      {plans !== undefined && <SummaryLine icon="calendar" color="primary" text={describeNextService()} />}
      {defectCount > 0 ? (
        <SummaryLine
          icon="flag"
          color="danger"
          text={t('serviceJob.finish.defects', { count: defectCount })}
        />
      ) : (
        <SummaryLine icon="flag-outline" color="textSecondary" text={t('serviceJob.finish.noDefects')} />
      )}
      {uncheckedCount > 0 ? (
        <SummaryLine
          icon="ellipse-outline"
          color="textSecondary"
          text={t('serviceJob.finish.unchecked', { count: uncheckedCount })}
        />
      ) : (
        <SummaryLine icon="checkmark-circle" color="success" text={t('serviceJob.finish.allChecked')} />
      )}
      {refusedCount > 0 && (
        <SummaryLine
          icon="alert-circle"
          color="danger"
          text={t('serviceJob.finish.refused', { count: refusedCount })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    gap: spacing.sm,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
}));
