import { useNavigation } from '@react-navigation/native';
import { formatDate, type PlanWithStatus } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/common/useLanguage';
import { useDueText } from '../../hooks/fleet/useDueText';
import { sizes, spacing } from '../../theme';
import { AppText, Badge, Card, Icon } from '../common';
import { PlanProgress } from './PlanProgress';
import { DUE_STATE_TONES } from './tones';

export function PlanCard({ plan, vehicle, status }: PlanWithStatus): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dueText = useDueText().describeDueValues(plan, vehicle.readingUnit);

  return (
    <Card
      onPress={() => navigation.navigate('ServicePlanForm', { vehicleId: vehicle.id, planId: plan.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="cardTitle" style={styles.text}>
          {plan.name}
        </AppText>
        {status.state === 'scheduled' ? (
          <Icon name="chevron-forward" color="textSecondary" />
        ) : (
          <Badge
            tone={DUE_STATE_TONES[status.state]}
            icon={status.state === 'overdue' ? 'alert-circle' : 'time'}
            label={t(`fleet.due.state.${status.state}`)}
          />
        )}
      </View>
      <PlanProgress plan={plan} vehicle={vehicle} status={status} label={dueText} />
      {plan.lastRemindedAt !== null && (
        <View style={styles.row}>
          <Icon name="mail-outline" size={sizes.iconSmall} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {t('fleet.plan.reminded', { date: formatDate(plan.lastRemindedAt, language) })}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
