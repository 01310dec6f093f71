import { once } from 'node:events';

import express from 'express';

import { TEST_PASSWORD } from '../backend';

/** Serves the HTTP functions of `server` on a free loopback port, until `close`. */
export async function serveEndpoints({ functions }) {
  const listener = express()
    .use('/media', express.raw({ limit: '2mb' }), functions.media)
    .use('/openInvite', functions.openInvite)
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    close: () => listener.close().closeAllConnections(),
  };
}

/** Signs `user` in at the Auth emulator. Returns no header for `null`. */
export async function getAuthorizationHeaders(user) {
  if (user === null) return {};
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: user.email, password: TEST_PASSWORD, returnSecureToken: true }),
    },
  );
  return { Authorization: `Bearer ${(await response.json()).idToken}` };
}
