import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for an enabled button named `name` and presses it. The last match is the topmost one. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1));
}

export async function selectOption(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForTextToDisappear(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
