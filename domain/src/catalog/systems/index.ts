import type { Component } from '../types';
import { AIR_INTAKE } from './airIntake';
import { COOLING } from './cooling';
import { DEF_SUPPLY } from './defSupply';
import { EGR } from './egr';
import { FUEL } from './fuel';
import { LUBRICATION } from './lubrication';
import { PARTICULATE_FILTER } from './particulateFilter';
import { SCR } from './scr';

export const ENGINE_COMPONENTS: readonly Component[] = [...AIR_INTAKE, ...COOLING, ...FUEL, ...LUBRICATION];

export const EMISSION_COMPONENTS: readonly Component[] = [
  ...DEF_SUPPLY,
  ...EGR,
  ...PARTICULATE_FILTER,
  ...SCR,
];

export const COMPONENTS: readonly Component[] = [...ENGINE_COMPONENTS, ...EMISSION_COMPONENTS];
