import { type Component } from '../types';
import { AIR_INTAKE } from './airIntake';
import { BRAKES } from './brakes';
import { CAB } from './cab';
import { CHASSIS } from './chassis';
import { COOLING } from './cooling';
import { DEF_SUPPLY } from './defSupply';
import { EGR } from './egr';
import { ELECTRICAL } from './electrical';
import { ENGINE_CONTROL } from './engineControl';
import { FUEL } from './fuel';
import { HYDRAULICS } from './hydraulics';
import { LUBRICATION } from './lubrication';
import { PARTICULATE_FILTER } from './particulateFilter';
import { SCR } from './scr';
import { TRANSMISSION } from './transmission';

/** The systems in which engine protection cuts torque for an ordinary fault. */
export const PROTECTED_COMPONENTS: readonly Component[] = [
  ...AIR_INTAKE,
  ...COOLING,
  ...FUEL,
  ...LUBRICATION,
];

export const ENGINE_COMPONENTS: readonly Component[] = [...PROTECTED_COMPONENTS, ...ENGINE_CONTROL];

/** The systems whose faults start an emission derate. */
export const NOX_COMPONENTS: readonly Component[] = [...DEF_SUPPLY, ...EGR, ...SCR];

export const EMISSION_COMPONENTS: readonly Component[] = [...NOX_COMPONENTS, ...PARTICULATE_FILTER];

export const COMPONENTS: readonly Component[] = [
  ...ENGINE_COMPONENTS,
  ...EMISSION_COMPONENTS,
  ...BRAKES,
  ...CAB,
  ...CHASSIS,
  ...ELECTRICAL,
  ...HYDRAULICS,
  ...TRANSMISSION,
];
