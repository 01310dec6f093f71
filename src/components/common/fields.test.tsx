import { fireEvent, render, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../locales/createI18n';
import { FormTextField, SearchField, TextField } from '.';

const i18n = createI18n('en');
const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;

it('reveals a password on request', () => {
  render(<TextField label="Password" secureTextEntry />, { wrapper });
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('clears a search query', () => {
  const onChangeText = jest.fn();
  render(<SearchField placeholder="Search chats" value="SPN" onChangeText={onChangeText} />, { wrapper });

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('shows a validation message only once the field is touched', async () => {
  const errors = { make: { key: 'validation.required' } };
  render(
    <Formik initialValues={{ make: '' }} initialErrors={errors} validate={() => errors} onSubmit={jest.fn()}>
      <FormTextField name="make" label="Make" />
    </Formik>,
    { wrapper },
  );
  expect(screen.queryByRole('alert')).toBeNull();

  fireEvent(screen.getByLabelText('Make'), 'blur');

  expect(await screen.findByRole('alert')).toHaveTextContent(i18n.t('validation.required'));
});
