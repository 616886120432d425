import { computeRangeLayout } from '../rangeLayout';

function computeLayout(screenWidth: number, text: string, fontScale = 1) {
  return computeRangeLayout({
    rowWidth: screenWidth - 36,
    cardCount: 2,
    characterCount: text.length,
    fontScale,
  });
}

test('keeps the full font size for a short range', () => {
  expect(computeLayout(320, '$34–$52')).toEqual({
    isStacked: false,
    fontSize: 21,
  });
});

test('reduces the font size to keep the cards side by side', () => {
  expect(computeLayout(390, '$34.50–$52.99')).toEqual({
    isStacked: false,
    fontSize: 19,
  });
});

test('stacks the cards for a wide range', () => {
  expect(computeLayout(320, 'CA$1,234.56–CA$2,345.67')).toEqual({
    isStacked: true,
    fontSize: 19,
  });
});

test('stacks the cards for large system text', () => {
  expect(computeLayout(390, '$34.50–$52.99', 1.5).isStacked).toBe(true);
});
