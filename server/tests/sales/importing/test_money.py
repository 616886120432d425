from decimal import Decimal

import pytest

from castmark.sales.importing.money import parse_money


@pytest.mark.parametrize(
    ("price", "currency", "expected_amount", "expected_currency"),
    [
        ("90", "usd", "90.00", "USD"),
        ("$90.00", "", "90.00", "USD"),
        ("$90.00", "CAD", "90.00", "CAD"),
        ("AU $12.50", "", "12.50", "AUD"),
        ("£32.97", "", "32.97", "GBP"),
        ("EUR 90,00", "", "90.00", "EUR"),
        ("1.234,50 €", "EUR", "1234.50", "EUR"),
        ("1 234,50", "EUR", "1234.50", "EUR"),
        ("$1,200", "", "1200.00", "USD"),
        ("41.990000000000002", "USD", "41.99", "USD"),
    ],
)
def test_price_is_parsed(price, currency, expected_amount, expected_currency):
    assert parse_money(price, currency) == (Decimal(expected_amount), expected_currency)


@pytest.mark.parametrize("price", ["", "0", "-5", "(5.00)", "$5 to $9", "NaN", "1e3", "9" * 40])
def test_anything_but_one_positive_amount_is_invalid(price):
    with pytest.raises(ValueError, match="not a positive amount"):
        parse_money(price, "USD")


@pytest.mark.parametrize("price", ["1.250", "1,250"])
def test_separator_before_three_digits_is_ambiguous(price):
    with pytest.raises(ValueError, match="ambiguous separator"):
        parse_money(price, "EUR")


@pytest.mark.parametrize(("price", "currency"), [("£5", "USD"), ("5", ""), ("5", "dollars")])
def test_conflicting_absent_or_unknown_currency_is_invalid(price, currency):
    with pytest.raises(ValueError, match="currency"):
        parse_money(price, currency)
