import { formatFaultCode, getAssessedSeverity, type Answer } from '@rigwright/domain';
import { type TFunction } from 'i18next';

/** Returns the answer card as plain text for the clipboard. */
export function formatAnswerText(answer: Answer, t: TFunction): string {
  const severity = getAssessedSeverity(answer) ?? 'notAssessed';
  const checks = answer.checkFirst.map((check, index) => `${index + 1}. ${check}`);
  return [
    answer.faultCodes.map(formatFaultCode).join(', '),
    `${t(`ui.severity.${severity}.label`)}: ${t(`ui.severity.${severity}.advice`)}`,
    answer.cause && `${t('chat.answer.cause')}: ${answer.cause}`,
    checks.length > 0 && [`${t('chat.answer.checkFirst')}:`, ...checks].join('\n'),
    answer.text,
  ]
    .filter(Boolean)
    .join('\n\n');
}
