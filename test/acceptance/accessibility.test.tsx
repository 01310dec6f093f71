import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { createDevice } from '../support/device';
import { pressButton } from '../support/screenActions';
import { createOpenJob } from '../support/serviceJob/operations';
import { sendText } from './chat/chatActions';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'tab'];
/** An icon's glyph is neither a letter nor a digit. */
const NAME_PATTERN = /[\p{L}\d]/u;

/** A read-only input is selectable text, and a pressable that is not `accessible` only extends a touch target. */
function isControl({ type, props }) {
  if (type === 'TextInput') return props.onChangeText !== undefined;
  return type === 'View' && props.onClick !== undefined && props.accessible !== false;
}

/** Returns the component path of each control on screen that lacks a role or a name. */
function listUnnamedControls() {
  const namedControls = new Set([
    ...CONTROL_ROLES.flatMap((role) => screen.queryAllByRole(role, { name: NAME_PATTERN })),
    ...screen.queryAllByLabelText(NAME_PATTERN).filter(({ type }) => type === 'TextInput'),
  ]);
  const controls = screen.UNSAFE_root.findAll(isControl).filter(
    (control) => !isHiddenFromAccessibility(control),
  );
  if (!controls.some(({ type }) => type === 'View')) throw new Error('isControl matches no pressable view');
  return controls.filter((control) => !namedControls.has(control)).map(getComponentPath);
}

function getComponentPath({ type, parent }) {
  return [parent && getComponentPath(parent), type?.name].filter(Boolean).join(' > ');
}

it.each([
  ['Sign in', [], 'Forgot password?'],
  ['Sign up', ['Create a company'], 'Company name'],
])('names every control of %s', async (_screenName, buttonNames, expectedText) => {
  await (await createDevice()).launch();
  for (const name of buttonNames) await pressButton(name);
  await screen.findByText(expectedText);

  expect(listUnnamedControls()).toEqual([]);
});

describe('signed in', () => {
  beforeEach(async () => {
    const { owner } = await createOpenJob();
    await (await createDevice()).launchAs(owner);
  });

  it.each([
    ['Chats', [], '1 open job'],
    ['Settings', ['Settings'], 'Change password'],
    ['Team', [/^Team/], 'Invite your mechanics'],
    ['Vehicles', [/^Vehicles/], 'Scania R450'],
    ['the vehicle form', [/^Vehicles/, 'Add vehicle'], 'Truck'],
    ['a vehicle and its menu', [/^Vehicles/, /Scania R450/, 'More actions'], 'Change status'],
    ['Service', [/^Service/], 'Open jobs'],
    [
      'a job and its Finish sheet',
      [/^Service/, /30,000 km service/, 'Finish job'],
      'Add signature (optional)',
    ],
  ])('names every control of %s', async (_screenName, buttonNames, expectedText) => {
    for (const name of buttonNames) await pressButton(name);
    await screen.findByText(expectedText);

    expect(listUnnamedControls()).toEqual([]);
  });

  it('names every control of an answered chat', async () => {
    await pressButton('New diagnosis');
    await sendText('SPN 3226 FMI 2');
    await screen.findByTestId('answer-complete');

    expect(listUnnamedControls()).toEqual([]);
  });
});
