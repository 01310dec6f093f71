import { currentPasswordSchema } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useErrors } from '../../context/ErrorContext';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useErrorPlacement } from '../../hooks/common/useErrorPlacement';
import { ConfirmSheet } from '../common';
import { PasswordField } from './fields';

interface DeleteAccountSheetProps {
  visible: boolean;
  /** The company that is deleted with the account, or `null`. */
  companyName: string | null;
  onClose: () => void;
}

const formSchema = object({ password: currentPasswordSchema });

export function DeleteAccountSheet({ visible, companyName, onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useErrors();
  const deletesCompany = companyName !== null;
  const deletion = useAccountDeletion();
  const { fieldErrors, formError, clearError } = useErrorPlacement(deletion, {
    'wrong-password': 'password',
  });
  const form = useFormik({
    initialValues: { password: '' },
    validationSchema: formSchema,
    onSubmit: ({ password }) => deletion.mutate({ password, deletesCompany }),
  });

  function resetSheet(): void {
    form.resetForm();
    clearError();
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('account.deleteAccount.confirmTitle')}
      message={t(`account.deleteAccount.${deletesCompany ? 'confirmMessageWithCompany' : 'confirmMessage'}`, {
        companyName,
      })}
      confirmLabel={t('ui.delete')}
      isLoading={deletion.isPending}
      error={formError ? formatError(formError) : undefined}
      onConfirm={form.submitForm}
      onDismissed={resetSheet}
      onClose={onClose}
    >
      <FormikProvider value={form}>
        <PasswordField
          label={t('account.deleteAccount.passwordLabel')}
          returnKeyType="done"
          error={fieldErrors.password}
          onChangeText={clearError}
        />
      </FormikProvider>
    </ConfirmSheet>
  );
}
