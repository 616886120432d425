import { parseCents } from './money';

export type AmountError =
  'ambiguous' | 'malformed' | 'negative' | 'otherCurrency' | 'tooPrecise';

export type ParsedAmount = { cents: number } | { error: AmountError };

/** The upper-case symbols that people type in place of an ISO 4217 code. */
const SYMBOLS_BY_CURRENCY: Record<string, string[]> = {
  AUD: ['$', 'A$', 'AU$'],
  BRL: ['R$'],
  CAD: ['$', 'C$', 'CA$'],
  CHF: ['FR'],
  CNY: ['¥', 'CN¥', '元'],
  CZK: ['KČ'],
  DKK: ['KR'],
  EUR: ['€'],
  GBP: ['£'],
  HKD: ['$', 'HK$'],
  HUF: ['FT'],
  IDR: ['RP'],
  ILS: ['₪'],
  INR: ['₹', 'RS'],
  ISK: ['KR'],
  JPY: ['¥', 'JP¥', '円'],
  KRW: ['₩'],
  MXN: ['$', 'MX$'],
  MYR: ['RM'],
  NOK: ['KR'],
  NZD: ['$', 'NZ$'],
  PHP: ['₱'],
  PLN: ['ZŁ'],
  RON: ['LEI'],
  SEK: ['KR'],
  SGD: ['$', 'S$'],
  THB: ['฿'],
  TRY: ['₺', 'TL'],
  USD: ['$', 'US$'],
  ZAR: ['R'],
};

/** Captures the text before a number, the number, and the text after it. */
const AMOUNT_PATTERN = /^([^\d.,]*)([.,]?\d[\d.,'’ ]*)(\D*)$/;

/** "1,234" is 1234 in the United States and 1.234 in Germany. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the integer part and the fraction digits. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:['’ ]\d{3})+)(?:[.,](\d*))?$/,
];

const MAX_FRACTION_DIGITS = 2;

/** Parses a typed amount of `currency`, with a decimal point or a decimal comma. */
export function parseAmountInput(text: string, currency: string): ParsedAmount {
  const match = AMOUNT_PATTERN.exec(text.normalize('NFKC').toUpperCase());
  if (!match) {
    return { error: 'malformed' };
  }
  const [, prefix = '', number = '', suffix = ''] = match.map(part =>
    part.trim(),
  );
  if (/[-−]/.test(prefix)) {
    return { error: 'negative' };
  }
  const unexpectedText = [prefix, suffix].find(
    affix => affix !== '' && !denotesCurrency(affix, currency),
  );
  if (unexpectedText === undefined) {
    return parseNumber(number);
  }
  const isOtherCurrency = Object.keys(SYMBOLS_BY_CURRENCY).some(code =>
    denotesCurrency(unexpectedText, code),
  );
  return { error: isOtherCurrency ? 'otherCurrency' : 'malformed' };
}

function denotesCurrency(affix: string, currency: string): boolean {
  return [currency, ...(SYMBOLS_BY_CURRENCY[currency] ?? [])].includes(affix);
}

function parseNumber(number: string): ParsedAmount {
  if (AMBIGUOUS_PATTERN.test(number)) {
    return { error: 'ambiguous' };
  }
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(number)).find(
    Boolean,
  );
  if (!match) {
    return { error: 'malformed' };
  }
  const [, integerPart = '', fraction = ''] = match;
  if (fraction.length > MAX_FRACTION_DIGITS) {
    return { error: 'tooPrecise' };
  }
  return { cents: parseCents(`${integerPart.replace(/\D/g, '')}.${fraction}`) };
}
