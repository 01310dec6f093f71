import { getInitials } from './getInitials';

it.each([
  ['Mads Kjær', 'MK'],
  ['  åse  marie østergaard ', 'ÅØ'],
  ['Piotr', 'P'],
  ['freja.lund@example.com', 'FL'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
