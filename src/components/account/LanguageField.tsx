import { LANGUAGES } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '../common';

export function LanguageField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const options = LANGUAGES.map((language) => ({
    value: language,
    label: t(`account.languages.${language}`),
  }));
  return <FormChipGroup name="language" label={label} options={options} />;
}
