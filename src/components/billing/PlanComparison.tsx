import { formatNumber, MAX_VEHICLE_COUNT, PLAN_LIMITS } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/common/useLanguage';
import { sizes, spacing } from '../../theme';
import { AppText, Icon, ListGroup } from '../common';

/** A limit as text, or whether the plan has the feature. */
type Allowance = string | boolean;

const PLANS = ['free', 'pro'] as const;
const COLUMN_WIDTH = 60;

function AllowanceCell({ allowance }: { allowance: Allowance }): ReactElement {
  return (
    <View style={styles.cell}>
      {typeof allowance === 'string' ? (
        <AppText variant="secondaryStrong" align="center">
          {allowance}
        </AppText>
      ) : (
        <Icon
          name={allowance ? 'checkmark-circle' : 'remove'}
          size={sizes.iconLarge}
          color={allowance ? 'success' : 'textSecondary'}
        />
      )}
    </View>
  );
}

export function PlanComparison(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const rows: { label: string; free: Allowance; pro: Allowance }[] = [
    { label: t('billing.features.diagnosis'), free: true, pro: true },
    { label: t('billing.features.team'), free: true, pro: true },
    {
      label: t('billing.features.messages'),
      free: formatNumber(PLAN_LIMITS.free.messagesPerDay, language),
      pro: formatNumber(PLAN_LIMITS.pro.messagesPerDay, language),
    },
    {
      label: t('billing.features.storage'),
      free: t('billing.gigabytes', { size: PLAN_LIMITS.free.storageGigabytes }),
      pro: t('billing.gigabytes', { size: PLAN_LIMITS.pro.storageGigabytes }),
    },
    { label: t('billing.features.vehicles'), free: false, pro: String(MAX_VEHICLE_COUNT) },
    { label: t('billing.features.vehicleAnswers'), free: false, pro: true },
    { label: t('billing.features.reminders'), free: false, pro: true },
    { label: t('billing.features.jobs'), free: false, pro: true },
  ];

  function describeAllowance(allowance: Allowance): string {
    return typeof allowance === 'string'
      ? allowance
      : t(allowance ? 'billing.included' : 'billing.notIncluded');
  }

  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {t('billing.compare')}
        </AppText>
        {PLANS.map((plan) => (
          <AppText
            key={plan}
            variant="button"
            color={plan === 'pro' ? 'primary' : 'text'}
            align="center"
            style={styles.cell}
          >
            {t(`billing.planName.${plan}`)}
          </AppText>
        ))}
      </View>
      {rows.map(({ label, free, pro }) => (
        <View
          key={label}
          accessible
          aria-label={t('billing.featureSummary', {
            label,
            free: describeAllowance(free),
            pro: describeAllowance(pro),
          })}
          style={styles.row}
        >
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
          <AllowanceCell allowance={free} />
          <AllowanceCell allowance={pro} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',

    paddingVertical: spacing.sm,
  },
  label: { flex: 1, paddingRight: spacing.xs },
  cell: { alignItems: 'center', minWidth: COLUMN_WIDTH },
});
