import { emailSchema, sendInviteContract } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useToast } from '../../context/ToastContext';
import { useErrorPlacement } from '../../hooks/common/useErrorPlacement';
import { useInviteRequest } from '../../hooks/team/useInviteRequest';
import { sizes, spacing } from '../../theme';
import { EmailField } from '../account/fields';
import { Button } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

const formSchema = object({ email: emailSchema });

export function InviteForm(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const sending = useInviteRequest(sendInviteContract);
  const { fieldErrors, formError, clearError } = useErrorPlacement(sending, { 'already-a-member': 'email' });
  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: formSchema,
    // An empty field that is left is not an error here, because inviting is optional.
    validateOnBlur: false,
    onSubmit(values, { resetForm }) {
      const { email } = formSchema.cast(values);
      Keyboard.dismiss();
      sending.mutate(email, {
        onSuccess() {
          resetForm();
          showToast(t('team.inviteSent', { email }));
        },
      });
    },
  });

  return (
    <FormikProvider value={form}>
      <View style={styles.row}>
        <EmailField
          isLabelHidden
          label={t('team.inviteEmail')}
          placeholder={t('team.inviteEmail')}
          icon="mail-outline"
          autoComplete="off"
          textContentType="none"
          returnKeyType="send"
          style={styles.field}
          error={fieldErrors.email}
          onChangeText={clearError}
          onSubmitEditing={form.submitForm}
        />
        <Button
          label={t('team.invite')}
          disabled={!isOnline}
          isLoading={sending.isPending}
          style={styles.button}
          onPress={form.submitForm}
        />
      </View>
      <ErrorBanner error={formError} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  button: { minHeight: sizes.input },
});
