import os
from decimal import Decimal

import pytest

HISTORY = "Date,USD,CYP,\n2027-01-08,1.1000,N/A,\n2007-12-31,1.4721,0.585274,\n"


@pytest.fixture
def rates_path(tmp_path, client):
    path = tmp_path / "eurofxref-hist.csv"
    path.write_text(HISTORY)
    client.app.state.settings.exchange_rates_file = path
    return path


def test_default_rates_are_those_of_the_installed_package(client):
    rates = client.get("/exchange-rates").json()["rates"]

    assert rates.keys() >= {"EUR", "USD", "GBP", "CAD", "AUD", "JPY"}


def test_reply_is_cacheable(client):
    assert client.get("/exchange-rates").headers["Cache-Control"] == "public, max-age=3600"


def test_rates_are_those_of_the_latest_day_in_the_configured_file(client, rates_path):
    rates = client.get("/exchange-rates").json()["rates"]

    assert {code: Decimal(rate) for code, rate in rates.items()} == {
        "EUR": 1,
        "USD": Decimal("1.1"),
    }


def test_replaced_file_is_served_without_a_restart(client, rates_path):
    client.get("/exchange-rates")
    rates_path.write_text("Date, USD, \n11 January 2027, 1.2, \n")
    os.utime(rates_path, (0, 0))

    assert client.get("/exchange-rates").json()["publishedOn"] == "2027-01-11"


@pytest.mark.parametrize("content", ["", "<html></html>", "Date,USD\n2027-01-08,abc\n"])
def test_unreadable_file_makes_the_rates_unavailable(client, rates_path, content):
    rates_path.write_text(content)

    assert client.get("/exchange-rates").status_code == 503
