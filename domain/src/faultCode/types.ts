export interface J1939FaultCode {
  kind: 'j1939';
  spn: number;
  fmi: number | null;
}

export interface J1587FaultCode {
  kind: 'j1587';
  mid: number | null;
  identifierType: 'pid' | 'sid';
  identifier: number;
  fmi: number | null;
}

/** A code in a manufacturer's own numbering, as the user wrote it. */
export interface ManufacturerFaultCode {
  kind: 'manufacturer';
  text: string;
}

export type FaultCode = J1939FaultCode | J1587FaultCode | ManufacturerFaultCode;
