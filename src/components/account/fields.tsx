import { MIN_PASSWORD_LENGTH } from '@rigwright/domain';
import { type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FormTextField } from '../common';

/** Each field has a default `name` and `label`. */
type FieldProps = Partial<ComponentProps<typeof FormTextField>>;

/** Makes the return key move to the next field. */
export const NEXT_FIELD_PROPS: FieldProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function EmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('account.email')}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` asks for a password to set, in place of an existing one. */
export function PasswordField({ isNew = false, ...props }: FieldProps & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      secureTextEntry
      name="password"
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function DisplayNameField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('account.displayName')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CompanyNameField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="companyName"
      label={t('account.companyName')}
      textContentType="organizationName"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
