export { formatMeasurementInput, formatNumber } from './formatNumber';
export { NUMBER_PARSE_ERRORS, type NumberParseError, type NumberParseResult } from './numberParseResult';
export { parseMeasurement } from './parseMeasurement';
export { parseReading } from './parseReading';
