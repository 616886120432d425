import type { CurrencySettings } from './currency';
import { formatDate } from './dates';
import type { CompGroup } from './prices';
import { formatCount } from './text';

/** Returns one sentence for each way in which exchange rates affect `groups`. */
export function describeConversions(
  groups: CompGroup[],
  { displayCurrency, exchangeRates }: CurrencySettings,
): string[] {
  const foreignComps = groups.flatMap(({ comps, currency }) =>
    comps.filter(comp => comp.currency !== currency),
  );
  const omittedCount = foreignComps.filter(
    comp => comp.convertedCents === null,
  ).length;
  const convertedCount = foreignComps.length - omittedCount;

  const sentences: string[] = [];
  if (groups.some(({ currency }) => currency !== displayCurrency)) {
    sentences.push(`Not shown in ${displayCurrency}: no exchange rate yet.`);
  }
  if (convertedCount > 0 && exchangeRates) {
    const sales = formatCount(convertedCount, 'sale');
    const date = formatDate(exchangeRates.publishedOn);
    sentences.push(`${sales} converted at ${date} rates.`);
  }
  if (omittedCount > 0) {
    const sales = formatCount(omittedCount, 'sale');
    sentences.push(`${sales} left out: no exchange rate.`);
  }
  return sentences;
}
