import { formatInviteCode, getInviteDeepLink, getInviteLink, parseInviteToken } from './inviteToken';

const TOKEN = '0123ABCD1XYZ7K9M';

it.each([
  ['the formatted code', formatInviteCode(TOKEN)],
  ['lower case with spaces', ' 0123 abcd 1xyz 7k9m\n'],
  ['en dashes', '0123–ABCD–1XYZ–7K9M'],
  ['letters that resemble digits', 'Ol23-ABCD-IXYZ-7K9M'],
  ['the link', getInviteLink('https://example.com', TOKEN)],
  ['the deep link', getInviteDeepLink(TOKEN)],
  ['a message with the link', `Join us: ${getInviteLink('https://example.com', TOKEN)}. See you`],
  ['a link with further parameters', `https://example.com/openInvite?utm=1&invite=${TOKEN}&x=2`],
])('parses %s', (_name, text) => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

it.each(['', '0123-ABCD-1XYZ', `${TOKEN}0`, 'U123ABCD1XYZ7K9M'])('returns null for "%s"', (text) => {
  expect(parseInviteToken(text)).toBeNull();
});

it('formats a token in groups of four', () => {
  expect(formatInviteCode(TOKEN)).toBe('0123-ABCD-1XYZ-7K9M');
});
