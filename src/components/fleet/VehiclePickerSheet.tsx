import { getVehicleName, matchesVehicleQuery } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVehicles } from '../../hooks/fleet/useVehicles';
import { sizes } from '../../theme';
import { EmptyState, IconAvatar, ListRow, NoResultsState, SearchField, Sheet } from '../common';
import { QueryFallback } from '../shell/QueryFallback';

interface VehiclePickerSheetProps {
  visible: boolean;
  selectedVehicleId?: string | null;
  /** Adds a "No vehicle" row, which selects `null`. */
  hasNoneOption?: boolean;
  /** Followed by `onClose`. */
  onSelect: (vehicleId: string | null) => void;
  onClose: () => void;
  onDismissed?: () => void;
}

const MAX_VEHICLE_COUNT_WITHOUT_SEARCH = 5;

function VehicleOptions({
  selectedVehicleId,
  hasNoneOption,
  onSelect,
  onClose,
}: VehiclePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const result = useVehicles();
  const [query, setQuery] = useState('');

  if (result.data === undefined) return <QueryFallback compact result={result} />;
  const matchingVehicles = result.data.filter((vehicle) => matchesVehicleQuery(vehicle, query));

  function selectVehicle(vehicleId: string | null): void {
    onSelect(vehicleId);
    onClose();
  }

  return (
    <>
      {result.data.length > MAX_VEHICLE_COUNT_WITHOUT_SEARCH && (
        <SearchField value={query} onChangeText={setQuery} placeholder={t('fleet.list.search')} />
      )}
      {result.data.length === 0 && <EmptyState compact icon="truck" title={t('fleet.picker.empty')} />}
      {query !== '' && matchingVehicles.length === 0 && (
        <NoResultsState query={query} onClear={() => setQuery('')} />
      )}
      <View role="radiogroup">
        {hasNoneOption && query === '' && (
          <ListRow
            title={t('fleet.picker.none')}
            leading={<IconAvatar icon="remove" tone="neutral" size={sizes.avatarSmall} />}
            isSelected={selectedVehicleId === null}
            onPress={() => selectVehicle(null)}
          />
        )}
        {matchingVehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            title={getVehicleName(vehicle)}
            subtitle={[
              vehicle.plate,
              vehicle.customerName,
              vehicle.status === 'retired' && t('fleet.status.retired'),
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={<IconAvatar icon={vehicle.category} size={sizes.avatarSmall} />}
            isSelected={vehicle.id === selectedVehicleId}
            onPress={() => selectVehicle(vehicle.id)}
          />
        ))}
      </View>
    </>
  );
}

export function VehiclePickerSheet(props: VehiclePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { visible, onClose, onDismissed } = props;
  return (
    <Sheet visible={visible} title={t('fleet.picker.title')} onClose={onClose} onDismissed={onDismissed}>
      <VehicleOptions {...props} />
    </Sheet>
  );
}
