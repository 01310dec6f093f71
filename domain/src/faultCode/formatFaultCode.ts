import { OBD_CODE } from './readManufacturerCodes';
import { type FaultCode } from './types';

const OBD_CODE_PATTERN = new RegExp(`^${OBD_CODE}$`);

function formatFields(fields: readonly (readonly [string, number | null])[]): string {
  return fields
    .filter(([, value]) => value !== null)
    .map(([label, value]) => `${label} ${value}`)
    .join(' ');
}

/** Returns the canonical spelling of a standard code, or a manufacturer's code as written. */
export function formatFaultCode(code: FaultCode): string {
  switch (code.kind) {
    case 'j1939':
      return formatFields([
        ['SPN', code.spn],
        ['FMI', code.fmi],
      ]);
    case 'j1587':
      return formatFields([
        ['MID', code.mid],
        [code.identifierType.toUpperCase(), code.identifier],
        ['FMI', code.fmi],
      ]);
    case 'manufacturer':
      return code.text;
  }
}

/**
 * Returns a lower-case alphanumeric key that is equal for every spelling of `code`, such as
 * "spn3226fmi2" or "p0420". An "x" separates adjacent numbers, so "2-25" differs from "22-5".
 */
export function getFaultCodeKey(code: FaultCode): string {
  const text = formatFaultCode(code).toLowerCase();
  if (code.kind !== 'manufacturer') return text.replace(/ /g, '');
  if (OBD_CODE_PATTERN.test(text)) return text.replace(/[-:]/, '');
  return text
    .replace(/\d+/g, (digits) => digits.replace(/^0+(?=\d)/, ''))
    .replace(/(\d)[^a-z\d]+(?=\d)/g, '$1x')
    .replace(/[^a-z\d]/g, '');
}
