import { screen } from '@testing-library/react-native';

import { createTestCompany } from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import { launchDevice } from '../../support/device';
import { expectText } from '../../support/screenActions';

async function launchAndClose() {
  const { owner } = await createTestCompany();
  await askQuestion(owner, 'Door will not close');
  const device = await launchDevice(owner);
  await screen.findByText('Door will not close');
  await device.close();
  return device;
}

it.each(['{"truncated', '{"unexpected":true}'])('starts when every cache entry is %s', async (json) => {
  const device = await launchAndClose();
  const cacheKeys = (await device.storage.getAllKeys()).filter((key) => key.startsWith('cache:'));
  cacheKeys.forEach((key) => device.storage.entries.set(key, json));

  await device.launch();

  await expectText('Door will not close');
});

it('starts when the storage has no room for the cache', async () => {
  const device = await launchAndClose();
  const { setItem } = device.storage;
  await device.storage.multiRemove(
    (await device.storage.getAllKeys()).filter((key) => key.startsWith('cache:')),
  );
  device.storage.setItem = (key, value) =>
    key.startsWith('cache:') ? Promise.reject(new Error('database or disk is full')) : setItem(key, value);

  await device.launch();

  await expectText('Door will not close');
});
