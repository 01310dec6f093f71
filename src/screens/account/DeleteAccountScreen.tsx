import { currentPasswordSchema } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DeletionConsequences } from '../../components/account/DeletionConsequences';
import { PasswordField } from '../../components/account/fields';
import { Banner, Button, ConfirmSheet, Screen, ScreenHeader } from '../../components/common';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { useAuth } from '../../context/AuthContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { SessionContext } from '../../context/SessionContext';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useErrorPlacement } from '../../hooks/account/useErrorPlacement';
import { type ScreenProps } from '../../navigation/types';

const formSchema = object({ password: currentPasswordSchema });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useAuth();
  const session = use(SessionContext);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAccountDeletion();
  const { fieldErrors, formError } = useErrorPlacement(deletion.error, { 'wrong-password': 'password' });
  const form = useFormik({
    initialValues: { password: '' },
    validationSchema: formSchema,
    onSubmit: () => setIsConfirming(true),
  });
  const deletesCompany = session?.isOwner ?? false;

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate({ password: form.values.password, deletesCompany });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('account.deleteAccount.title')} />}
      footer={
        <Button
          variant="danger"
          label={t(`account.deleteAccount.${deletesCompany ? 'submitWithCompany' : 'submit'}`)}
          disabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <OfflineBanner text={t('account.offline')} />
      <DeletionConsequences session={session} email={user?.email ?? ''} />
      {deletesCompany && (
        <Banner
          tone="primary"
          text={t('account.deleteAccount.transferHint')}
          action={{
            label: t('account.deleteAccount.transferAction'),
            onPress: () => navigation.navigate('Team'),
          }}
        />
      )}
      <FormikProvider value={form}>
        <PasswordField
          label={t('account.deleteAccount.passwordLabel')}
          returnKeyType="done"
          error={fieldErrors.password}
          onChangeText={deletion.reset}
        />
      </FormikProvider>
      <ErrorBanner error={formError} />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('account.deleteAccount.confirmTitle')}
        message={t(
          `account.deleteAccount.${deletesCompany ? 'confirmMessageWithCompany' : 'confirmMessage'}`,
          {
            companyName: session?.company.name,
          },
        )}
        confirmLabel={t('ui.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
