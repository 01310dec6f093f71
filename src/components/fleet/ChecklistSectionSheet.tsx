import { checklistSectionSchema, type ChecklistSection } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button, FormTextField, Sheet } from '../common';

interface ChecklistSectionSheetProps {
  visible: boolean;
  section: ChecklistSection<unknown>;
  onRename: (title: string | null) => void;
  onRemove: () => void;
  onClose: () => void;
  onDismissed: () => void;
}

const sectionSchema = object({ title: checklistSectionSchema });

/** Mount it anew for each section. */
export function ChecklistSectionSheet({
  section,
  onRename,
  onRemove,
  ...sheetProps
}: ChecklistSectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { title: section.title ?? '' },
    validationSchema: sectionSchema,
    onSubmit: (values) => onRename(sectionSchema.cast(values).title),
  });

  return (
    <FormikProvider value={form}>
      <Sheet
        {...sheetProps}
        title={t('fleet.checklist.editSection')}
        footer={<Button label={t('ui.done')} onPress={form.submitForm} />}
      >
        <FormTextField name="title" label={t('fleet.checklist.section')} />
        <Button
          variant="dangerText"
          label={t('fleet.checklist.deleteSection', { count: section.items.length })}
          onPress={onRemove}
        />
      </Sheet>
    </FormikProvider>
  );
}
