import pytest

from castmark.identification.base_ranking import rank_base
from tests.factories import build_casting, build_release
from tests.identification.support import build_index, build_lines, list_reasons, list_release_ids

INDEX = build_index(
    [
        build_release(toy_number="L9929", casting_id="fish", year=2008, base_codes=["A12"]),
        build_release(toy_number="JJM12", casting_id="fish", year=2026),
        build_release(toy_number="GTB37", casting_id="camaro", year=2021),
        build_release(
            toy_number="GTD01",
            casting_id="camaro",
            year=2021,
            line="superTreasureHunt",
            base_codes=["P20"],
        ),
        build_release(toy_number="1186", casting_id="first-cougar", year=2002),
        build_release(toy_number="C1993", casting_id="second-cougar", year=2014),
    ],
    [
        build_casting(id="fish", name="Fast Fish", first_year=2008, casting_numbers=["L9929"]),
        build_casting(id="camaro", name="'70 Chevy Camaro RS", casting_numbers=["J2829"]),
        build_casting(id="first-cougar", name="'68 Cougar (2002)", first_year=2002),
        build_casting(id="second-cougar", name="'68 Cougar (2014)", first_year=2014),
    ],
)


def rank_texts(*texts, **line_options):
    return rank_base(INDEX, build_lines(*texts, **line_options))


def test_number_identifies_the_casting_and_not_its_first_release():
    matches = rank_texts("L9929", "MATTEL")
    assert list_reasons(matches) == [("JJM12", "castingNumber"), ("L9929", "castingNumber")]


def test_retooled_base_matches_by_a_later_toy_number():
    assert list_reasons(rank_texts("GTB37", "MATTEL"))[0] == ("GTB37", "castingNumber")


def test_name_overrides_a_number_misread_as_that_of_another_casting():
    castings = [
        build_casting(id="fish", name="Fast Fish", casting_numbers=["L9929"]),
        build_casting(id="audi", name="Audi R8", casting_numbers=["L9928"]),
    ]
    releases = [build_release(id=casting.id, casting_id=casting.id) for casting in castings]
    lines = build_lines("FAST FISH", "L9928", "MATTEL")
    assert list_release_ids(rank_base(build_index(releases, castings), lines)) == ["fish"]


def test_base_code_selects_the_release():
    assert list_reasons(rank_texts("FAST FISH TM", "A12"))[0] == ("L9929", "baseCode")


def test_base_code_does_not_move_a_super_above_its_regular_version():
    assert list_release_ids(rank_texts("J2829", "MATTEL", "P20")) == ["GTB37", "GTD01"]


def test_copyright_year_selects_among_castings_of_the_same_name():
    assert list_release_ids(rank_texts("'68 COUGAR", "(C)2001 MATTEL")) == ["1186"]


def test_name_matches_without_the_make():
    assert list_reasons(rank_texts("'70 CAMARO RS TM GM"))[0] == ("GTB37", "castingName")


@pytest.mark.parametrize("text", ["1186 MJ, 1, NL", "C1993 MATTEL", "L9929", "A12 MATTEL"])
def test_stray_number_is_no_match(text):
    assert rank_texts(text) == []


def test_one_word_of_an_unknown_name_is_no_match():
    index = build_index([build_release()], [build_casting(name="Corvette")])
    assert rank_base(index, build_lines("'98 CHEVROLET CORVETTE", "MATTEL")) == []


@pytest.mark.parametrize(("year", "expected_ids"), [(2007, ["L9929", "JJM12"]), (1999, [])])
def test_approximate_name_must_fit_the_copyright_year(year, expected_ids):
    assert list_release_ids(rank_texts("FAST FISN", f"{year} MATTEL")) == expected_ids


def test_misread_matchbox_logo_is_not_a_casting_name():
    index = build_index([build_release()], [build_casting(name="Mach Go")])
    assert rank_base(index, build_lines("MATCHGO", "MATTEL")) == []


def test_number_with_low_confidence_is_no_match():
    assert rank_texts("L9929", "MATTEL", confidence=0.6) == []


@pytest.mark.parametrize("text", ["MATCHBOX", "MAYCHBO", "1:64", "CHINA1:60", "MB667 THAILAND"])
def test_base_of_another_brand_is_no_match(text):
    assert rank_texts("'68 COUGAR", "MATTEL", text) == []
