import { type FaultCode, type J1939FaultCode } from './types';

/** A range of UTF-16 indices; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface FaultCodeMatch extends TextSpan {
  code: FaultCode;
}

/** Text that is not read as a code, but that the user can confirm or correct. */
export type FaultCodeHint =
  | { kind: 'ambiguous'; code: J1939FaultCode; start: number; end: number }
  | { kind: 'spn-out-of-range' | 'fmi-out-of-range'; value: number; start: number; end: number };

export type Finding = FaultCodeMatch | FaultCodeHint;
