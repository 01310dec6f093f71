import { emailSchema } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { BrandScreen } from '../../components/account/BrandScreen';
import { EmailField } from '../../components/account/fields';
import { Button } from '../../components/common';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { usePasswordReset } from '../../hooks/account/useCredentials';
import { type ScreenProps } from '../../navigation/types';

const formSchema = object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const passwordReset = usePasswordReset();
  const form = useFormik({
    initialValues: { email: route.params.email },
    validationSchema: formSchema,
    onSubmit: (values) => passwordReset.mutate(formSchema.cast(values).email),
  });

  if (passwordReset.isSuccess) {
    return (
      <BrandScreen
        hasBackButton
        title={t('account.forgotPassword.sentTitle')}
        subtitle={t('account.forgotPassword.sentText', { email: passwordReset.variables })}
      >
        <Button label={t('account.forgotPassword.done')} onPress={navigation.goBack} />
      </BrandScreen>
    );
  }

  return (
    <BrandScreen
      hasBackButton
      title={t('account.forgotPassword.title')}
      subtitle={t('account.forgotPassword.subtitle')}
    >
      <FormikProvider value={form}>
        <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
      </FormikProvider>
      <ErrorBanner error={passwordReset.error} />
      <Button
        label={t('account.forgotPassword.submit')}
        isLoading={passwordReset.isPending}
        onPress={form.submitForm}
      />
    </BrandScreen>
  );
}
