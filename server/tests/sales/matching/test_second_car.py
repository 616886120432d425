import pytest

from castmark.sales.matching.classifier import TitleClassifier
from tests.factories import build_casting, build_catalog, build_release


def build_classifier(overrides_by_name):
    """Build a classifier whose castings have one release each, with the name as its id."""
    castings = [build_casting(id=name, name=name) for name in overrides_by_name]
    releases = [
        build_release(id=name, casting_id=name, **overrides)
        for name, overrides in overrides_by_name.items()
    ]
    return TitleClassifier(build_catalog(castings, releases))


@pytest.mark.parametrize(
    ("first_name", "second_name", "title"),
    [
        ("Street Creeper", "Driftsta", "Street Creeper Driftsta"),
        ("Bone Shaker", "'55 Chevy", "Bone Shaker 55 Chevy"),
        (
            "Ferrari F40 Competizione",
            "Ferrari SF90 Stradale",
            "Ferrari F40 Competizione SF90 Stradale",
        ),
    ],
)
def test_second_name_without_a_separator_marks_a_lot(first_name, second_name, title):
    classifier = build_classifier({first_name: {}, second_name: {}})

    assert classifier.classify_title(f"Hot Wheels {title}", "New").rejection_reason == "lot"


@pytest.mark.parametrize("overrides", [{"year": 1999}, {"line": "premium"}])
def test_keyword_that_names_a_casting_of_another_year_or_line_is_no_second_car(overrides):
    classifier = build_classifier({"Porsche 356A Speedster": {}, "Outlaw": overrides})

    result = classifier.classify_title("Hot Wheels Porsche 356A Speedster Outlaw", "New")

    assert result.release.id == "Porsche 356A Speedster"


def test_second_model_without_its_make_marks_a_lot():
    classifier = build_classifier({"'18 Camaro SS": {}})

    result = classifier.classify_title("Hot Wheels 18 Camaro SS Corvette", "New")

    assert result.rejection_reason == "lot"


def test_model_beside_a_name_without_one_is_no_second_car():
    classifier = build_classifier({"Hot Bird": {}})

    assert classifier.classify_title("Hot Wheels Hot Bird Firebird", "New").release.id == "Hot Bird"


def test_synonym_of_the_model_is_no_second_car():
    classifier = build_classifier({"Kawa-Bug-A": {}, "Volkswagen Beetle": {}})

    result = classifier.classify_title("Hot Wheels Kawa-Bug-A VW Beetle", "New")

    assert result.release.id == "Kawa-Bug-A"


def test_synonym_after_a_conjunction_marks_a_lot():
    classifier = build_classifier({"Kawa-Bug-A": {}, "Volkswagen Beetle": {}})

    result = classifier.classify_title("Hot Wheels Kawa-Bug-A & VW Beetle", "New")

    assert result.rejection_reason == "lot"


def test_keyword_that_completes_another_name_is_no_second_car():
    classifier = build_classifier({"'94 Audi Avant RS2": {}, "Audi Quattro": {}})

    result = classifier.classify_title("Hot Wheels '94 Audi Avant RS2 red Quattro", "New")

    assert result.release.id == "'94 Audi Avant RS2"
