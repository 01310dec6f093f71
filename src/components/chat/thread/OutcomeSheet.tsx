import {
  outcomeNoteSchema,
  saveOutcomeContract,
  withdrawOutcomeContract,
  type Outcome,
} from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useToast } from '../../../context/ToastContext';
import { useCallable } from '../../../hooks/common/useCallable';
import { Button, FormTextField, SegmentedControl, Sheet } from '../../common';
import { ErrorBanner } from '../../shell/ErrorBanner';

export interface OutcomeTarget {
  answerId: string;
  /** The button that was pressed. */
  worked: boolean;
}

interface OutcomeSheetProps {
  target: OutcomeTarget | null;
  ownOutcome: Outcome | undefined;
  onClose: () => void;
}

const outcomeFormSchema = object({ note: outcomeNoteSchema });

function OutcomeForm({
  target,
  ownOutcome,
  onClose,
}: OutcomeSheetProps & { target: OutcomeTarget }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const save = useCallable(saveOutcomeContract);
  const withdraw = useCallable(withdrawOutcomeContract);
  const { answerId } = target;

  const form = useFormik({
    initialValues: { worked: target.worked, note: ownOutcome?.note ?? '' },
    validationSchema: outcomeFormSchema,
    onSubmit: (values) =>
      save.mutate(
        { answerId, ...values },
        {
          onSuccess() {
            onClose();
            if (values.worked) showToast(t('chat.outcome.saved'));
          },
        },
      ),
  });
  const { worked } = form.values;

  return (
    <FormikProvider value={form}>
      <SegmentedControl
        segmentRole="radio"
        accessibilityLabel={t('chat.outcome.title')}
        value={worked ? 'worked' : 'failed'}
        options={[
          { value: 'worked', label: t('chat.outcome.worked') },
          { value: 'failed', label: t('chat.outcome.failed') },
        ]}
        onChange={(value) => void form.setFieldValue('worked', value === 'worked')}
      />
      <FormTextField
        multiline
        name="note"
        label={t(worked ? 'chat.outcome.workedNote' : 'chat.outcome.failedNote')}
        hint={t('chat.outcome.noteHint')}
      />
      <ErrorBanner error={save.error ?? withdraw.error} />
      <Button label={t('ui.save')} isLoading={save.isPending} onPress={form.handleSubmit} />
      {ownOutcome && (
        <Button
          variant="dangerText"
          label={t('chat.outcome.withdraw')}
          isLoading={withdraw.isPending}
          onPress={() => withdraw.mutate({ answerId }, { onSuccess: onClose })}
        />
      )}
    </FormikProvider>
  );
}

export function OutcomeSheet({ target, ownOutcome, onClose }: OutcomeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={target !== null} title={t('chat.outcome.title')} onClose={onClose}>
      {target && <OutcomeForm target={target} ownOutcome={ownOutcome} onClose={onClose} />}
    </Sheet>
  );
}
