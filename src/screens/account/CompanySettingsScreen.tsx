import { updateCompanyContract } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyNameField } from '../../components/account/fields';
import { LanguageField } from '../../components/account/LanguageField';
import { SettingsForm } from '../../components/account/SettingsForm';
import { TimeZoneField } from '../../components/account/TimeZoneField';
import { useSession } from '../../context/SessionContext';
import { useCallable } from '../../hooks/common/useCallable';

export function CompanySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, timeZone, language } = useSession().company;
  const update = useCallable(updateCompanyContract);

  return (
    <SettingsForm
      title={t('account.company.title')}
      initialValues={{ name, timeZone, language }}
      schema={updateCompanyContract.requestSchema}
      mutation={update}
      error={update.error}
    >
      <CompanyNameField name="name" hint={t('account.company.nameHint')} />
      <TimeZoneField savedTimeZone={timeZone} />
      <LanguageField label={t('account.company.language')} />
    </SettingsForm>
  );
}
