import type { Component } from '../types';
import { COOLING } from './cooling';
import { LUBRICATION } from './lubrication';
import { SCR } from './scr';

export const ENGINE_COMPONENTS: readonly Component[] = [...COOLING, ...LUBRICATION];

export const EMISSION_COMPONENTS: readonly Component[] = [...SCR];

export const COMPONENTS: readonly Component[] = [...ENGINE_COMPONENTS, ...EMISSION_COMPONENTS];
