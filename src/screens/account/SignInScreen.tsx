import { currentPasswordSchema, emailSchema } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { BrandScreen } from '../../components/account/BrandScreen';
import { EmailField, NEXT_FIELD_PROPS, PasswordField } from '../../components/account/fields';
import { Banner, Button, ButtonRow } from '../../components/common';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { useAuth } from '../../context/AuthContext';
import { useSignIn } from '../../hooks/account/useCredentials';
import { useErrorPlacement } from '../../hooks/common/useErrorPlacement';
import { type ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const formSchema = object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { signOutReason } = useAuth();
  const signIn = useSignIn();
  const { fieldErrors, formError, clearError } = useErrorPlacement(signIn, {
    'wrong-credentials': 'password',
  });
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: formSchema,
    onSubmit: (values) => signIn.mutate(formSchema.cast(values)),
  });

  return (
    <BrandScreen title={t('account.signIn')}>
      {signOutReason !== null && (
        <Banner
          tone="primary"
          title={t(`account.signOutReason.${signOutReason}.title`)}
          text={t(`account.signOutReason.${signOutReason}.text`)}
        />
      )}
      <FormikProvider value={form}>
        <EmailField {...NEXT_FIELD_PROPS} onChangeText={clearError} />
        <PasswordField
          error={fieldErrors.password}
          onChangeText={clearError}
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <Button
        variant="text"
        label={t('account.forgotPassword.link')}
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
      />
      <ErrorBanner error={formError} />
      <Button label={t('account.signIn')} isLoading={signIn.isPending} onPress={form.submitForm} />
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('account.signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          compact
          variant="secondary"
          label={t('account.haveInvite')}
          onPress={() => navigation.navigate('InviteCode')}
        />
      </ButtonRow>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm, marginRight: -spacing.md },
});
