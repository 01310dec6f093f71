import type { SymptomGuideDefinition } from '../types';
import { AFTERTREATMENT_GUIDES } from './aftertreatment';
import { BRAKES_GUIDES } from './brakes';
import { COOLING_GUIDES } from './cooling';
import { ENGINE_GUIDES } from './engine';
import { FUEL_GUIDES } from './fuel';
import { STEERING_GUIDES } from './steering';
import { WHEELS_GUIDES } from './wheels';

export const SYMPTOM_GUIDES: readonly SymptomGuideDefinition[] = [
  ...ENGINE_GUIDES,
  ...COOLING_GUIDES,
  ...FUEL_GUIDES,
  ...AFTERTREATMENT_GUIDES,
  ...BRAKES_GUIDES,
  ...STEERING_GUIDES,
  ...WHEELS_GUIDES,
];
