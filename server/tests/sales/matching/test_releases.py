import pytest

from castmark.sales.matching.classifier import TitleClassifier
from tests.factories import build_casting, build_catalog, build_release

UNIQUE_CASES = {
    "toy number alone": ("HKG87", "HKG87"),
    "collector number": ("'82 Toyota Supra 190/250", "JJK28"),
    "collector number after a hash": ("'82 Toyota Supra #190", "JJK28"),
    "position in a series": ("'82 Toyota Supra 8/10", "JJK28"),
    "series": ("'87 Buick Regal GNX Boulevard", "GRL94"),
    "series with other spacing": ("Skyline GTR R34 Nightburnerz", "DHP63"),
    "casting name with other spacing": ("Ferrari F-40 Competizione black", "JJJ31"),
    "name without its make": ("2025 Mustang GTD", "HYW19"),
    "partial name with a chase claim": ("Ferrari F40 Super Treasure Hunt", "JJM17"),
    "chase words in another order": ("Ford Mustang GTD Treasure Hunt SUPER", "JJM16"),
    "Treasure Hunt without a claim": ("'87 Buick Regal GNX purple", "JJM00"),
    "premium chase with a claim": ("'55 Chevy Bel Air Gasser Thrill Climbers chase", "JKF27"),
    "copyright year with a number": ("2025 Ford Mustang GTD 43/250", "JJJ14"),
    "old copyright year with a number": ("2023 '87 Buick Regal GNX 9/250", "JJM00"),
    "old copyright year with series and color": ("Custom Otto orange Dream Garage 2021", "HTB49"),
    "race number beside the collector number": ("Ferrari F40 Competizione #40 63/250", "JJJ31"),
    "carded car that a pack also has": ("2026 Ferrari F40 Competizione", "JJJ31"),
    "trim in the color of a recolor": ("2024 Custom Otto orange w/ white", "HTB49"),
    "copyright year with a chase claim": ("2025 Ford Mustang GTD STH", "JJM16"),
    "model year that the name lacks": ("1999 Nissan Skyline GT-R R34 red", "DHP63"),
    "model year repeated as release year": ("2020 Mainline 2020 Ram 1500 Rebel", "GHB31"),
    "short release year": ("Treasure Hunts '07 '69 Pontiac GTO", "K7612"),
    "rubber tires on an early Treasure Hunt": ("'67 Camaro Treasure Hunt Real Riders", "13351"),
    "related make": ("2020 Dodge Ram 1500 Rebel white", "HTC52"),
    "similar color": ("2025 Ford Mustang GTD silver", "HYW19"),
    "color of a part": ("Volvo P1800 Gasser green red interior", "HKG27"),
    "store": ("2020 Ram 1500 Rebel red Target exclusive", "HYY42"),
    "emoji and praise": ("🔥 2026 Ford Mustang GTD 🔴 super rare", "JJJ14"),
}
AMBIGUOUS_CASES = {
    "two recolors fit": "2023 Volvo P1800 Gasser 1/250",
    "model year is no release year": "2020 Ram 1500 Rebel red",
    "other model year": "1995 '69 Camaro Treasure Hunt",
    "redline by its color alone": "Custom Camaro olive",
    "other year": "2021 '82 Toyota Supra silver",
    "adjacent year without confirmation": "2025 '82 Toyota Supra silver",
    "other color": "2026 '82 Toyota Supra green",
    "second color": "2026 Ford Mustang GTD blue and gray",
    "colors of two recolors": "2024 Custom Otto orange white",
    "three colors with a chase claim": "'87 Buick Regal GNX Treasure Hunt purple red gray",
    "old copyright year with only a series": "2023 '87 Buick Regal GNX Nightspeed",
    "ZAMAC is not silver": "2026 '82 Toyota Supra ZAMAC",
    "other collector number": "2026 '82 Toyota Supra 12/250",
    "other number in the series": "'87 Buick Regal GNX Boulevard #12",
    "other series": "2026 '82 Toyota Supra Boulevard",
    "second series beside a chase claim": "'87 Buick Regal GNX Treasure Hunt & Boulevard",
    "other store": "2015 '55 Chevy Bel Air Gasser Target exclusive",
    "rubber tires on a mainline": "2026 Ford Mustang GTD real riders",
    "Super paint on a mainline": "2026 Ford Mustang GTD spectraflame blue",
    "incomplete Super claim": "2026 Ford Mustang GTD super",
    "Super toy number without a claim": "Ford Mustang GTD JJM16",
    "Super claim for a Treasure Hunt": "'87 Buick Regal GNX Super Treasure Hunt",
    "Treasure Hunt claim for a Super": "2026 Ford Mustang GTD Treasure Hunt",
    "premium chase without a claim": "'55 Chevy Bel Air Gasser Thrill Climbers",
    "partial name with weak evidence": "Competizione black",
}


