import pytest

from castmark.catalog.normalization.lines import (
    classify_series,
    find_chase_marker,
    has_store_exclusive_marker,
)


@pytest.mark.parametrize(
    ("text", "year", "expected"),
    [
        ("Super Treasure Hunts", 2007, "STH"),
        ("Trea$ure Hunt$ 4/12", 2008, "STH"),
        ("Trea$sure Hunt$11/12", 2009, "STH"),
        ("Trea$ure Hunt", 1995, "TH"),
        ("Trea$ure Hunt$", 2006, "TH"),
        ("T-Hunt", 2004, "TH"),
        ("Scavenger Hunt", 2013, None),
        ("GT-Hunter", 2015, None),
    ],
)
def test_find_chase_marker(text, year, expected):
    assert find_chase_marker(text, year) == expected


@pytest.mark.parametrize(
    ("series", "expected"),
    [
        ("Car Culture: Ronin Run 1/5", "premium"),
        ("Spectre Car Culture 2-Pack", "premium"),
        ("Pop Culture: General Mills", "premium"),
        ("Track Aces 5-Pack", "multipack"),
        ("Multipack Exclusive", "multipack"),
        ("Japanese Car Culture Themed Multipack", "multipack"),
        ("RLC Membership", "exclusive"),
        ("Shell Promo", "exclusive"),
        ("HW Garage 5/10", None),
        ("Attack Pack", None),
    ],
)
def test_classify_series(series, expected):
    assert classify_series(series) == expected


def test_exclusive_card_is_not_an_exclusive_car():
    assert not has_store_exclusive_marker("Also sold on Target exclusive winter card")
