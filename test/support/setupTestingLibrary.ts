import { configure } from '@testing-library/react-native';

// The first call of each function waits for the emulator to start its worker process.
configure({ asyncUtilTimeout: 30_000 });

// Firestore snapshots and list measurements update state at times that no test can wrap in act().
// Testing Library still turns the act environment on around each render and event.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
