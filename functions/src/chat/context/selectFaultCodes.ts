import {
  diagnoseFaultCodes,
  getFaultCodeKey,
  parseFaultCodes,
  type FaultCode,
  type Message,
  type Question,
} from '@rigwright/domain';

import { getInheritedFaultCodes } from '../followUp';

/** Firestore allows 100 filters and sort orders in a query, and the history queries have 4 filters a code. */
const MAX_FAULT_CODE_COUNT = 24;

/** Returns the distinct codes that the answer to `question` is about, most severe first. */
export function selectFaultCodes(
  { text, attachments, language }: Question,
  earlierMessages: readonly Message[],
): FaultCode[] {
  const reportCodes = attachments.flatMap(({ faultCodes }) => faultCodes);
  const codesByKey = new Map(
    [...parseFaultCodes(text), ...reportCodes].map((code) => [getFaultCodeKey(code), code]),
  );
  if (codesByKey.size === 0) return getInheritedFaultCodes(text, language, earlierMessages);
  const { describedCodes, unknownCodes } = diagnoseFaultCodes([...codesByKey.values()], language);
  return [...describedCodes.map(({ code }) => code), ...unknownCodes].slice(0, MAX_FAULT_CODE_COUNT);
}
