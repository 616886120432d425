import pytest

from castmark.identification.card_evidence import collect_card_evidence
from castmark.identification.card_ranking import rank_card
from tests.factories import build_casting, build_release
from tests.identification.support import build_index, build_lines, list_reasons, list_release_ids

NAME = "'82 TOYOTA SUPRA"
CASTINGS = [
    build_casting(aliases=["Celica Supra Mk2"]),
    build_casting(id="fish", name="Fast Fish"),
    build_casting(id="bot", name="Bot Wheels"),
    build_casting(id="mario", name="Mario"),
    build_casting(id="cool", name="Cool-One (1976)"),
    build_casting(id="beast", name="Street Beast"),
    build_casting(id="second-fish", name="Fast Fish 2"),
]
RED = build_release(toy_number="HKG87", collector_number="167/250", series="Then and Now 3/10")
NEWER = build_release(toy_number="HTB12", year=2024, collector_number="012/250")
FISH = build_release(toy_number="HKG37", casting_id="fish")


def rank_texts(*texts, releases=(RED, NEWER, FISH), color_weights=None, **line_options):
    index = build_index(list(releases), CASTINGS)
    evidence = collect_card_evidence(index.names, build_lines(*texts, **line_options))
    return rank_card(index, evidence, color_weights or {})


def test_toy_number_match_precedes_the_other_releases_of_its_casting():
    assert list_reasons(rank_texts("HKG87-N9C0")) == [
        ("HKG87", "toyNumber"),
        ("HTB12", "sameCasting"),
    ]


@pytest.mark.parametrize("text", ["HKGB7-N9C0", "HK687-N9", "HKG87N9C0", "HKG87 N9C0", "HKG87-"])
def test_toy_number_is_found_despite_ocr_confusions(text):
    assert list_reasons(rank_texts(text))[0] == ("HKG87", "toyNumber")


def test_toy_number_one_character_away_is_no_match():
    assert rank_texts("HKG88-N9C0") == []


def test_toy_number_with_low_confidence_is_no_match():
    assert rank_texts("HKG87-N9C0", confidence=0.6) == []


def test_name_overrides_a_toy_number_misread_as_that_of_another_casting():
    assert list_reasons(rank_texts("HKG37-N9C0", NAME))[0] == ("HKG87", "castingName")


def test_toy_number_overrides_the_name_of_an_unrelated_casting():
    assert list_release_ids(rank_texts("HTB12-N9C0", "MATTEL", "FAST FISH"))[0] == "HTB12"


@pytest.mark.parametrize("context", [NAME, "MATTEL"])
def test_toy_number_without_suffix_matches_in_context(context):
    assert list_reasons(rank_texts("HKG87", context))[0] == ("HKG87", "toyNumber")


def test_numeric_toy_number_matches_with_its_suffix():
    releases = [build_release(toy_number="29285")]
    assert list_release_ids(rank_texts("29285-0910", releases=releases)) == ["29285"]


@pytest.mark.parametrize(
    ("toy_number", "text"),
    [
        ("HKG87", "HKG87"),
        ("N3758", "ASST. N3758-9993"),
        ("L2593", "L2593-9993"),
        ("41048", "HEBRON KY 41048-0229"),
        ("90245", "90245-5012"),
        ("27084", "0 27084 12013 4"),
        ("2014", "2014-2015"),
    ],
)
def test_stray_number_is_no_match(toy_number, text):
    assert rank_texts(text, releases=[build_release(toy_number=toy_number)]) == []


def test_multipack_number_lists_each_car():
    releases = [build_release(id=name, casting_id=name) for name in ("fish", "bot")]
    assert list_release_ids(rank_texts("HKG87-N9C0", releases=releases)) == ["fish", "bot"]


def test_retired_release_is_no_match():
    assert rank_texts("HKG87-N9C0", NAME, releases=[build_release(is_retired=True)]) == []


def test_super_is_first_by_its_own_toy_number():
    releases = [RED, build_release(toy_number="HKL08", line="superTreasureHunt")]
    assert list_release_ids(rank_texts("HKL08-N9C0", releases=releases))[0] == "HKL08"


def test_treasure_hunt_precedes_the_super_that_prints_the_same_number():
    releases = [
        build_release(toy_number="K7612S", line="superTreasureHunt"),
        build_release(toy_number="K7612", line="treasureHunt"),
    ]
    matches = rank_texts("K7612-0910", releases=releases)
    assert list_reasons(matches) == [("K7612", "toyNumber"), ("K7612S", "toyNumber")]


def test_color_does_not_move_a_super_above_its_regular_version():
    changes = {"id": "super", "line": "superTreasureHunt", "color_family": "blue"}
    releases = [RED.model_copy(update=changes), RED]
    matches = rank_texts(NAME, "167/250", releases=releases, color_weights={"blue": 1})
    assert list_release_ids(matches) == ["HKG87", "super"]


