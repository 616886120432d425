import { selectYear } from '../searchFilters';

test('a first year selects itself', () => {
  expect(selectYear(undefined, 2020)).toEqual({
    firstYear: 2020,
    lastYear: 2020,
  });
});

test.each([
  [2015, { firstYear: 2015, lastYear: 2020 }],
  [2024, { firstYear: 2020, lastYear: 2024 }],
])('the second year %i extends the range', (year, expected) => {
  expect(selectYear({ firstYear: 2020, lastYear: 2020 }, year)).toEqual(
    expected,
  );
});

test('a third year restarts the range', () => {
  const range = selectYear({ firstYear: 2015, lastYear: 2020 }, 2018);

  expect(range).toEqual({ firstYear: 2018, lastYear: 2018 });
});
