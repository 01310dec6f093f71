import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { AppError } from '@rigwright/domain';
import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

const PERSONAL_DATA = [
  'mads@example.com',
  'Mads Kjær',
  'AB 12 345',
  'loses power on hills',
  '0123ABCD1XYZ7K9M',
];
const PERSONAL_TEXT = PERSONAL_DATA.join(' ');

const envelopes = [];
const server = createServer(async (request, response) => {
  envelopes.push(await readText(request));
  response.end('{}');
});

async function reportAndReadEnvelopes(crashReporter, error) {
  crashReporter.reportError(error);
  await Sentry.flush();
  return envelopes.splice(0).join('\n');
}

it('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined).reportError(new Error('failure'));

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let crashReporter;

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    crashReporter = createSentryCrashReporter(`http://key@127.0.0.1:${server.address().port}/1`);
    Sentry.setUser({ email: PERSONAL_DATA[0], username: PERSONAL_DATA[1] });
    Sentry.setExtra('draft', PERSONAL_TEXT);
    Sentry.setTag('plate', PERSONAL_DATA[2]);
    Sentry.setContext('device', { name: PERSONAL_DATA[1] });
    Sentry.addBreadcrumb({ category: 'xhr', message: PERSONAL_TEXT, data: { url: PERSONAL_TEXT } });
  });

  afterAll(async () => {
    await Sentry.close();
    server.closeAllConnections();
    server.close();
  });

  it('sends the type, code and stack of an error', async () => {
    const payload = await reportAndReadEnvelopes(crashReporter, new AppError('not-found', PERSONAL_TEXT));

    expect(payload).toContain('"type":"AppError","value":"not-found"');
    expect(payload).toContain('"lineno"');
  });

  it.each([
    ['a message', () => new TypeError(PERSONAL_TEXT)],
    ['a message of several lines', () => new Error(`failure\n    at ${PERSONAL_TEXT}`)],
    ['a cause', () => new RangeError('failure', { cause: new Error(PERSONAL_TEXT) })],
    ['a thrown string', () => PERSONAL_TEXT],
    ['a thrown object', () => ({ text: PERSONAL_TEXT, [PERSONAL_DATA[0]]: true })],
  ])('sends no personal data from %s, the scope or a breadcrumb', async (_name, createError) => {
    const payload = await reportAndReadEnvelopes(crashReporter, createError());

    expect(payload).toContain('"exception"');
    expect(PERSONAL_DATA.filter((value) => payload.includes(value))).toEqual([]);
  });
});
