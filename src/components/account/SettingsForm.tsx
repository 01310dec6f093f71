import { type AppError } from '@rigwright/domain';
import { FormikProvider, useFormik, type FormikValues } from 'formik';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Schema } from 'yup';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useFormExit } from '../../hooks/common/useFormExit';
import { spacing } from '../../theme';
import { Button, Screen, ScreenHeader } from '../common';
import { DiscardSheet } from '../shell/DiscardSheet';
import { ErrorBanner } from '../shell/ErrorBanner';
import { OfflineBanner } from '../shell/OfflineBanner';

interface SettingsFormProps<Values> {
  title: string;
  initialValues: Values;
  schema: Schema<Values>;
  mutation: { isPending: boolean; mutate: (values: Values, options: { onSuccess: () => void }) => void };
  /** The submission error that no field shows. */
  error: AppError | null;
  successMessageKey?: 'account.saved' | 'account.changePassword.done';
  children: ReactNode;
}

/** A screen with one form that is saved online and then closes. */
export function SettingsForm<Values extends FormikValues>({
  title,
  initialValues,
  schema,
  mutation,
  error,
  successMessageKey = 'account.saved',
  children,
}: SettingsFormProps<Values>): ReactElement {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: (values) => mutation.mutate(schema.cast(values), { onSuccess: closeForm }),
  });
  const { guard, leaveForm } = useFormExit(form.dirty);

  function closeForm(): void {
    // `t` is bound to the language before the save, which the form can have changed.
    leaveForm(i18n.t(successMessageKey));
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('ui.save')}
          disabled={!isOnline}
          isLoading={mutation.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <OfflineBanner text={t('account.offline')} />
      <ErrorBanner error={error} />
      <FormikProvider value={form}>{children}</FormikProvider>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
