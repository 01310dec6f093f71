import { parseFaultCodes } from '@rigwright/domain';

export function buildQuestion(text, fields = {}) {
  return { id: 'question', chatId: 'chat', role: 'user', text, attachments: [], language: 'en', ...fields };
}

export function buildAttachmentSummary(fields = {}) {
  return {
    id: 'attachment',
    kind: 'pdf',
    name: 'Scan.pdf',
    mime: 'application/pdf',
    textStatus: 'extracted',
    faultCodes: [],
    ...fields,
  };
}

export function buildOutcome(fields = {}) {
  return {
    chatId: 'other-chat',
    cause: 'A chafed harness.',
    severity: 'medium',
    note: null,
    make: null,
    faultCodeKeys: ['spn3226fmi2'],
    ...fields,
  };
}

export function buildDiagnosisRequest(text, fields = {}) {
  return {
    chatId: 'chat',
    question: buildQuestion(text),
    language: 'en',
    foreignLanguage: null,
    earlierMessages: [],
    faultCodes: parseFaultCodes(text),
    make: null,
    confirmedFixes: [],
    failedFixes: [],
    vehicleContext: null,
    pages: [],
    photos: [],
    ...fields,
  };
}
