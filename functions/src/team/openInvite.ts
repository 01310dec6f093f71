import {
  AppError,
  getInviteDeepLink,
  isLanguage,
  LANGUAGES,
  parseInviteToken,
  type Language,
} from '@rigwright/domain';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { BASE_FUNCTION_OPTIONS } from '../common/defineCallable';
import { type FunctionDependencies } from '../dependencies';
import { renderInviteHtml, renderMessageHtml } from './inviteHtml';
import { INVITE_TEXTS } from './inviteText';
import { requirePendingToken } from './inviteTokens';
import { readInvite } from './readInvite';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

const STATUS_BY_ERROR_CODE = {
  'invite-not-found': 404,
  'invite-used': 410,
  'invite-expired': 410,
  'invite-cancelled': 410,
  'server-error': 500,
};

type PageErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

function getPageErrorCode(error: unknown): PageErrorCode {
  if (error instanceof AppError && error.errorCode in STATUS_BY_ERROR_CODE)
    return error.errorCode as PageErrorCode;
  logError('unexpected error', error);
  return 'server-error';
}

async function renderInvitePage(
  dependencies: FunctionDependencies,
  url: string,
  language: Language,
): Promise<string> {
  const token = parseInviteToken(url);
  if (token === null) throw new AppError('invite-not-found', 'the URL has no token');
  const { inviteToken, company } = await readInvite(dependencies, token);
  const { email, inviterName } = requirePendingToken(inviteToken, dependencies.getTime());
  const invite = { companyName: company.name, inviterName, email };
  return renderInviteHtml({ invite, token, language, link: getInviteDeepLink(token) });
}

/** The page behind an invite link. It changes nothing, so a mail scanner's request does not use the token. */
export function openInvite(dependencies: FunctionDependencies): HttpsFunction {
  return onRequest(BASE_FUNCTION_OPTIONS, async (request, response) => {
    const acceptedLanguage = request.acceptsLanguages(...LANGUAGES) || null;
    const language = isLanguage(acceptedLanguage) ? acceptedLanguage : 'en';
    response.set(RESPONSE_HEADERS);
    try {
      response.send(await renderInvitePage(dependencies, request.url, language));
    } catch (error) {
      const errorCode = getPageErrorCode(error);
      const [title, nextStep] = INVITE_TEXTS[language].errors[errorCode];
      response.status(STATUS_BY_ERROR_CODE[errorCode]).send(renderMessageHtml(language, title, nextStep));
    }
  });
}
