export { findSymptomGuides } from './findSymptomGuides';
export type { SymptomCause, SymptomGuide } from './types';
