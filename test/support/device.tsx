import { randomUUID } from 'node:crypto';

import { act, render } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';

import { createFakeBilling } from '../../dev/billing/fakeBilling';
import { App } from '../../src/App';
import { closeClient, openClient, signIn } from './client';
import { createTestDeviceDependencies } from './createTestDeviceDependencies';
import { createMemoryStorage } from './memoryStorage';
import { emulatorPorts } from './ports';
import { startTcpProxy } from './tcpProxy';

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

/**
 * Returns a device that runs the real app against the emulators. Its storage outlives `close`, and its
 * traffic passes through proxies that `goOffline` cuts. `overrides` replaces app dependencies.
 */
export async function createDevice(overrides = {}) {
  const appName = randomUUID();
  const storage = overrides.storage ?? createMemoryStorage();
  const [auth, firestore, functions] = await Promise.all(
    ['auth', 'firestore', 'functions'].map((name) => startTcpProxy(emulatorPorts[name])),
  );
  const proxies = [auth, firestore, functions];
  const connectivityListeners = new Set();
  const reportedErrors = [];
  let isOnline = true;
  let view = null;

  function setOnline(isNowOnline) {
    isOnline = isNowOnline;
    act(() => connectivityListeners.forEach((listener) => listener(isOnline)));
  }

  function createDependencies() {
    const firebase = openClient({
      appName,
      ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
      persistence: getReactNativePersistence(storage),
    });
    return {
      ...createTestDeviceDependencies(firebase, storage),
      firebase,
      storage,
      billing: createFakeBilling(firebase, storage),
      crashReporter: { reportError: (error) => reportedErrors.push(error) },
      deviceLocale: { language: 'en', timeZone: 'Europe/Copenhagen' },
      connectivity: {
        subscribe(listener) {
          connectivityListeners.add(listener);
          listener(isOnline);
          return () => connectivityListeners.delete(listener);
        },
      },
      ...overrides,
    };
  }

  const device = {
    storage,
    reportedErrors,
    /** The dependencies of the running app. */
    dependencies: null,

    /** Starts the app with whatever user the device has stored. */
    async launch() {
      device.dependencies = createDependencies();
      view = render(<App dependencies={device.dependencies} />);
    },

    /** Starts the app signed in as `member`, without the Sign in screen. */
    async launchAs(member) {
      device.dependencies = createDependencies();
      await signIn(device.dependencies.firebase, member);
      view = render(<App dependencies={device.dependencies} />);
    },

    /** Ends the app as the system would: open requests are cut, and only `storage` remains. */
    async close() {
      view?.unmount();
      view = null;
      await closeClient(device.dependencies?.firebase);
      proxies.forEach((proxy) => proxy.disconnect());
      if (isOnline) proxies.forEach((proxy) => proxy.reconnect());
    },

    /** Cuts the connection while the system still reports a network, as on a weak signal. */
    cutConnection() {
      proxies.forEach((proxy) => proxy.disconnect());
    },

    goOffline() {
      device.cutConnection();
      setOnline(false);
    },

    goOnline() {
      proxies.forEach((proxy) => proxy.reconnect());
      setOnline(true);
    },
  };

  cleanups.push(async () => {
    await device.close();
    await Promise.all(proxies.map((proxy) => proxy.close()));
  });
  return device;
}

/** Starts the app on a new device, signed in as `member` or signed out for `null`. */
export async function launchDevice(member, overrides = {}) {
  const device = await createDevice(overrides);
  await (member === null ? device.launch() : device.launchAs(member));
  return device;
}
