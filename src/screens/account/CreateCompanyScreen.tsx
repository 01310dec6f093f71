import { companyNameSchema, displayNameSchema } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { BrandScreen } from '../../components/account/BrandScreen';
import { CompanyNameField, DisplayNameField, NEXT_FIELD_PROPS } from '../../components/account/fields';
import { Button, ButtonRow } from '../../components/common';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { useAuth } from '../../context/AuthContext';
import { useErrors } from '../../context/ErrorContext';
import { useCompanyCreation, useSignUpDraft } from '../../hooks/account/useSignUp';
import { type ScreenProps } from '../../navigation/types';

const formSchema = object({ companyName: companyNameSchema, displayName: displayNameSchema });

export function CreateCompanyScreen({ navigation }: ScreenProps<'CreateCompany'>): ReactElement {
  const { t } = useTranslation();
  const { user, signOut } = useAuth();
  const { showError } = useErrors();
  const draft = useSignUpDraft();
  const creation = useCompanyCreation();
  const form = useFormik({
    initialValues: { companyName: '', displayName: '', ...draft },
    enableReinitialize: true,
    validationSchema: formSchema,
    onSubmit: (values) => creation.mutate(formSchema.cast(values)),
  });

  return (
    <BrandScreen
      hasLongForm
      title={t('account.createCompany.title')}
      subtitle={t('account.createCompany.subtitle', { email: user?.email })}
    >
      <FormikProvider value={form}>
        <CompanyNameField {...NEXT_FIELD_PROPS} />
        <DisplayNameField returnKeyType="go" onSubmitEditing={form.submitForm} />
      </FormikProvider>
      <ErrorBanner error={creation.error} />
      <Button
        label={t('account.signUp.submit')}
        isLoading={creation.isPending || creation.isSuccess}
        onPress={form.submitForm}
      />
      <Button
        compact
        variant="secondary"
        label={t('account.haveInvite')}
        onPress={() => navigation.navigate('InviteCode')}
      />
      <ButtonRow>
        <Button variant="text" label={t('common.signOut')} onPress={() => signOut().catch(showError)} />
        <Button
          variant="dangerText"
          label={t('account.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ButtonRow>
    </BrandScreen>
  );
}
