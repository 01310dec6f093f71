import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { usePlanSummary } from '../../hooks/billing/usePlanSummary';
import { radii, spacing } from '../../theme';
import { AppText, Gradient } from '../common';

export function CurrentPlanCard(): ReactElement {
  const { t } = useTranslation();
  const { planState } = useSession();
  const planSummary = usePlanSummary();

  return (
    <Gradient style={styles.card}>
      <AppText variant="label" color="onGradient">
        {t('billing.currentPlan')}
      </AppText>
      <AppText variant="headline" color="onGradient" testID="current-plan">
        {planSummary}
      </AppText>
      <AppText color="onGradient">{t(`billing.description.${planState}`)}</AppText>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xl, borderRadius: radii.card, overflow: 'hidden' },
});
