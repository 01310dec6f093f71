import { type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, ListGroup } from '../common';

export function VehicleDetailsCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const details = [
    { label: t('fleet.form.category'), value: t(`fleet.category.${vehicle.category}`) },
    { label: t('fleet.form.owner'), value: vehicle.customerName ?? t('fleet.form.ownerOption.own') },
    { label: t('fleet.vehicle.year'), value: vehicle.year },
    { label: t('fleet.vehicle.plate'), value: vehicle.plate },
    { label: t('fleet.vehicle.vin'), value: vehicle.vin },
  ].filter(({ value }) => value !== null);

  return (
    <ListGroup>
      {details.map(({ label, value }) => (
        <View key={label} style={styles.row}>
          <AppText variant="secondary" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable variant="secondaryStrong" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1 },
});
