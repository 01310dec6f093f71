import { type Vehicle } from '@rigwright/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVehicleRows, VEHICLE_FILTERS, type VehicleFilter } from '../../hooks/fleet/useVehicleRows';
import { spacing } from '../../theme';
import {
  EmptyState,
  ListCell,
  ListSeparator,
  NoResultsState,
  SearchField,
  SegmentedControl,
  useListContentStyle,
} from '../common';
import { VehicleCard } from './VehicleCard';

interface VehicleListProps {
  vehicles: Vehicle[];
  banners: ReactNode;
}

export function VehicleList({ vehicles, banners }: VehicleListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<VehicleFilter>('all');
  const rows = useVehicleRows(vehicles, query, filter);
  const contentStyle = useListContentStyle({ hasFloatingButton: true });

  function showAll(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ vehicle }) => vehicle.id}
      renderItem={({ item }) => <VehicleCard {...item} />}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ListSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {banners}
          <SearchField value={query} onChangeText={setQuery} placeholder={t('fleet.list.search')} />
          <SegmentedControl
            accessibilityLabel={t('fleet.list.filterLabel')}
            options={VEHICLE_FILTERS.map((value) => ({ value, label: t(`fleet.list.filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={
        query.trim() === '' ? (
          <EmptyState
            compact
            icon={filter === 'due' ? 'checkmark-circle' : 'truck'}
            title={t(`fleet.list.emptyFilter.${filter}`)}
            action={{ label: t('ui.noResults.action'), onPress: showAll }}
          />
        ) : (
          <NoResultsState query={query} onClear={showAll} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingTop: spacing.xs, paddingBottom: spacing.cardGap },
});
