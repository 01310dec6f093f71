// A timeout only ends a test that hangs. Cold function workers and first imports take many seconds.
jest.setTimeout(180_000);
