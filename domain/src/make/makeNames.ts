import { findMakeMentions } from './findMakeMentions';
import { MAKES } from './makes';

/** Returns the canonical name of each make that `text` names, directly or by a model, in order. */
export function findMakes(text: string): string[] {
  return [...new Set(findMakeMentions(text).map(({ make }) => make))];
}

/** Returns whether `text` names a make or a well-known model. */
export function namesMachine(text: string): boolean {
  return findMakeMentions(text).length > 0;
}

/** Returns `text` with each make and well-known model replaced by a space. */
export function removeMakeNames(text: string): string {
  const mentions = findMakeMentions(text);
  return [...mentions, { start: text.length }]
    .map(({ start }, index) => text.slice(mentions[index - 1]?.end ?? 0, start))
    .join(' ');
}

function compactName(name: string): string {
  return name.toLowerCase().replace(/[\s.-]/g, '');
}

/** Returns the canonical name for the make field of a vehicle, or the trimmed text if it is unknown. */
export function normalizeMake(makeField: string): string {
  const fieldName = compactName(makeField);
  const definition = MAKES.find(({ name, aliases = [], ambiguousNames = [] }) =>
    [name, ...aliases, ...ambiguousNames].some((candidate) => compactName(candidate) === fieldName),
  );
  if (definition) return definition.name;
  const trimmedField = makeField.trim();
  const [mention] = findMakeMentions(trimmedField);
  return mention?.start === 0 ? mention.make : trimmedField;
}
