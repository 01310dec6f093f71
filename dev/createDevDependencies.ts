import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { type AppDependencies } from '../src/adapters/AppDependencies';
import { createNetInfoConnectivity, type Connectivity } from '../src/adapters/connectivity';
import { getDeviceLocale } from '../src/adapters/deviceLocale';
import { createDevDeviceDependencies } from './device/createDevDeviceDependencies';
import { createEmulatorClient } from './emulatorClient';
import { getDevPorts } from './ports';

const isBrowser = Platform.OS === 'web';

/** NetInfo misses the browser's `online` and `offline` events where `navigator.connection` exists. */
const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

/** Returns the host that served the bundle, which also runs the emulators. */
function getBundleHost(): string {
  if (isBrowser) return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
}

export function createDevDependencies(): Omit<AppDependencies, 'billing'> {
  const firebase = createEmulatorClient({
    host: getBundleHost(),
    ports: getDevPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)),
    persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  });
  return {
    ...createDevDeviceDependencies(firebase),
    firebase,
    storage: AsyncStorage,
    connectivity: isBrowser ? browserConnectivity : createNetInfoConnectivity(),
    crashReporter: { reportError: console.error },
    deviceLocale: getDeviceLocale(),
  };
}
