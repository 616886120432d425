import pytest

from castmark.catalog.colors import classify_color


@pytest.mark.parametrize(
    ("color", "expected"),
    [
        ("Spectraflame Red", "red"),
        ("Metalflake dark grey", "gray"),
        ("ZAMAC", "silver"),
        ("Giallo Orion", "yellow"),
        ("Lime", "green"),
        ("Lime yellow", "yellow"),
        ("Black & white", "black"),
        ("Copper & silver", "brown"),
        ("Light & dark blue", "blue"),
        ("Clear", "other"),
        ("", "other"),
    ],
)
def test_classify_color(color, expected):
    assert classify_color(color) == expected
