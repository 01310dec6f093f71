import { string } from 'yup';

/** Crockford's Base32, which omits the letters I, L, O and U. */
export const INVITE_TOKEN_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_TOKEN_LENGTH = 16;

/** The `scheme` of app.json. */
const APP_SCHEME = 'rigwright';
const TOKEN_PATTERN = new RegExp(`^[${INVITE_TOKEN_ALPHABET}]{${INVITE_TOKEN_LENGTH}}$`);
const LINK_PATTERN = /[?&]invite=([\w-]+)/i;

/** Returns the token of a typed code, or of an invite link anywhere in `text`. Returns `null` without one. */
export function parseInviteToken(text: string): string | null {
  const token = (LINK_PATTERN.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return TOKEN_PATTERN.test(token) ? token : null;
}

/** Returns `token` in groups of four characters. */
export function formatInviteCode(token: string): string {
  return token.replace(/(.{4})(?!$)/g, '$1-');
}

/** Returns the address of the page that opens the app. */
export function getInviteLink(functionsUrl: string, token: string): string {
  return `${functionsUrl}/openInvite?invite=${token}`;
}

export function getInviteDeepLink(token: string): string {
  return `${APP_SCHEME}://join?invite=${token}`;
}

export const inviteTokenSchema = string()
  .trim()
  .transform((text: string) => parseInviteToken(text) ?? text)
  .required()
  .matches(TOKEN_PATTERN, {
    message: { key: 'team.code.invalid', values: { length: INVITE_TOKEN_LENGTH } },
    excludeEmptyString: true,
  });
