import { type DeviceDependencies } from '../../src/adapters/device/DeviceDependencies';
import { type FirebaseClient } from '../../src/adapters/firebaseClient';

export function createDevDeviceDependencies(_firebase: FirebaseClient): DeviceDependencies {
  return {};
}
