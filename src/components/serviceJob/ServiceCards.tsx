import { useNavigation } from '@react-navigation/native';
import {
  formatDate,
  getVehicleLabel,
  getVehicleName,
  type PlanWithStatus,
  type Vehicle,
} from '@rigwright/domain';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/common/useLanguage';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useSaveStatus } from '../../hooks/serviceJob/useEditStatus';
import { type OpenJobSummary } from '../../hooks/serviceJob/useOpenJobs';
import { type JobStart } from '../../hooks/serviceJob/useStartJob';
import { spacing } from '../../theme';
import { AppText, Badge, Button, Card, IconAvatar, ProgressBar } from '../common';
import { PlanProgress } from '../fleet/PlanProgress';
import { ErrorBanner } from '../shell/ErrorBanner';
import { SaveStatusBadge } from './JobProgressHeader';

interface CardHeadingProps {
  vehicle: Vehicle | undefined;
  title: string;
  subtitle: string | null;
  children?: ReactNode;
}

function CardHeading({ vehicle, title, subtitle, children }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconAvatar icon={vehicle?.category ?? 'construct'} />
      <View style={styles.titles}>
        <AppText variant="cardTitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

interface OpenJobCardProps {
  job: OpenJobSummary;
  vehicle: Vehicle | undefined;
  memberName: string;
}

export function OpenJobCard({ job, vehicle, memberName }: OpenJobCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const saveStatus = useSaveStatus(job.id);
  const { checkedCount, itemCount, defectCount } = job;
  const progressText = t('serviceJob.progress', { checkedCount, itemCount });

  return (
    <Card onPress={() => navigation.navigate('ServiceJob', { jobId: job.id })} style={styles.card}>
      <CardHeading vehicle={vehicle} title={job.title} subtitle={vehicle ? getVehicleLabel(vehicle) : null} />
      <View style={styles.status}>
        <Badge
          tone={job.state === 'draft' ? 'neutral' : 'primary'}
          label={t(`serviceJob.state.${job.state}`)}
        />
        {defectCount > 0 && (
          <Badge tone="danger" icon="flag" label={t('serviceJob.list.defects', { count: defectCount })} />
        )}
        {saveStatus !== 'saved' && <SaveStatusBadge status={saveStatus} />}
      </View>
      <View style={styles.progress}>
        <View style={styles.progressTexts}>
          <AppText variant="secondary" color="textSecondary" style={styles.titles}>
            {t('fleet.byMember', { date: formatDate(job.createdAt, language), name: memberName })}
          </AppText>
          <AppText variant="secondaryStrong">{progressText}</AppText>
        </View>
        <ProgressBar progress={checkedCount / itemCount} accessibilityLabel={progressText} />
      </View>
    </Card>
  );
}

export function DuePlanCard({
  duePlan,
  jobStart,
}: {
  duePlan: PlanWithStatus;
  jobStart: JobStart;
}): ReactElement {
  const { t } = useTranslation();
  const canStart = useCanEditFleet();
  const { startJob, isStarting, error, lastPlanId } = jobStart;
  const { plan, vehicle } = duePlan;

  return (
    <Card style={styles.card}>
      <CardHeading
        vehicle={vehicle}
        title={getVehicleName(vehicle)}
        subtitle={vehicle.plate ?? vehicle.customerName}
      >
        <Button
          compact
          variant="tonal"
          label={t('serviceJob.list.start')}
          accessibilityLabel={t('serviceJob.list.startPlan', {
            planName: plan.name,
            vehicleName: getVehicleLabel(vehicle),
          })}
          isLoading={isStarting(plan.id)}
          disabled={!canStart}
          onPress={() => startJob(vehicle.id, plan.id)}
        />
      </CardHeading>
      <PlanProgress {...duePlan} />
      {lastPlanId === plan.id && <ErrorBanner error={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  progress: { gap: spacing.xs + spacing.xxs },
  progressTexts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
});
