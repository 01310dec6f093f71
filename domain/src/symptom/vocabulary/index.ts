import { type Localized } from '../../common/language';
import { COMPONENT_TERMS } from './components';
import { CONDITION_TERMS } from './conditions';

/**
 * The comma-separated terms of each concept. Inflections and compounds of terms need no entry.
 * A term may belong to several concepts, and a phrase replaces the concepts of its own words.
 */
export const VOCABULARY: Record<string, Localized<string>> = { ...COMPONENT_TERMS, ...CONDITION_TERMS };

/** Concepts that say little on their own, and so weigh less in a rule. */
export const GENERIC_CONCEPTS: readonly string[] = [
  'not',
  'fault',
  'warning',
  'low',
  'high',
  'engine',
  'noise',
  'move',
  'frequent',
  'idle',
  'side',
];

/** Symptoms that people also mention to rule them out: "no smoke", "ingen lækage". */
export const DENIABLE_CONCEPTS: readonly string[] = [
  'smoke',
  'leak',
  'noise',
  'knock',
  'smell',
  'overheat',
  'warning',
  'fault',
  'fire',
  'play',
  'slip',
  'stall',
];

/** Terms of the other language that are everyday words in this one: Danish "fire" is "four". */
export const FALSE_FRIENDS: Localized<readonly string[]> = {
  en: ['brand', 'fast', 'sort', 'tab', 'summer', 'stand', 'gang', 'tom', 'hug', 'nap', 'solar'],
  da: ['fire', 'dies', 'loader', 'pin', 'red', 'tap', 'drive', 'stud', 'lug', 'bad', 'spring'],
};

/** Words and phrases that would otherwise be read as a term, or as its inflection or misspelling. */
export const NON_TERMS: readonly string[] = (
  'fired, fire truck, fire extinguisher, brandbil, brandslukker, lighter, better, before, after, there, their, where, which, while, would, could, should, about, again, ' +
  'still, other, thing, think, thanks, please, hello, truck, lorry, machine, service, check, change, changed, replace, ' +
  'work, working, weather, customer, price, order, driver, from, form, that, this, with, when, then, than, have, ' +
  'bare, eller, efter, eksempel, hvordan, hvorfor, hvornår, hvilken, skal, skulle, kunne, ville, bliver, blev, kommer, ' +
  'virker, skiftet, skifte, lastbil, maskine, kunde, mange, meget, noget, nogle, siger, står, sidder, stadig, under, ' +
  'over, lave, laver, lavet, hedder, tager, gange, morgenmad, godmorgen, ' +
  'fundet, spejl, styreboks, styreenhed, styremodul, seat belt, seat heater, fuel gauge, ' +
  'air filter, luftfilter, where to start, should use, to use, do i use, skal bruge, skal bruges, i morgen, good morning'
).split(', ');
