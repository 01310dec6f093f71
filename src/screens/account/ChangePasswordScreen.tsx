import { currentPasswordSchema, newPasswordSchema } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { NEXT_FIELD_PROPS, PasswordField } from '../../components/account/fields';
import { SettingsForm } from '../../components/account/SettingsForm';
import { Banner } from '../../components/common';
import { usePasswordChange } from '../../hooks/account/useCredentials';
import { useErrorPlacement } from '../../hooks/common/useErrorPlacement';

const formSchema = object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const change = usePasswordChange();
  const { fieldErrors, formError, clearError } = useErrorPlacement(change, {
    'wrong-password': 'currentPassword',
    'weak-password': 'newPassword',
  });

  return (
    <SettingsForm
      title={t('account.changePassword.title')}
      initialValues={{ currentPassword: '', newPassword: '' }}
      schema={formSchema}
      mutation={change}
      error={formError}
      successMessageKey="account.changePassword.done"
    >
      <PasswordField
        {...NEXT_FIELD_PROPS}
        name="currentPassword"
        label={t('account.changePassword.currentPassword')}
        error={fieldErrors.currentPassword}
        onChangeText={clearError}
      />
      <PasswordField
        isNew
        name="newPassword"
        label={t('account.changePassword.newPassword')}
        returnKeyType="done"
        error={fieldErrors.newPassword}
        onChangeText={clearError}
      />
      <Banner tone="primary" text={t('account.changePassword.hint')} />
    </SettingsForm>
  );
}