@pytest.mark.parametrize(("title", "expected"), UNIQUE_CASES.values(), ids=UNIQUE_CASES)
def test_title_identifies_one_release(classifier, title, expected):
    result = classifier.classify_title(f"Hot Wheels {title}", "New")

    assert result.rejection_reason is None
    assert result.release.toy_number == expected


@pytest.mark.parametrize("title", AMBIGUOUS_CASES.values(), ids=AMBIGUOUS_CASES)
def test_title_identifies_no_release(classifier, title):
    result = classifier.classify_title(f"Hot Wheels {title}", "New")

    assert result == (None, None, "ambiguous_release")


def test_casting_outside_the_catalog_is_unknown(classifier):
    result = classifier.classify_title("Hot Wheels 2023 Bone Shaker red", "New")

    assert result.rejection_reason == "unknown_release"


def test_exact_shade_decides_within_a_color_family(classifier):
    result = classifier.classify_title("Hot Wheels Redline Custom Camaro olive loose", "")

    assert result.release.color == "Spectraflame olive"


def test_color_of_a_part_of_the_release_is_not_its_body_color():
    releases = [
        build_release(id="red body", color="Maroon"),
        build_release(id="red roof", color="Blue with red roof", color_family="blue"),
    ]
    classifier = TitleClassifier(build_catalog([build_casting()], releases))

    result = classifier.classify_title("Hot Wheels '82 Toyota Supra red", "New")

    assert result.release.id == "red body"


def test_alias_names_its_casting():
    catalog = build_catalog([build_casting(aliases=["Celica XX"])], [build_release()])

    result = TitleClassifier(catalog).classify_title("Hot Wheels Celica XX", "New")

    assert result.release.toy_number == "HKG87"


def test_longer_name_excludes_the_name_that_it_contains():
    castings = [build_casting(id=name, name=name) for name in ("Porsche 911", "Porsche 911 Rallye")]
    releases = [
        build_release(toy_number="BBB01", casting_id="Porsche 911", year=2020),
        build_release(toy_number="BBB02", casting_id="Porsche 911 Rallye", year=2025),
    ]
    classifier = TitleClassifier(build_catalog(castings, releases))

    assert classifier.classify_title("Hot Wheels 2020 Porsche 911 Rallye", "New").release is None


def build_porsche_classifier(line_by_name):
    """Build a classifier whose castings have one 2025 release each, with the name as its id."""
    castings = [build_casting(id=name, name=f"Porsche {name}") for name in line_by_name]
    releases = [
        build_release(id=name, casting_id=name, year=2025, line=line)
        for name, line in line_by_name.items()
    ]
    return TitleClassifier(build_catalog(castings, releases))


def test_partial_name_that_fits_two_castings_is_ambiguous():
    classifier = build_porsche_classifier(
        {"911 GT3 Cup": "mainline", "911 GT3 RS Weissach Clubsport": "mainline"}
    )

    result = classifier.classify_title("Hot Wheels 2025 Porsche 911 GT3", "New")

    assert result.rejection_reason == "ambiguous_release"


def test_chase_name_within_the_name_of_another_chase_car_is_ambiguous():
    classifier = build_porsche_classifier({"911": "treasureHunt", "911 GT3 RS": "treasureHunt"})

    result = classifier.classify_title("Hot Wheels Porsche 911 Treasure Hunt", "New")

    assert result.rejection_reason == "ambiguous_release"


def test_chase_claim_and_year_identify_a_shortened_name():
    classifier = build_porsche_classifier({"911": "mainline", "911 Rallye": "superTreasureHunt"})

    result = classifier.classify_title("Hot Wheels 2025 Porsche 911 STH", "New")

    assert result.release.id == "911 Rallye"


def test_chase_claim_alone_does_not_identify_a_shortened_name():
    classifier = build_porsche_classifier({"911": "mainline", "911 Rallye": "superTreasureHunt"})

    result = classifier.classify_title("Hot Wheels Porsche 911 STH", "New")

    assert result.rejection_reason == "ambiguous_release"


def test_other_product_series_contradicts_a_matching_year_and_color():
    releases = [
        build_release(id="mainline", year=2025, color="Red"),
        build_release(id="monster truck", year=2019, series="Monster Trucks"),
    ]
    classifier = TitleClassifier(build_catalog([build_casting()], releases))

    result = classifier.classify_title("Hot Wheels Monster Trucks 2025 '82 Toyota Supra red", "New")

    assert result.rejection_reason == "ambiguous_release"


def test_name_that_ends_in_custom_after_a_qualifier_is_no_custom():
    catalog = build_catalog([build_casting(name="Toyota Supra (A60) Custom")], [build_release()])

    result = TitleClassifier(catalog).classify_title("Hot Wheels Toyota Supra A60 Custom", "New")

    assert result.rejection_reason is None


def test_retired_release_is_not_a_candidate():
    releases = [build_release(id="retired", is_retired=True), build_release(id="current")]
    classifier = TitleClassifier(build_catalog([build_casting()], releases))

    assert classifier.classify_title("Hot Wheels '82 Toyota Supra", "New").release.id == "current"
