import pytest

from castmark.catalog.normalization.descriptions import parse_color, parse_series


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Spectraflame\xa0Red", "Spectraflame red"),
        ("Met. Dk. Grey", "Metallic dark gray"),
        ("Zamac w/Red roof", "ZAMAC with red roof"),
        ("Cold: GreenWarm: Yellow", "Cold: green warm: yellow"),
        ("Unknown", None),
    ],
)
def test_parse_color(cell, expected):
    assert parse_color(cell) == expected


@pytest.mark.parametrize(
    ("cell", "series_number", "expected"),
    [
        ("HW Modified3/5", "", "HW Modified 3/5"),
        ("HW: The '80s\n10/10", "", "HW: The '80s 10/10"),
        ("Since '681/10", "", "Since '68 1/10"),
        ("Treasure Hunts 13/12", "", "Treasure Hunts 13/12"),
        ("Fast &amp; Furious", "03/10\u200b", "Fast & Furious 3/10"),
        ("HW Dirt", "?/10", "HW Dirt"),
        ("Mainline", "4/76", None),
        ("TBD", "", None),
    ],
)
def test_parse_series(cell, series_number, expected):
    assert parse_series(cell, series_number) == expected
