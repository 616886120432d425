"""Parses prices as marketplaces and spreadsheets write them."""

import re
from decimal import Decimal

from price_parser.parser import parse_number

CENT = Decimal("0.01")
MAX_PRICE = Decimal(1_000_000_000)

# The first currency of a symbol applies when the row has no currency cell.
CURRENCIES_BY_SYMBOL = {
    "$": ("USD", "CAD", "AUD", "NZD", "MXN", "SGD", "HKD"),
    "US$": ("USD",),
    "C$": ("CAD",),
    "CA$": ("CAD",),
    "A$": ("AUD",),
    "AU$": ("AUD",),
    "NZ$": ("NZD",),
    "R$": ("BRL",),
    "£": ("GBP",),
    "€": ("EUR",),
    "¥": ("JPY", "CNY"),
}

# One unsigned number with an optional symbol. price-parser alone would accept "-5" and "5 to 9".
_PRICE_PATTERN = re.compile(
    r"(?P<prefix>[A-Z$£€¥]*)"
    r"(?P<number>[1-9]\d{0,2}(?:[.,]\d{3})+(?:[.,]\d\d?)?|\d*[.,]?\d+)"
    r"(?P<suffix>[A-Z$£€¥]*)"
)
_IGNORED_CHARACTER_PATTERN = re.compile(r"[\s'’]")
_AMBIGUOUS_NUMBER_PATTERN = re.compile(r"\d*[.,]\d{3}")
_CURRENCY_CODE_PATTERN = re.compile(r"[A-Z]{3}")


def parse_money(price_text: str, currency_text: str) -> tuple[Decimal, str]:
    """Return the amount and its ISO 4217 code. Raise ValueError if either is invalid."""
    match = _PRICE_PATTERN.fullmatch(_IGNORED_CHARACTER_PATTERN.sub("", price_text).upper())
    amount = parse_number(match["number"]) if match else None
    if match is None or amount is None or not CENT <= amount < MAX_PRICE:
        raise ValueError("price is not a positive amount")
    if _has_ambiguous_separator(match["prefix"], match["number"]):
        raise ValueError(
            f"price {match['number']} has an ambiguous separator; write it with two decimals"
        )
    symbols = [text for text in (currency_text.upper(), match["prefix"], match["suffix"]) if text]
    return amount.quantize(CENT), _resolve_currency(symbols)


def _has_ambiguous_separator(prefix: str, number: str) -> bool:
    """Return whether the separator in "1,250" or "1.250" can mark thousands as well as decimals."""
    has_english_format = prefix in ("$", "US$", "£", "¥") and "," in number
    return not has_english_format and _AMBIGUOUS_NUMBER_PATTERN.fullmatch(number) is not None


def _resolve_currency(symbols: list[str]) -> str:
    """Return the first currency that every one of `symbols` can denote."""
    if not symbols:
        raise ValueError("currency is empty and price has no currency symbol")
    first_options, *other_options = map(_get_currency_options, symbols)
    for currency in first_options:
        if all(currency in options for options in other_options):
            return currency
    raise ValueError("currency differs from the currency symbol in price")


def _get_currency_options(symbol: str) -> tuple[str, ...]:
    if _CURRENCY_CODE_PATTERN.fullmatch(symbol):
        return (symbol,)
    if symbol not in CURRENCIES_BY_SYMBOL:
        raise ValueError("currency is not a three-letter code such as USD")
    return CURRENCIES_BY_SYMBOL[symbol]
