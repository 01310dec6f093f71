import { resources } from '.';

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(entries) {
  return Object.fromEntries(entries.map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]));
}

const englishEntries = listEntries(resources.en.translation);
const danishEntries = listEntries(resources.da.translation);

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholdersByKey(danishEntries)).toEqual(getPlaceholdersByKey(englishEntries));
});

it('has no blank text', () => {
  expect([...englishEntries, ...danishEntries].filter(([, text]) => text.trim() === '')).toEqual([]);
});
