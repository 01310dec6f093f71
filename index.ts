import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { type AppDependencies } from './src/adapters/AppDependencies';
import { storeBilling } from './src/adapters/billing/storeBilling';
import { createNetInfoConnectivity } from './src/adapters/connectivity';
import { createSentryCrashReporter } from './src/adapters/crashReporter/sentryCrashReporter';
import { createDeviceDependencies } from './src/adapters/device/createDeviceDependencies';
import { getDeviceLocale } from './src/adapters/deviceLocale';
import { createFirebaseClient } from './src/adapters/firebaseClient';
import { readFirebaseOptions } from './src/adapters/firebaseOptions';
import { App } from './src/App';

const crashReporter = createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
const firebase = createFirebaseClient(
  initializeApp(readFirebaseOptions()),
  getReactNativePersistence(AsyncStorage),
);

const dependencies: AppDependencies = {
  ...createDeviceDependencies(firebase),
  firebase,
  crashReporter,
  storage: AsyncStorage,
  connectivity: createNetInfoConnectivity(),
  billing: storeBilling,
  deviceLocale: getDeviceLocale(),
};

registerRootComponent(() => createElement(App, { dependencies }));
