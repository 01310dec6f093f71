import { companyNameSchema, displayNameSchema, emailSchema, newPasswordSchema } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { BrandScreen } from '../../components/account/BrandScreen';
import {
  CompanyNameField,
  DisplayNameField,
  EmailField,
  NEXT_FIELD_PROPS,
  PasswordField,
} from '../../components/account/fields';
import { Button } from '../../components/common';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { useCompanyCreation } from '../../hooks/account/useSignUp';
import { useErrorPlacement } from '../../hooks/common/useErrorPlacement';

const formSchema = object({
  companyName: companyNameSchema,
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const creation = useCompanyCreation();
  const { fieldErrors, formError, clearError } = useErrorPlacement(creation, {
    'email-in-use': 'email',
    'weak-password': 'password',
  });
  const form = useFormik({
    initialValues: { companyName: '', displayName: '', email: '', password: '' },
    validationSchema: formSchema,
    onSubmit: (values) => creation.mutate(formSchema.cast(values)),
  });

  return (
    <BrandScreen
      hasBackButton
      hasLongForm
      title={t('account.signUp.title')}
      subtitle={t('account.signUp.subtitle')}
    >
      <FormikProvider value={form}>
        <CompanyNameField {...NEXT_FIELD_PROPS} />
        <DisplayNameField {...NEXT_FIELD_PROPS} />
        <EmailField {...NEXT_FIELD_PROPS} error={fieldErrors.email} onChangeText={clearError} />
        <PasswordField
          isNew
          error={fieldErrors.password}
          onChangeText={clearError}
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <ErrorBanner error={formError} />
      <Button label={t('account.signUp.submit')} isLoading={creation.isPending} onPress={form.submitForm} />
    </BrandScreen>
  );
}
