import { displayNameSchema, languageSchema } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DisplayNameField } from '../../components/account/fields';
import { LanguageField } from '../../components/account/LanguageField';
import { SettingsForm } from '../../components/account/SettingsForm';
import { TextField } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { useProfileUpdate } from '../../hooks/account/useProfileUpdate';

const formSchema = object({ displayName: displayNameSchema, language: languageSchema });

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, language, email } = useSession().member;
  const update = useProfileUpdate();

  return (
    <SettingsForm
      title={t('account.profile.title')}
      initialValues={{ displayName, language }}
      schema={formSchema}
      mutation={update}
      error={update.error}
    >
      <DisplayNameField hint={t('account.profile.nameHint')} />
      <LanguageField label={t('account.profile.language')} />
      <TextField label={t('account.email')} value={email} editable={false} />
    </SettingsForm>
  );
}
