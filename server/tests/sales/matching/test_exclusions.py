import pytest

CLEAN_TITLE = "Hot Wheels 2026 Ford Mustang GTD Super Treasure Hunt"


@pytest.fixture
def get_rejection_reason(classifier):
    """Return a function that classifies CLEAN_TITLE followed by a suffix."""
    return lambda suffix: (
        classifier.classify_title(f"{CLEAN_TITLE} {suffix}", "New").rejection_reason
    )


@pytest.mark.parametrize(
    "suffix",
    ["lot", "×2", "4X", "(3)", "qty 2", "set of 2", "2 cars", "3-pack", "+ 2", "3 units", "four"],
)
def test_count_marks_a_lot(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) == "lot"


@pytest.mark.parametrize("suffix", ["- 4", "- 12", "*3", "2 new on card", "(2 included)"])
def test_number_without_a_unit_marks_a_lot(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) == "lot"


@pytest.mark.parametrize("suffix", ["Mix 2", "5 spoke", "5.2", "B-4"])
def test_number_with_another_meaning_is_clean(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) is None


@pytest.mark.parametrize("suffix", ["+ gray", "+ Boulevard"])
def test_item_after_a_plus_sign_marks_a_lot(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) == "lot"


@pytest.mark.parametrize(
    "suffix",
    ["'67 Camaro", "and Honda", "43/250, Camaro", "& F40", "JJM16 JJJ14", "#43 #63", "/ regular"],
)
def test_second_car_marks_a_lot(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) == "lot"


@pytest.mark.parametrize(
    "suffix",
    [
        "w/ mainline",
        "/Mainline",
        "w/ matching mainline",
        "& standard",
        "and regular TH",
        "and non STH",
        "long & short card",
    ],
)
def test_second_version_marks_a_lot(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) == "lot"


@pytest.mark.parametrize(
    "suffix",
    [
        "custom",
        "wheel swapped",
        "repainted",
        "resealed",
        "rechromed",
        "style",
        "replica",
        "conversion",
    ],
)
def test_modification_marks_a_custom(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) == "custom"


@pytest.mark.parametrize(
    "suffix",
    [
        "wheel error",
        "prototype",
        "signed",
        "1:18",
        "sticker",
        "card only",
        "Mini GT",
        "raffle",
        "miscut",
        "no windows",
    ],
)
def test_other_item_is_unsupported(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) == "unsupported_item"


@pytest.mark.parametrize(
    "suffix",
    [
        "x1",
        "1/64",
        "Case B",
        "new & sealed",
        "ages 3+",
        "with sticker",
        "from factory sealed set",
        "includes protector",
        "+ free protector",
        "with normal wear",
    ],
)
def test_description_of_one_car_is_clean(get_rejection_reason, suffix):
    assert get_rejection_reason(suffix) is None


def test_overlong_title_is_unsupported(get_rejection_reason):
    assert get_rejection_reason("rare " * 200) == "unsupported_item"


def test_doubted_chase_claim_is_unsupported(classifier):
    result = classifier.classify_title(f"{CLEAN_TITLE}?", "New")

    assert result.rejection_reason == "unsupported_item"


def test_title_without_the_brand_is_unsupported(classifier):
    result = classifier.classify_title("1:64 Ford Mustang GTD 2026 blue", "New")

    assert result.rejection_reason == "unsupported_item"


def test_series_name_does_not_mark_a_custom(classifier):
    result = classifier.classify_title("Hot Wheels Flying Customs Custom Otto", "New")

    assert result.rejection_reason is None
