import {
  findDuplicateVehicle,
  getVehicleName,
  VEHICLE_CATEGORIES,
  VEHICLE_OWNERS,
  type Vehicle,
  type VehicleCategory,
} from '@rigwright/domain';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_METERS, type MeterOption, type VehicleFormValues } from '../../forms/fleet/vehicleForm';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { Banner, FormChipGroup, FormTextField } from '../common';
import { FormReadingField } from './ReadingField';

const METER_OPTIONS = ['km', 'hours', 'none'] as const;

const EXAMPLE_NAMES: Record<VehicleCategory, [make: string, model: string]> = {
  truck: ['Scania', 'R450'],
  trailer: ['Krone', 'Profi Liner'],
  bus: ['Volvo', '8900'],
  agricultural: ['John Deere', '6155R'],
  construction: ['CAT', '320'],
};

function IdentifierField({ name, vehicleId }: { name: 'plate' | 'vin'; vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<VehicleFormValues>();
  const { data: vehicles = [] } = useVehicles();
  const duplicate = findDuplicateVehicle(
    vehicles.filter(({ id }) => id !== vehicleId),
    name,
    values[name],
  );
  return (
    <>
      <FormTextField
        name={name}
        label={t(`fleet.form.${name}`)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {duplicate && (
        <Banner tone="caution" text={t('fleet.form.duplicate', { vehicleName: getVehicleName(duplicate) })} />
      )}
    </>
  );
}

interface VehicleFieldsProps {
  vehicleId: string;
  /** `null` for a new vehicle. */
  storedVehicle: Vehicle | null;
}

export function VehicleFields({ vehicleId, storedVehicle }: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, initialValues, setValues } = useFormikContext<VehicleFormValues>();
  const [isMeterChosen, setIsMeterChosen] = useState(storedVehicle !== null);
  const [exampleMake, exampleModel] = EXAMPLE_NAMES[values.category];
  const isReadingLocked = storedVehicle?.readingUnit === values.meter;

  function changeCategory(category: VehicleCategory): void {
    if (!isMeterChosen && values.lastReading === '')
      void setValues({ ...values, category, meter: DEFAULT_METERS[category] });
  }

  function changeMeter(meter: MeterOption): void {
    setIsMeterChosen(true);
    if (storedVehicle === null) return;
    // The stored reading is in the stored unit.
    void setValues({
      ...values,
      meter,
      lastReading: meter === initialValues.meter ? initialValues.lastReading : '',
    });
  }

  return (
    <>
      <FormChipGroup
        name="category"
        label={t('fleet.form.category')}
        options={VEHICLE_CATEGORIES.map((value) => ({
          value,
          icon: value,
          label: t(`fleet.category.${value}`),
        }))}
        onChange={changeCategory}
      />
      <FormTextField
        name="make"
        label={t('fleet.form.make')}
        placeholder={t('fleet.form.example', { example: exampleMake })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        name="model"
        label={t('fleet.form.model')}
        placeholder={t('fleet.form.example', { example: exampleModel })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField name="year" label={t('fleet.form.year')} inputMode="numeric" />
      <IdentifierField name="plate" vehicleId={vehicleId} />
      <IdentifierField name="vin" vehicleId={vehicleId} />
      <FormChipGroup
        name="owner"
        label={t('fleet.form.owner')}
        options={VEHICLE_OWNERS.map((value) => ({ value, label: t(`fleet.form.ownerOption.${value}`) }))}
      />
      {values.owner === 'customer' && (
        <FormTextField name="customerName" label={t('fleet.form.customerName')} autoCapitalize="words" />
      )}
      <FormChipGroup
        name="meter"
        label={t('fleet.form.meter')}
        hint={isReadingLocked ? t('fleet.form.readingLocked') : undefined}
        options={METER_OPTIONS.map((value) => ({ value, label: t(`fleet.form.meterOption.${value}`) }))}
        onChange={changeMeter}
      />
      {values.meter !== 'none' && !isReadingLocked && (
        <FormReadingField name="lastReading" unit={values.meter} />
      )}
    </>
  );
}
