import { buildSales, summarizeSales } from '../../../dev/testing/saleFixture';
import { describeConversions } from '../conversionNotes';

function describeSales(currencies: string[], displayCurrency = 'USD') {
  const settings = {
    displayCurrency,
    exchangeRates: { publishedOn: '2027-01-08', rates: { EUR: 1, USD: 1.25 } },
  };
  const sales = currencies.flatMap(currency => buildSales([500], { currency }));
  return describeConversions(
    [summarizeSales(sales, settings).carded],
    settings,
  );
}

test('is empty when every sale has the display currency', () => {
  expect(describeSales(['USD'])).toEqual([]);
});

test('gives the date of the rates that converted a sale', () => {
  expect(describeSales(['USD', 'EUR'])).toEqual([
    '1 sale converted at Jan 8, 2027 rates.',
  ]);
});

test('counts the sales without a rate', () => {
  expect(describeSales(['USD', 'GBP', 'CAD'])).toEqual([
    '2 sales left out: no exchange rate.',
  ]);
});

test('reports a display currency without a rate', () => {
  expect(describeSales(['USD'], 'GBP')).toEqual([
    'Not shown in GBP: no exchange rate yet.',
  ]);
});
