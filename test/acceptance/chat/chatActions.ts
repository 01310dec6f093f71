import { createTestCompany } from '../../support/backend';
import { launchDevice } from '../../support/device';
import { pressButton, typeText } from '../../support/screenActions';

export const COMPOSER_LABEL = 'Code or symptom';

export async function launchNewChat(planState = 'free') {
  const { company, owner } = await createTestCompany(planState);
  const device = await launchDevice(owner);
  await pressButton('New diagnosis');
  return { company, owner, device };
}

export async function sendText(text) {
  await typeText(COMPOSER_LABEL, text);
  await pressButton('Send');
}
