// Under concurrent writes, the Firestore emulator occasionally sends a corrupt gRPC frame on a listen stream.
// The SDK reports "Received message larger than max" and backs off for 60 s, so the test times out.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