def test_color_orders_releases_with_the_same_collector_number():
    releases = [RED, RED.model_copy(update={"id": "blue", "color_family": "blue"})]
    matches = rank_texts(NAME, "167/250", releases=releases, color_weights={"blue": 1})
    assert list_release_ids(matches) == ["blue", "HKG87"]


@pytest.mark.parametrize("text", ["167/250", "1677250"])
def test_collector_number_selects_the_release(text):
    assert list_reasons(rank_texts(NAME, text))[0] == ("HKG87", "collectorNumber")


def test_collector_number_ignores_leading_zeros():
    assert list_reasons(rank_texts(NAME, "12/250"))[0] == ("HTB12", "collectorNumber")


def test_collector_number_alone_is_no_match():
    assert rank_texts("167/250") == []


def test_collector_number_and_series_match_without_a_name():
    assert list_reasons(rank_texts("167/250", "THEN AND NOW"))[0] == ("HKG87", "collectorNumber")


def test_series_selects_the_release():
    assert list_reasons(rank_texts(NAME, "THEN AND NOW"))[0] == ("HKG87", "castingName")


@pytest.mark.parametrize(
    "text",
    [
        NAME,
        "82T0YOTASUPRA",
        "1982 TOYOTA SUPRA",
        "CELICA SUPRA MK2",
        f"{NAME} / PERSONNALISE",
        f"LIMITED EDITION! {NAME}",
    ],
)
def test_name_alone_lists_the_newest_release_first(text):
    assert list_release_ids(rank_texts(text)) == ["HTB12", "HKG87"]


def test_name_can_span_two_adjacent_lines():
    assert list_release_ids(rank_texts("FAST", "FISH", "MATTEL", line_spacing=22)) == ["HKG37"]


def test_name_matches_without_the_wiki_qualifier():
    releases = [build_release(casting_id="cool")]
    assert list_release_ids(rank_texts("HOTWHEELS", "COOL-ONE", releases=releases)) == ["HKG87"]


def test_logo_is_not_a_casting_name():
    assert rank_texts("HOTWHEELS", releases=[build_release(casting_id="bot")]) == []


def test_logo_is_not_a_series_name():
    releases = [build_release(year=2000, series="2000 Hot Wheels"), NEWER]
    assert list_release_ids(rank_texts("HOTWHEELS", NAME, releases=releases))[0] == "HTB12"


def test_short_name_without_a_number_or_series_is_no_match():
    assert rank_texts("HOTWHEELS", "MARIO", releases=[build_release(casting_id="mario")]) == []


@pytest.mark.parametrize("text", ["MATCHBOX", "MAYCHBOX", "TOMICA PREMIUM", "95/125"])
def test_other_brand_is_no_match(text):
    assert rank_texts(text, NAME) == []


def test_mention_of_another_brand_does_not_reject_a_toy_number():
    assert list_release_ids(rank_texts("HKG87-N9C0", "FITS MATCHBOX SETS"))[0] == "HKG87"


def test_short_name_overrides_a_misread_toy_number():
    assert list_reasons(rank_texts("HKG87-N9C0", "FAST FISH"))[0] == ("HKG37", "castingName")


def test_short_name_confirms_a_toy_number_without_suffix():
    releases = [build_release(toy_number="4362", casting_id="fish")]
    assert list_reasons(rank_texts("4362", "FAST FISH", releases=releases)) == [
        ("4362", "toyNumber")
    ]


def test_series_position_confirms_a_short_name():
    releases = [build_release(casting_id="fish", series="Team Wheels 4/5")]
    assert list_release_ids(rank_texts("FAST FISH", "4/5", releases=releases)) == ["HKG87"]


def test_modern_collector_number_does_not_match_an_old_release():
    releases = [build_release(year=2001, collector_number="105")]
    assert list_reasons(rank_texts(NAME, "105/250", releases=releases)) == [
        ("HKG87", "castingName")
    ]


def build_series(series):
    return [
        build_release(id=casting_id, casting_id=casting_id, series=series)
        for casting_id in ("fish", "bot", "mario", "cool")
    ]


def test_series_name_does_not_match_a_similar_casting_name():
    releases = [*build_series("Street Beasts"), build_release(casting_id="beast")]
    assert rank_texts("HOTWHEELS", "STREET BEASTS", releases=releases) == []


def test_name_outranks_a_casting_that_is_named_like_the_series():
    releases = [*build_series("Street Beast"), build_release(casting_id="beast")]
    matches = rank_texts("HOTWHEELS", "STREET BEAST", "MARIO", releases=releases)
    assert list_release_ids(matches) == ["mario"]


def test_exact_name_does_not_match_a_longer_name():
    assert rank_texts("FAST FISH", releases=[FISH, build_release(casting_id="second-fish")]) == []
