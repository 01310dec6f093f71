import { type FirebaseClient } from '../firebaseClient';
import { createExpoDependencies } from './createExpoDependencies';
import { type DeviceDependencies } from './DeviceDependencies';
import { expoFileSystem } from './expoFileSystem';
import { NativePdfViewer } from './NativePdfViewer';

export function createDeviceDependencies(firebase: FirebaseClient): DeviceDependencies {
  return { ...createExpoDependencies(firebase, expoFileSystem), PdfViewer: NativePdfViewer };
}
