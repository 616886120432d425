import pytest

from castmark.catalog.text import TOY_NUMBER_PATTERN, get_printed_toy_number, normalize_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("’67 Camaro", "67 camaro"),
        ("Lamborghini Huracán", "lamborghini huracan"),
        ("Skyline GT-R (R34)", "skyline gt r r34"),
        ("Tee'd Off", "teed off"),
    ],
)
def test_normalize_name(name, expected):
    assert normalize_name(name) == expected


@pytest.mark.parametrize("toy_number", ["6258", "13349", "K7612", "HKG27"])
def test_toy_number_pattern_matches_each_era(toy_number):
    assert TOY_NUMBER_PATTERN.fullmatch(toy_number)


@pytest.mark.parametrize("text", ["AGE12", "250", "123456", "HK27"])
def test_toy_number_pattern_rejects_other_codes(text):
    assert not TOY_NUMBER_PATTERN.fullmatch(text)


def test_printed_toy_number_has_no_super_suffix():
    assert get_printed_toy_number("K7612S") == "K7612"
