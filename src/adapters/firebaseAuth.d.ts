import { type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

// The SDK exports this function from its React Native build only, and its published types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
