import { restartNetwork } from './restartNetwork';
import { STALL_TIMEOUT_MS, startStallTimer } from './startStallTimer';

jest.mock('./restartNetwork', () => ({ restartNetwork: jest.fn(async () => {}) }));
jest.useFakeTimers();
beforeEach(() => restartNetwork.mockClear());

it('restarts the network once for listeners that stall together', () => {
  const firebase = {};
  startStallTimer(firebase);
  startStallTimer(firebase);

  jest.advanceTimersByTime(10 * STALL_TIMEOUT_MS);

  expect(restartNetwork).toHaveBeenCalledTimes(1);
});

it('leaves the network alone when the listener answers in time', () => {
  const cancelStallTimer = startStallTimer({});

  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  cancelStallTimer();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(restartNetwork).not.toHaveBeenCalled();
});
