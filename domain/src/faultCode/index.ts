export { formatFaultCode, getFaultCodeKey } from './formatFaultCode';
export type { FaultCodeHint, FaultCodeMatch } from './matchTypes';
export {
  findFaultCodeHints,
  findFaultCodeMatches,
  normalizeFaultCodes,
  parseFaultCodes,
  removeFaultCodes,
} from './parseFaultCodes';
export type { FaultCode, J1587FaultCode, J1939FaultCode, ManufacturerFaultCode } from './types';
