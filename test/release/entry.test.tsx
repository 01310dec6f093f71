import { render, screen } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { AppRegistry } from 'react-native';

jest.mock('react-native-pdf', () => 'Pdf');

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

beforeEach(() => {
  Object.assign(process.env, SETTINGS, { EXPO_PUBLIC_SENTRY_DSN: '' });
});

it.each(Object.keys(SETTINGS))('names %s if it is missing', (name) => {
  delete process.env[name];

  // Jest keeps a module that has thrown, so each case loads the entry in its own registry.
  expect(() => jest.isolateModules(() => jest.requireActual('../../index'))).toThrow(`${name} is not set`);
});

it('starts at Sign in, with empty fields and without a request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected request'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeEnabled();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  expect(fetchSpy).not.toHaveBeenCalled();
  screen.unmount();
  await deleteApp(getApp());
});
