export { describeFaultCode } from './describeFaultCode';
export { diagnoseFaultCodes } from './diagnoseFaultCodes';
export { describeFailureMode } from './failureModes';
export type { DescribedFaultCode, FaultAdvice, FaultCodeDescription, FaultCodeDiagnosis } from './types';
