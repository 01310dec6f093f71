import { getInviteContract } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '../../components/account/BrandScreen';
import { Button, FormTextField } from '../../components/common';
import { useErrors } from '../../context/ErrorContext';
import { usePendingInvite } from '../../context/PendingInviteContext';
import { useCallable } from '../../hooks/common/useCallable';

const formSchema = getInviteContract.requestSchema;

export function InviteCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useErrors();
  const { setPendingToken } = usePendingInvite();
  const lookup = useCallable(getInviteContract);
  const form = useFormik({
    initialValues: { token: '' },
    validationSchema: formSchema,
    onSubmit: (values) =>
      lookup.mutate(formSchema.cast(values), { onSuccess: (_summary, { token }) => setPendingToken(token) }),
  });

  return (
    <BrandScreen hasBackButton title={t('team.code.title')} subtitle={t('team.code.subtitle')}>
      <FormikProvider value={form}>
        <FormTextField
          name="token"
          label={t('team.code.label')}
          placeholder={t('team.code.placeholder')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          error={lookup.error ? formatError(lookup.error) : undefined}
          onChangeText={lookup.reset}
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <Button label={t('team.code.submit')} isLoading={lookup.isPending} onPress={form.submitForm} />
    </BrandScreen>
  );
}
