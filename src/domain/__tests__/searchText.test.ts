import { normalizeName, splitWords } from '../searchText';

test.each([
  ['’67 Huracán GT-R', '67 huracan gt r'],
  ["Kowloon'd Hypervan", 'kowloond hypervan'],
  ['Chevy Blazer 4×4', 'chevy blazer 4x4'],
  ['  Bone   Shaker (1:87) ', 'bone shaker 1 87'],
])('normalizes %p to %p', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

test('finds no word in punctuation', () => {
  expect(splitWords('%"_')).toEqual([]);
});
