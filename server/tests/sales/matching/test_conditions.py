import pytest

TITLE = "Hot Wheels 2026 Ford Mustang GTD"


@pytest.mark.parametrize(
    ("suffix", "expected"),
    [
        ("NIP", "carded"),
        ("never opened", "carded"),
        ("damaged card", "carded"),
        ("w/ protector", "carded"),
        ("loose w/ protector", "loose"),
        ("removed from package", "loose"),
        ("w/o card", "loose"),
        ("not on card", "loose"),
        ("no pkg", "loose"),
        ("out of pack", "loose"),
        ("blister pull", "loose"),
        ("open, mint", "loose"),
        ("never taken out of the package", "carded"),
        ("open hood", None),
        ("open to offers", None),
        ("w/ collector card", None),
        ("opened, never played with", "loose"),
        ("never played with", None),
        ("loose sealed", None),
    ],
)
def test_title_decides_the_condition(classifier, suffix, expected):
    assert classifier.classify_title(f"{TITLE} {suffix}", "Used").condition == expected


@pytest.mark.parametrize(
    ("marketplace_condition", "expected"),
    [("Brand New", "carded"), ("NEW", "carded"), ("New (Other)", None), ("Like New", None)],
)
def test_marketplace_decides_when_the_title_does_not(classifier, marketplace_condition, expected):
    assert classifier.classify_title(TITLE, marketplace_condition).condition == expected


def test_car_of_a_pack_is_never_carded(classifier):
    result = classifier.classify_title("Hot Wheels 2026 Ferrari SF90 Stradale", "New")

    assert result.rejection_reason == "unknown_condition"
