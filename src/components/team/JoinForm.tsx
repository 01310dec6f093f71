import { useNavigation } from '@react-navigation/native';
import {
  currentPasswordSchema,
  displayNameSchema,
  newPasswordSchema,
  type InviteSummary,
} from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useAuth } from '../../context/AuthContext';
import { useSignUpDraft } from '../../hooks/account/useSignUp';
import { useErrorPlacement } from '../../hooks/common/useErrorPlacement';
import { useInviteAcceptance } from '../../hooks/team/useJoin';
import { DisplayNameField, NEXT_FIELD_PROPS, PasswordField } from '../account/fields';
import { Button, TextField } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

/** Asks for a password only while no user is signed in. */
export function JoinForm({ token, invite }: { token: string; invite: InviteSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsPassword = !useAuth().user;
  const draft = useSignUpDraft();
  const acceptance = useInviteAcceptance(token, invite);
  const { fieldErrors, formError, clearError } = useErrorPlacement(acceptance, {
    'wrong-credentials': 'password',
    'weak-password': 'password',
  });

  const passwordSchema = invite.hasUser ? currentPasswordSchema : newPasswordSchema;
  const formSchema = object({
    displayName: displayNameSchema,
    password: needsPassword ? passwordSchema : string(),
  });
  const form = useFormik({
    initialValues: { displayName: draft?.displayName ?? '', password: '' },
    enableReinitialize: true,
    validationSchema: formSchema,
    onSubmit: (values) => acceptance.mutate(formSchema.cast(values)),
  });

  return (
    <FormikProvider value={form}>
      <TextField
        label={t('account.email')}
        value={invite.email}
        textContentType="username"
        editable={false}
      />
      <DisplayNameField {...(needsPassword && NEXT_FIELD_PROPS)} />
      {needsPassword && (
        <PasswordField
          isNew={!invite.hasUser}
          label={t(invite.hasUser ? 'team.join.currentPassword' : 'team.join.newPassword')}
          error={fieldErrors.password}
          onChangeText={clearError}
          onSubmitEditing={form.submitForm}
        />
      )}
      <ErrorBanner error={formError} />
      <Button
        label={t('team.join.submit')}
        isLoading={acceptance.isPending || acceptance.isSuccess}
        onPress={form.submitForm}
      />
      {needsPassword && invite.hasUser && (
        <Button
          variant="text"
          label={t('account.forgotPassword.link')}
          onPress={() => navigation.navigate('ForgotPassword', { email: invite.email })}
        />
      )}
    </FormikProvider>
  );
}
