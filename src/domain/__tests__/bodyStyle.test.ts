import { selectBodyStyle } from '../bodyStyle';

test.each([
  ["'67 Camaro", 'muscle'],
  ["'32 Ford", 'hotRod'],
  ['Ducati 1199 Panigale', 'motorcycle'],
  ['Jeep Scrambler', 'suv'],
  ['Ferrari F40', 'supercar'],
  ["'90 Honda Civic EF", 'hatchback'],
  ['Dairy Delivery', 'van'],
])('draws %s as %s', (castingName, expectedStyle) => {
  expect(selectBodyStyle(castingName)).toBe(expectedStyle);
});

test('prefers a body name to the make', () => {
  expect(selectBodyStyle('McLaren Formula 1 Team')).toBe('raceCar');
});

test('draws an unknown name as a coupe', () => {
  expect(selectBodyStyle('Sharkruiser')).toBe('coupe');
});
