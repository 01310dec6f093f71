import { truncateText } from './text';

it('truncates text at a word boundary', () => {
  expect(truncateText('Oil pressure drops, when hot', 22)).toBe('Oil pressure drops…');
});

it('does not truncate text inside a surrogate pair', () => {
  expect(truncateText('🔧🔧🔧', 4)).toBe('🔧…');
});
