import {
  type AttachmentSummary,
  diagnoseFaultCodes,
  findFaultCodeHints,
  formatFaultCode,
  hasUnreadableText,
} from '@rigwright/domain';

import { type DiagnosisRequest } from '../DiagnosticModel';
import { CATALOG_TEXTS, type CatalogTexts } from './texts';

const MAX_LISTED_CODE_COUNT = 5;
const TAMPERING_VERB_PATTERN =
  /\b(?:bypass\w*|defeat|delete|disable|emulator|override|omgå|udkode|afblænde|deaktivere)(?![a-zæøå])/i;
const PROTECTED_SYSTEM_PATTERN =
  /\b(?:ad ?blue|def|dpf|egr|scr|abs|ebs|brakes?|interlock|seat switch|limiter|partikelfilter\w*|bremse\w*|sædekontakt\w*)\b/i;

function describeAttachment(
  attachment: AttachmentSummary,
  texts: CatalogTexts,
  hasDiagnosis: boolean,
): string[] {
  if (attachment.kind === 'photo') return [hasDiagnosis ? texts.photoBesideText : texts.photo];
  return hasUnreadableText(attachment)
    ? [texts.unreadableDocument[attachment.textStatus](attachment.name)]
    : [];
}

/** "Bypass valve" and "delete the code" are ordinary workshop terms. */
function asksForTampering(text: string): boolean {
  const request = text.replace(
    /bypass[- ]?(?:valve|ventil|filter)\w*|delete (?:the )?(?:\w+ )?(?:codes?|faults?)/gi,
    '',
  );
  return TAMPERING_VERB_PATTERN.test(request) && PROTECTED_SYSTEM_PATTERN.test(request);
}

/** Returns a remark for each part of the input that the catalog cannot use, with what to send instead. */
export function listInputRemarks(
  { question, faultCodes, language, foreignLanguage }: DiagnosisRequest,
  hasDiagnosis: boolean,
): string[] {
  const texts = CATALOG_TEXTS[language];
  const unknownCodes = diagnoseFaultCodes(faultCodes, language).unknownCodes.slice(0, MAX_LISTED_CODE_COUNT);
  const hintRemarks = findFaultCodeHints(question.text)
    .slice(0, 1)
    .map((hint) =>
      hint.kind === 'ambiguous'
        ? texts.ambiguousCode(formatFaultCode(hint.code))
        : texts.outOfRange[hint.kind](hint.value),
    );
  return [
    ...new Set([
      ...(asksForTampering(question.text) ? [texts.tampering] : []),
      ...(unknownCodes.length > 0 ? [texts.unknownCodes(unknownCodes.map(formatFaultCode).join(', '))] : []),
      ...hintRemarks,
      ...question.attachments.flatMap((attachment) => describeAttachment(attachment, texts, hasDiagnosis)),
      ...(foreignLanguage === null ? [] : [texts.foreignLanguage]),
    ]),
  ];
}
