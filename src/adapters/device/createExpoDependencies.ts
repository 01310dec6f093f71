import { Linking } from 'react-native';

import { type FirebaseClient } from '../firebaseClient';
import { type DeviceDependencies } from './DeviceDependencies';
import { createDeviceFiles } from './deviceFiles';
import { createEndpointMediaStore } from './endpointMediaStore';
import { createExpoPdfPicker } from './expoPdfPicker';
import { createExpoPhotoPicker } from './expoPhotoPicker';
import { createExpoSharing } from './expoSharing';
import { type FileSystem } from './FileSystem';
import { NativeDatePicker } from './NativeDatePicker';

/** Returns the adapters whose native modules are part of the Expo SDK. */
export function createExpoDependencies(
  firebase: FirebaseClient,
  fileSystem: FileSystem,
): Omit<DeviceDependencies, 'PdfViewer'> {
  const files = createDeviceFiles(fileSystem);
  return {
    files,
    mediaStore: createEndpointMediaStore(firebase, fileSystem),
    photoPicker: createExpoPhotoPicker(files),
    pdfPicker: createExpoPdfPicker(files),
    sharing: createExpoSharing(files),
    openSettings: () => Linking.openSettings(),
    DatePicker: NativeDatePicker,
  };
}
