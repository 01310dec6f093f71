import { formatInviteCode, type Language } from '@rigwright/domain';

import { INVITE_TEXTS, type InviteNames } from './inviteText';

// Email clients drop style sheets, so each element carries its own style.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F8FAFC;color:#1F2937;font:16px/1.45 system-ui,Arial,sans-serif',
  card: 'max-width:440px;margin:auto;overflow:hidden;border:1px solid #E5E7EB;border-radius:20px;background:#FFF',
  brand:
    'padding:24px;background:#0077B6 linear-gradient(215deg,#00B4D8,#0077B6 35%,#023E8A);color:#FFF;font-size:26px;font-weight:800',
  content: 'padding:8px 24px;overflow-wrap:anywhere',
  title: 'font-size:22px;line-height:1.25',
  button:
    'display:block;padding:17px;border-radius:16px;background:#0077B6;color:#FFF;font-weight:700;text-align:center;text-decoration:none',
  code: 'padding:16px 4px;border-radius:14px;background:#F1F5F9;font:700 19px ui-monospace,monospace;text-align:center;-webkit-user-select:all;user-select:all',
  note: 'color:#5B6472;font-size:14px',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderDocument(language: Language, title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.card}">
<div style="${STYLES.brand}">Rigwright</div>
<div style="${STYLES.content}">
<h1 style="${STYLES.title}">${escapeHtml(title)}</h1>
${contentHtml}
</div>
</div>
</body>
</html>`;
}

interface InviteHtmlOptions {
  invite: InviteNames;
  token: string;
  language: Language;
  /** The button's target. */
  link: string;
}

/** Returns the HTML of the invite's email and of its page. */
export function renderInviteHtml({ invite, token, language, link }: InviteHtmlOptions): string {
  const text = INVITE_TEXTS[language];
  return renderDocument(
    language,
    text.formatTitle(invite),
    `<p>${escapeHtml(text.formatIntroduction(invite))}</p>
<p><a href="${escapeHtml(link)}" style="${STYLES.button}">${text.openApp}</a></p>
<p>${text.codeInstruction}</p>
<p style="${STYLES.code}">${formatInviteCode(token)}</p>
<p style="${STYLES.note}">${escapeHtml(text.formatValidity(invite))}</p>`,
  );
}

export function renderMessageHtml(language: Language, title: string, message: string): string {
  return renderDocument(language, title, `<p>${escapeHtml(message)}</p>`);
}
