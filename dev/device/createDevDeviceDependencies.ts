import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { createExpoDependencies } from '../../src/adapters/device/createExpoDependencies';
import { type DeviceDependencies } from '../../src/adapters/device/DeviceDependencies';
import { expoFileSystem } from '../../src/adapters/device/expoFileSystem';
import { type FirebaseClient } from '../../src/adapters/firebaseClient';
import { createBrowserDependencies } from './createBrowserDependencies';
import { ExpoGoPdfViewer } from './ExpoGoPdfViewer';

/**
 * react-native-pdf throws when it is imported in Expo Go, and fails the web bundle. Metro evaluates this
 * argument at build time, whereas it follows a `require` in a dead branch of a development bundle.
 */
function loadNativePdfViewer(): DeviceDependencies['PdfViewer'] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- see above
  return require(
    process.env.EXPO_OS === 'web' ? './BrowserPdfViewer' : '../../src/adapters/device/NativePdfViewer',
  ).NativePdfViewer;
}

export function createDevDeviceDependencies(firebase: FirebaseClient): DeviceDependencies {
  if (Platform.OS === 'web') return createBrowserDependencies(firebase);
  return {
    ...createExpoDependencies(firebase, expoFileSystem),
    PdfViewer: isRunningInExpoGo() ? ExpoGoPdfViewer : loadNativePdfViewer(),
  };
}
