import { recallDetailsSchema, saveRecallContract } from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/common';
import { FormScreen } from '../../components/fleet/FormScreen';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { useCallable } from '../../hooks/common/useCallable';
import { useFormExit } from '../../hooks/common/useFormExit';
import { type ScreenProps } from '../../navigation/types';

export function RecallFormScreen({ route }: ScreenProps<'RecallForm'>): ReactElement {
  const { t } = useTranslation();
  const { vehicleId, recall } = route.params;
  const [recallId] = useState(() => recall?.id ?? randomUUID());
  const save = useCallable(saveRecallContract);
  const form = useFormik({
    initialValues: {
      title: recall?.title ?? '',
      reference: recall?.reference ?? '',
      description: recall?.description ?? '',
    },
    validationSchema: recallDetailsSchema,
    onSubmit(values): void {
      save.mutate(
        { ...values, recallId, vehicleId },
        { onSuccess: () => leaveForm(t('fleet.recall.saved')) },
      );
    },
  });
  const { guard, leaveForm } = useFormExit(form.dirty);

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={t(recall === undefined ? 'fleet.recall.add' : 'fleet.recall.edit')}
        submitLabel={t('fleet.recall.save')}
        isSaving={save.isPending}
        guard={guard}
        errorBanner={<ErrorBanner error={save.error} />}
      >
        <FormTextField name="title" label={t('fleet.recall.subject')} />
        <FormTextField
          name="reference"
          label={t('fleet.recall.reference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField multiline name="description" label={t('fleet.recall.description')} />
      </FormScreen>
    </FormikProvider>
  );
}
