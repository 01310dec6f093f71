export { findMakes, namesMachine, normalizeMake, removeMakeNames } from './makeNames';
