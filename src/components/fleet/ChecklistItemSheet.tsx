import {
  CHECKLIST_ITEM_TYPES,
  checklistItemSchema,
  formatMeasurementInput,
  parseMeasurement,
  type ChecklistItemType,
  type ChecklistTemplateItem,
  type Language,
  type NumberParseResult,
} from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getParsedNumber, getParsedNumbers, validateForm } from '../../forms/common/formValidation';
import { useLanguage } from '../../hooks/common/useLanguage';
import { Button, FormChipGroup, FormTextField, Sheet } from '../common';
import { ITEM_TYPE_ICONS } from './ChecklistSectionCard';

export interface ChecklistItemDraft {
  item: ChecklistTemplateItem;
  mode: 'editItem' | 'addItem' | 'addSection';
}

interface ChecklistItemSheetProps extends ChecklistItemDraft {
  visible: boolean;
  onSave: (item: ChecklistTemplateItem) => void;
  onRemove: () => void;
  onClose: () => void;
  onDismissed: () => void;
}

interface ItemValues {
  id: string;
  section: string;
  label: string;
  type: ChecklistItemType;
  unit: string;
  min: string;
  max: string;
}

/** A limit can be negative, and the iOS decimal pad has no minus sign. */
const LIMIT_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function getItemValues(
  { section, unit, min, max, ...fields }: ChecklistTemplateItem,
  language: Language,
): ItemValues {
  return {
    ...fields,
    section: section ?? '',
    unit: unit ?? '',
    min: min === null ? '' : formatMeasurementInput(min, language),
    max: max === null ? '' : formatMeasurementInput(max, language),
  };
}

function parseLimits(
  { type, unit, min, max }: ItemValues,
  language: Language,
): Record<'min' | 'max', NumberParseResult> {
  const parseLimit = (text: string): NumberParseResult =>
    parseMeasurement(type === 'measure' ? text : '', language, unit);
  return { min: parseLimit(min), max: parseLimit(max) };
}

/** Mount it anew for each item. */
export function ChecklistItemSheet({
  item,
  mode,
  onSave,
  onRemove,
  ...sheetProps
}: ChecklistItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useFormik({
    initialValues: getItemValues(item, language),
    validate: (values) => validateForm(checklistItemSchema, values, parseLimits(values, language)),
    onSubmit: (values) =>
      onSave(checklistItemSchema.cast({ ...values, ...getParsedNumbers(parseLimits(values, language)) })),
  });
  const limits = parseLimits(form.values, language);

  function renderLimitField(name: 'min' | 'max'): ReactElement {
    const limit = getParsedNumber(limits[name]);
    const limitText =
      limit === null ? null : `${formatMeasurementInput(limit, language)} ${form.values.unit}`.trim();
    return (
      <FormTextField
        name={name}
        label={t(`fleet.checklist.${name}`)}
        hint={limitText === null ? undefined : t('fleet.reading.understood', { reading: limitText })}
        suffix={form.values.unit}
        keyboardType={LIMIT_KEYBOARD}
      />
    );
  }

  return (
    <FormikProvider value={form}>
      <Sheet
        {...sheetProps}
        title={t(`fleet.checklist.${mode}`)}
        footer={<Button label={t('ui.done')} onPress={form.submitForm} />}
      >
        {mode === 'addSection' && (
          <FormTextField autoFocus name="section" label={t('fleet.checklist.section')} />
        )}
        <FormTextField autoFocus={mode === 'addItem'} name="label" label={t('fleet.checklist.label')} />
        <FormChipGroup
          name="type"
          label={t('fleet.checklist.typeLabel')}
          options={CHECKLIST_ITEM_TYPES.map((value) => ({
            value,
            icon: ITEM_TYPE_ICONS[value],
            label: t(`fleet.checklist.type.${value}`),
          }))}
        />
        {form.values.type === 'measure' && (
          <>
            <FormTextField
              name="unit"
              label={t('fleet.checklist.unit')}
              placeholder={t('fleet.checklist.unitPlaceholder')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            {renderLimitField('min')}
            {renderLimitField('max')}
          </>
        )}
        {mode === 'editItem' && (
          <Button variant="dangerText" label={t('fleet.checklist.deleteItem')} onPress={onRemove} />
        )}
      </Sheet>
    </FormikProvider>
  );
}
