import {
  diagnoseFaultCodes,
  findSymptomGuides,
  formatFaultCode,
  hasUnreadableText,
  type Message,
  normalizeFaultCodes,
  type Outcome,
  truncateText,
} from '@rigwright/domain';
import { type ChatCompletionMessageParam } from 'openai/resources/chat/completions';

import { type VehicleContext } from '../../fleet/loadVehicleContext';
import { type DiagnosisRequest } from '../DiagnosticModel';
import { buildInstructions } from './instructions';

// With the limit of a message, these bound the length of the prompt.
const MAX_HISTORY_LENGTH = 12_000;
const MAX_EARLIER_QUESTION_LENGTH = 2_000;
const MAX_SECTION_LENGTH = 6_000;
const MAX_BEST_PAGE_LENGTH = 12_000;
const MAX_PAGE_LENGTH = 5_000;
const MAX_DESCRIPTION_LENGTH = 400;
const MAX_SYMPTOM_GUIDE_COUNT = 2;

/** Returns `value` as JSON in a tag. `<` is replaced, so no text in `value` can close or open a tag. */
function formatData(tagName: string, value: unknown): string {
  return `<${tagName}>${JSON.stringify(value).replaceAll('<', '‹')}</${tagName}>`;
}

/** Returns the leading `items` whose JSON fits in `maxLength` characters. */
function takeWithinLength<Item>(items: readonly Item[], maxLength: number): Item[] {
  let totalLength = 0;
  return items.filter((item) => (totalLength += JSON.stringify(item).length) <= maxLength);
}

function formatSection(tagName: string, items: readonly unknown[]): string[] {
  return items.length === 0 ? [] : [formatData(tagName, takeWithinLength(items, MAX_SECTION_LENGTH))];
}

function describeOutcome({ faultCodeKeys, make, cause, note }: Outcome): object {
  return { codes: faultCodeKeys.slice(0, 3), make, cause: truncateText(cause, MAX_DESCRIPTION_LENGTH), note };
}

/** Leaves out the customer's name, the plate and the VIN, which a diagnosis does not need. */
function formatVehicleContext({
  vehicle,
  serviceRecords,
  openRecalls,
  openDefects,
}: VehicleContext): string[] {
  const { make, model, year, category, lastReading, readingUnit } = vehicle;
  const shorten = (text: string | null): string | null => text && truncateText(text, MAX_DESCRIPTION_LENGTH);
  return [
    formatData('vehicle', { make, model, year, category, lastReading, readingUnit }),
    ...formatSection(
      'service_history',
      serviceRecords.map(({ date, reading, summary }) => ({ date, reading, summary: shorten(summary) })),
    ),
    ...formatSection(
      'open_recalls',
      openRecalls.map(({ title, reference, description }) => ({
        title,
        reference,
        description: shorten(description),
      })),
    ),
    ...formatSection(
      'open_defects',
      openDefects.map(({ label, note, value, unit, min, max }) => ({
        label,
        note: shorten(note),
        value,
        unit,
        min,
        max,
      })),
    ),
  ];
}

function formatCatalogFacts({ faultCodes, question, language }: DiagnosisRequest): string[] {
  const { describedCodes, unknownCodes, sharedCause } = diagnoseFaultCodes(faultCodes, language);
  return [
    ...formatSection(
      'fault_codes',
      describedCodes.map(({ code, description: { alternatives, ...facts } }) => ({
        code: formatFaultCode(code),
        ...facts,
        otherCauses: alternatives.map(({ cause }) => cause),
      })),
    ),
    ...formatSection('codes_not_in_catalog', unknownCodes.map(formatFaultCode)),
    ...formatSection('shared_cause', sharedCause === null ? [] : [sharedCause]),
    ...formatSection(
      'symptom_guides',
      findSymptomGuides(question.text, language).slice(0, MAX_SYMPTOM_GUIDE_COUNT),
    ),
  ];
}

function formatLastTurn(request: DiagnosisRequest): string {
  const { question, make, vehicleContext, confirmedFixes, failedFixes, pages } = request;
  const unreadableDocuments = question.attachments
    .filter(hasUnreadableText)
    .map(({ name, textStatus }) => ({ name, reason: textStatus }));
  return [
    ...(make === null ? [] : [formatData('make', make)]),
    ...(vehicleContext === null ? [] : formatVehicleContext(vehicleContext)),
    ...formatCatalogFacts(request),
    ...formatSection('confirmed_fixes', confirmedFixes.map(describeOutcome)),
    ...formatSection('failed_fixes', failedFixes.map(describeOutcome)),
    ...formatSection('unreadable_documents', unreadableDocuments),
    ...pages.map(({ attachment, pageNumber, text }, index) =>
      formatData('document_page', {
        source: index + 1,
        document: attachment.name,
        pageNumber,
        text: truncateText(text, index === 0 ? MAX_BEST_PAGE_LENGTH : MAX_PAGE_LENGTH),
      }),
    ),
    formatData('question', normalizeFaultCodes(question.text)),
  ].join('\n');
}

function formatEarlierTurn(message: Message): ChatCompletionMessageParam {
  if (message.role === 'user') {
    const text = truncateText(normalizeFaultCodes(message.text), MAX_EARLIER_QUESTION_LENGTH);
    const attachmentNames = message.attachments.map(({ name }) => name);
    const content = [...formatSection('attachments', attachmentNames), formatData('question', text)];
    return { role: 'user', content: content.join('\n') };
  }
  const { severity, cause, checkFirst, text: remark } = message;
  return { role: 'assistant', content: JSON.stringify({ severity, cause, checkFirst, remark }) };
}

/** Returns the latest turns that fit. The first is a question, because some servers require that. */
function formatHistory(earlierMessages: readonly Message[]): ChatCompletionMessageParam[] {
  const turns = takeWithinLength(
    earlierMessages.map(formatEarlierTurn).reverse(),
    MAX_HISTORY_LENGTH,
  ).reverse();
  return turns[0]?.role === 'assistant' ? turns.slice(1) : turns;
}

/** The system message holds no text from a user. All such text is JSON inside a tag. */
export function buildPrompt(request: DiagnosisRequest): ChatCompletionMessageParam[] {
  const text = formatLastTurn(request);
  const imageParts = request.photos.map(({ attachment, bytes }) => ({
    type: 'image_url' as const,
    image_url: { url: `data:${attachment.mime};base64,${bytes.toString('base64')}` },
  }));
  return [
    { role: 'system', content: buildInstructions(request) },
    ...formatHistory(request.earlierMessages),
    { role: 'user', content: imageParts.length === 0 ? text : [...imageParts, { type: 'text', text }] },
  ];
}
