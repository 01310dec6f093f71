import { type FirebaseClient } from '../firebaseClient';
import { type DeviceDependencies } from './DeviceDependencies';

export function createDeviceDependencies(_firebase: FirebaseClient): DeviceDependencies {
  return {};
}
