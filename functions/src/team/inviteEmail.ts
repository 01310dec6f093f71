import { formatInviteCode, getInviteLink, type Language } from '@rigwright/domain';

import { type Email } from '../adapters/Mailer';
import { renderInviteHtml } from './inviteHtml';
import { INVITE_TEXTS, type InviteNames } from './inviteText';

export function createInviteEmail(
  invite: InviteNames,
  token: string,
  language: Language,
  functionsUrl: string,
): Email {
  const text = INVITE_TEXTS[language];
  const link = getInviteLink(functionsUrl, token);
  return {
    to: invite.email,
    subject: text.formatTitle(invite),
    text: [
      text.formatIntroduction(invite),
      `${text.openApp}:\n${link}`,
      `${text.codeInstruction}\n${formatInviteCode(token)}`,
      text.formatValidity(invite),
    ].join('\n\n'),
    html: renderInviteHtml({ invite, token, language, link }),
  };
}
