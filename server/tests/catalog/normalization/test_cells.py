import pytest

from castmark.catalog.normalization import cells

IMAGE_PATH = "//static.wikia.nocookie.net/hotwheels/images/a/ab"


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("1998", 1998), ("2008?", 2008), ("2000 / 2001", 2000), ("?", None), ("c.1970s", None)],
)
def test_parse_year(cell, expected):
    assert cells.parse_year(cell) == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("hkg27\u200b", ("HKG27",)),
        ("K7612S", ("K7612S",)),
        ("JCF04 / JCD78", ("JCF04", "JCD78")),
        ("X6999HPV78", ("X6999", "HPV78")),
        ("L4809-0718", ("L4809",)),
        ("3000018937", ()),
        ("N/A", ()),
    ],
)
def test_parse_toy_numbers(cell, expected):
    assert cells.parse_toy_numbers(cell) == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("001/250", "001/250"), ("07 / 32", "07/32"), ("#33", "33"), ("?/250", None), ("3928", None)],
)
def test_parse_collector_number(cell, expected):
    assert cells.parse_collector_number(cell) == expected


@pytest.mark.parametrize(
    ("notes", "expected"),
    [
        ("Base code(s): V08N, V09N", ("V08", "V09")),
        ("New ModelBase codes: R36, R37", ("R36", "R37")),
        ("Production\xa0code(s): D30 D31", ("D30", "D31")),
        ("Base Code: C48Named Tyrrell P34", ("C48",)),
        ("Skyline R34 Base code(s):", ()),
        ("Base code(s): R61", ()),
    ],
)
def test_parse_base_codes(notes, expected):
    assert cells.parse_base_codes(notes) == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Chrome lip, black RR10SP", "RR10SP"),
        ("Red rim OH5 / Red rim MC3", "OH5 & MC3"),
        ("Front: Black AeroDisc Rear: Gold AeroDisc", "AeroDisc"),
        ('"RADIAL TIRES" BF Goodrich TRR', "TRR"),
        ("Gold 6SP BLING", "6SP BLING"),
        ("N/A", None),
    ],
)
def test_parse_wheel_type(cell, expected):
    assert cells.parse_wheel_type(cell) == expected


@pytest.mark.parametrize("suffix", ["", "/revision/latest/scale-to-width-down/800?cb=1"])
def test_image_url_is_a_small_https_rendition(suffix):
    url = cells.parse_image_url(f"http:{IMAGE_PATH}/Car.jpg{suffix}")

    assert url == f"https:{IMAGE_PATH}/Car.jpg/revision/latest/scale-to-width-down/480"


@pytest.mark.parametrize(
    "cell", [f"https:{IMAGE_PATH}/Image_Not_Available.jpg", "https://example.com/Car.jpg", ""]
)
def test_placeholder_or_external_image_is_dropped(cell):
    assert cells.parse_image_url(cell) is None
