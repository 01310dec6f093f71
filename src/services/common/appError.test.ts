import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { convertToAppError } from './appError';

it('takes errorCode and values from the details of a callable error', () => {
  const error = new FunctionsError('failed-precondition', 'log text', {
    errorCode: 'daily-message-limit',
    values: { limit: 300 },
  });

  expect(convertToAppError(error)).toMatchObject({
    errorCode: 'daily-message-limit',
    values: { limit: 300 },
  });
});

it('reads functions/internal without details as a network failure', () => {
  expect(convertToAppError(new FunctionsError('internal', 'internal')).errorCode).toBe('no-connection');
});

it('reads an unknown Firebase code as an unexpected error', () => {
  expect(convertToAppError(new FirebaseError('auth/new-code', 'text')).errorCode).toBe('unexpected-error');
});
