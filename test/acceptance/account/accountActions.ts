import { fireEvent, screen, within } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../support/backend';
import { pressButton, typeText } from '../../support/screenActions';

export const EMPTY_CHATS_TITLE = 'Start your first diagnosis';

export async function submitSignIn(email, password = TEST_PASSWORD) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

export async function openSetting(name) {
  await pressButton('Settings');
  await pressButton(name);
}

export async function signOut() {
  await openSetting('Sign out');
  fireEvent.press(
    within(await screen.findByTestId('sign-out-sheet')).getByRole('button', { name: 'Sign out' }),
  );
  await screen.findByText('Forgot password?');
}

export function readStoredText(device) {
  return [...device.storage.entries].flat().join('\n');
}
