import NetInfo from '@react-native-community/netinfo';
import { getInitialURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { deleteApp, initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { AppState } from 'react-native';

import { storeBilling } from '../../src/adapters/billing/storeBilling';
import { createNetInfoConnectivity } from '../../src/adapters/connectivity';
import { getDeviceLocale } from '../../src/adapters/deviceLocale';
import { createFirebaseClient } from '../../src/adapters/firebaseClient';
import { subscribeToInviteLinks } from '../../src/services/team/inviteLinkService';
import { createMemoryStorage } from '../support/memoryStorage';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: () => ({ remove: jest.fn() }),
}));

beforeEach(() => jest.clearAllMocks());

describe('connectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %p as isOnline %p', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    createNetInfoConnectivity().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
  });

  it('reads the network state again when the app returns from the background', () => {
    createNetInfoConnectivity().subscribe(jest.fn());
    const [, changeAppState] = AppState.addEventListener.mock.lastCall;

    changeAppState('background');
    changeAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it('turns off the reachability request', () => {
    createNetInfoConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

it.each([
  [['de', 'da', 'en'], 'Europe/Berlin', { language: 'da', timeZone: 'Europe/Berlin' }],
  [['pl', null], null, { language: 'en', timeZone: 'UTC' }],
])('reads the languages %j and the time zone %p as %j', (languageCodes, timeZone, expectedLocale) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(getDeviceLocale()).toEqual(expectedLocale);
});

it('reports the invite link of a cold start', async () => {
  getInitialURL.mockResolvedValue('rigwright://join?invite=0123ABCD1XYZ7K9M');

  const token = await new Promise((resolve) => subscribeToInviteLinks(resolve));

  expect(token).toBe('0123ABCD1XYZ7K9M');
});

it("sends HTTP requests to the project and region of the client's callables", async () => {
  const app = initializeApp({ projectId: 'demo-release', apiKey: 'api-key' });

  const { functions, functionsUrl } = createFirebaseClient(
    app,
    getReactNativePersistence(createMemoryStorage()),
  );

  expect(functionsUrl).toBe(`https://${functions.region}-demo-release.cloudfunctions.net`);
  await deleteApp(app);
});

describe('storeBilling', () => {
  it('is unavailable', async () => {
    expect(await storeBilling.getState('company')).toEqual({ status: 'unavailable' });
  });

  it.each(['subscribe', 'restore', 'manageSubscription'])('rejects %s', async (methodName) => {
    await expect(storeBilling[methodName]('company')).rejects.toMatchObject({
      errorCode: 'store-not-configured',
    });
  });
});
