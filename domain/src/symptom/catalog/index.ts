import { type SymptomGuideDefinition } from '../types';
import { AFTERTREATMENT_GUIDES } from './aftertreatment';
import { AGRICULTURAL_GUIDES } from './agricultural';
import { BRAKES_GUIDES } from './brakes';
import { BUS_GUIDES } from './bus';
import { CAB_GUIDES } from './cab';
import { CONSTRUCTION_GUIDES } from './construction';
import { COOLING_GUIDES } from './cooling';
import { DRIVETRAIN_GUIDES } from './drivetrain';
import { ELECTRICAL_GUIDES } from './electrical';
import { ENGINE_GUIDES } from './engine';
import { FUEL_GUIDES } from './fuel';
import { HYDRAULICS_GUIDES } from './hydraulics';
import { STEERING_GUIDES } from './steering';
import { TRAILER_GUIDES } from './trailer';
import { WHEELS_GUIDES } from './wheels';

export const SYMPTOM_GUIDES: readonly SymptomGuideDefinition[] = [
  ...ENGINE_GUIDES,
  ...COOLING_GUIDES,
  ...FUEL_GUIDES,
  ...AFTERTREATMENT_GUIDES,
  ...BRAKES_GUIDES,
  ...STEERING_GUIDES,
  ...WHEELS_GUIDES,
  ...DRIVETRAIN_GUIDES,
  ...ELECTRICAL_GUIDES,
  ...CAB_GUIDES,
  ...TRAILER_GUIDES,
  ...BUS_GUIDES,
  ...HYDRAULICS_GUIDES,
  ...AGRICULTURAL_GUIDES,
  ...CONSTRUCTION_GUIDES,
];
