import { DAY_MS, formatInviteCode, getInviteLink } from '@rigwright/domain';

import { serveEndpoints } from '../../support/access/endpoints';
import { backend, createTestCompany } from '../../support/backend';
import { createInviteToken, createShiftedBackend } from '../../support/team/operations';

let endpoints;

beforeAll(async () => {
  endpoints = await serveEndpoints(backend);
});

afterAll(() => endpoints.close());

function openLink(token, language = 'en') {
  return fetch(getInviteLink(endpoints.url, token), { headers: { 'Accept-Language': language } });
}

it('shows the deep link and the code, with the company name as text', async () => {
  const { owner } = await createTestCompany('free', { name: '<script>Haulage</script>' });
  const token = await createInviteToken(owner);

  const html = await (await openLink(token)).text();

  expect(html).toContain(`href="rigwright://join?invite=${token}"`);
  expect(html).toContain(formatInviteCode(token));
  expect(html).toContain('&#60;script&#62;Haulage');
  expect(html).not.toContain('<script');
});

it('names the reason for an expired invite in the browser’s language', async () => {
  const { owner } = await createTestCompany();
  const token = await createInviteToken(owner, undefined, createShiftedBackend(-8 * DAY_MS));

  const response = await openLink(token, 'da-DK,en;q=0.8');

  expect(response.status).toBe(410);
  expect(await response.text()).toContain('Invitationen er udløbet');
});

it('responds with 404 to a truncated link', async () => {
  expect((await openLink('0123')).status).toBe(404);
});
