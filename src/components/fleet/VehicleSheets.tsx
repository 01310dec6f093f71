import { useNavigation } from '@react-navigation/native';
import { getVehicleName, type Vehicle } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { ActionSheet, type SheetAction } from '../common';
import { OfflineBanner } from '../shell/OfflineBanner';
import { CorrectReadingSheet } from './CorrectReadingSheet';
import { DeleteVehicleSheet } from './DeleteVehicleSheet';
import { ExportHistorySheet } from './ExportHistorySheet';
import { UpdateReadingSheet } from './UpdateReadingSheet';
import { VehicleStatusSheet } from './VehicleStatusSheet';

export type VehicleSheetName = 'menu' | 'status' | 'updateReading' | 'correctReading' | 'export' | 'delete';

interface VehicleSheetsProps {
  vehicle: Vehicle;
  openSheet: VehicleSheetName | null;
  onChange: (name: VehicleSheetName | null) => void;
}

/** The vehicle's menu and the sheets of its actions. At most one is open. */
export function VehicleSheets({ vehicle, openSheet, onChange }: VehicleSheetsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const disabled = !useCanEditFleet();
  const [refusedReadingText, setRefusedReadingText] = useState('');

  function getSheetProps(name: VehicleSheetName): { visible: boolean; onClose: () => void } {
    return { visible: openSheet === name, onClose: () => onChange(null) };
  }

  function openCorrection(text: string): void {
    setRefusedReadingText(text);
    onChange('correctReading');
  }

  const readingActions: SheetAction[] = [
    {
      label: t('fleet.reading.update'),
      icon: 'speedometer',
      disabled,
      onPress: () => onChange('updateReading'),
    },
    { label: t('fleet.reading.correct'), icon: 'arrow-undo', disabled, onPress: () => openCorrection('') },
    {
      label: t('fleet.reading.log'),
      icon: 'list',
      onPress: () => navigation.navigate('ReadingLog', { vehicleId: vehicle.id }),
    },
  ];
  const actions: SheetAction[] = [
    {
      label: t('fleet.vehicle.changeStatus'),
      icon: 'swap-horizontal',
      disabled,
      onPress: () => onChange('status'),
    },
    ...(vehicle.readingUnit === null ? [] : readingActions),
    {
      label: t('fleet.export.action'),
      icon: 'share-outline',
      disabled: !isOnline,
      onPress: () => onChange('export'),
    },
    {
      label: t('fleet.deletion.action'),
      icon: 'trash',
      isDestructive: true,
      disabled,
      onPress: () => onChange('delete'),
    },
  ];

  return (
    <>
      <ActionSheet {...getSheetProps('menu')} title={getVehicleName(vehicle)} actions={actions}>
        <OfflineBanner text={t('fleet.offline')} />
      </ActionSheet>
      <VehicleStatusSheet {...getSheetProps('status')} vehicle={vehicle} />
      <UpdateReadingSheet {...getSheetProps('updateReading')} vehicle={vehicle} onCorrect={openCorrection} />
      <CorrectReadingSheet
        {...getSheetProps('correctReading')}
        vehicle={vehicle}
        initialText={refusedReadingText}
      />
      <ExportHistorySheet {...getSheetProps('export')} vehicle={vehicle} />
      <DeleteVehicleSheet {...getSheetProps('delete')} vehicle={vehicle} />
    </>
  );
}
