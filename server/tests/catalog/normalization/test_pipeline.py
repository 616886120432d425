import pytest
from hypothesis import given
from hypothesis import strategies as st

from castmark.catalog.drafts import CastingDraft
from castmark.catalog.normalization.pipeline import normalize_snapshot
from castmark.catalog.snapshot import ROW_COLUMNS, SnapshotCasting
from tests.catalog.snapshots import (
    SUPRA,
    build_list_row,
    build_page_row,
    build_snapshot,
    build_super_rows,
)


def normalize_rows(*rows):
    return normalize_snapshot(build_snapshot(rows)).releases


class TestMerging:
    def test_minor_variations_are_one_release(self):
        [release] = normalize_rows(
            build_page_row(color="Metallic Grey", wheel_type="PR5", notes="Base code: S10, S08"),
            build_page_row(color="Metalflake Gray", wheel_type="5SP", notes="Base code: S08"),
        )

        assert (release.wheel_type, release.base_codes) == ("PR5 or 5SP", ("S08", "S10"))

    def test_row_without_color_joins_the_row_with_one(self):
        [release] = normalize_rows(build_page_row(color=""), build_page_row(color="Red"))

        assert release.color == "Red"

    @pytest.mark.parametrize(
        "difference",
        [
            {"color": "Blue"},
            {"year": "2024"},
            {"toy_number": "HKG88"},
            {"casting_page": "Bone Shaker"},
            {"series": "Shell Promo"},
            {"notes": "Team #: 42"},
            {"notes": "Chase Base code(s): B20"},
        ],
    )
    def test_major_difference_makes_two_releases(self, difference):
        row = build_page_row(series="Pro Racing")

        assert len(normalize_rows(row, row._replace(**difference))) == 2

    def test_series_distinguishes_rows_without_toy_number(self):
        rows = [build_page_row(toy_number="", series=name) for name in ("Sizzlers", "Revvers")]

        assert len(normalize_rows(*rows)) == 2

    def test_image_distinguishes_rows_without_toy_number_and_color(self):
        row = build_page_row(toy_number="", color="", series="Racing Selects")
        image_directory = "https://static.wikia.nocookie.net/hotwheels/images/a/ab"
        rows = [row._replace(image_url=f"{image_directory}/{number}.jpg") for number in (6, 44)]

        assert len(normalize_rows(*rows)) == 2


class TestYearLists:
    def test_list_adds_a_release_that_the_page_lacks(self):
        [release] = normalize_rows(build_list_row(series="HW Dirt\nNew!", series_number="1/10"))

        assert (release.toy_number, release.series) == ("HKG87", "HW Dirt 1/10")

    def test_collector_number_gets_the_total_of_its_year(self):
        releases = normalize_rows(
            build_page_row(collector_number="167/250"),
            build_list_row(collector_number="167"),
            build_list_row(toy_number="HKG27", collector_number="001"),
        )

        assert {release.collector_number for release in releases} == {"167/250", "001/250"}

    def test_toy_number_on_the_page_of_another_casting_is_one_release(self):
        [release] = normalize_rows(build_page_row(), build_list_row(casting_page="Celica Supra"))

        assert release.casting_name == SUPRA

    def test_list_corrects_a_mistyped_toy_number(self):
        [release] = normalize_rows(
            build_page_row(toy_number="HGK87", collector_number="167/250"),
            build_list_row(collector_number="167"),
        )

        assert release.toy_number == "HKG87"

    def test_list_corrects_a_wrong_year(self):
        [release] = normalize_rows(build_page_row(year="2019"), build_list_row())

        assert release.year == 2023

    def test_reissue_on_a_later_list_is_the_same_release(self):
        [release] = normalize_rows(
            build_page_row(year="1982", toy_number="3250"),
            build_list_row(year="1982", toy_number="3250"),
            build_list_row(year="1983", toy_number="3250"),
        )

        assert release.year == 1982

    def test_store_marker_makes_an_exclusive(self):
        list_row = build_list_row(series="HW Dirt\nKroger Exclusive")

        [release] = normalize_rows(build_page_row(), list_row)

        assert release.line == "exclusive"

    def test_unlisted_release_with_rubber_tires_is_premium(self):
        [release] = normalize_rows(build_page_row(wheel_type="RR5SP"))

        assert release.line == "premium"


class TestChaseStatus:
    def test_marker_in_the_section_counts(self):
        list_row = build_list_row(section="Hot Wheels Treasure Hunts", series="HW Dirt")

        [release] = normalize_rows(build_page_row(), list_row)

        assert release.line == "treasureHunt"

    def test_casting_page_alone_makes_no_super(self):
        page_row, _ = build_super_rows()

        [release] = normalize_rows(page_row)

        assert release.line == "mainline"

    def test_super_with_the_toy_number_and_color_of_its_regular_version_stays_apart(self):
        values = {"year": "2008", "toy_number": "M6975"}

        releases = normalize_rows(
            build_page_row(**values, series="Treasure Hunts", wheel_type="5SP"),
            build_page_row(**values, series="Trea$ure Hunt$", wheel_type="RR5SP"),
            build_list_row(**values, series="Treasure Hunts"),
            build_list_row(year="2008", toy_number="M6975S", series="Super Treasure Hunts"),
        )

        assert {(release.toy_number, release.line, release.wheel_type) for release in releases} == {
            ("M6975", "treasureHunt", "5SP"),
            ("M6975S", "superTreasureHunt", "RR5SP"),
        }

    def test_notes_that_mention_the_super_do_not_merge_with_it(self):
        regular_row = build_page_row(notes="Has the graphics of the Super Treasure Hunt")

        releases = normalize_rows(regular_row, *build_super_rows())

        assert {release.color for release in releases} == {"Red", "Spectraflame red"}

    def test_pack_car_with_the_toy_number_of_a_treasure_hunt_is_not_one(self):
        releases = normalize_rows(
            build_page_row(series="Favorites 5-Pack", color="Yellow"),
            build_page_row(series="Treasure Hunts", color="Purple"),
            build_list_row(series="Treasure Hunts"),
        )

        lines = {release.color: release.line for release in releases}
        assert lines == {"Yellow": "multipack", "Purple": "treasureHunt"}

    def test_color_variations_of_a_chase_car_are_one_release(self):
        [release] = normalize_rows(
            build_page_row(color="Lime"),
            build_page_row(color="Dark Green"),
            build_list_row(series="HW Rescue\nTreasure Hunt"),
        )

        assert release.color == "Lime or dark green"

    def test_super_without_toy_number_stays_apart_from_its_regular_version(self):
        super_row = build_list_row(toy_number="", series="TBD\nSuper Treasure Hunt")

        releases = normalize_rows(build_page_row(), build_list_row(), super_row)

        lines = {release.toy_number: release.line for release in releases}
        assert lines == {"HKG87": "mainline", None: "superTreasureHunt"}

    def test_super_does_not_take_the_unlisted_regular_version_of_its_collector_number(self):
        _, super_row = build_super_rows(collector_number="167")

        releases = normalize_rows(build_page_row(collector_number="167/250"), super_row)

        colors = {release.toy_number: release.color for release in releases}
        assert colors == {"HKG87": "Red", "HKL08": None}

    def test_two_supers_of_one_casting_and_year_keep_their_own_rows(self):
        page_row, list_row = build_super_rows(toy_number="HKL09")

        releases = normalize_rows(
            *build_super_rows(), page_row._replace(color="Spectraflame Blue"), list_row
        )

        colors = {release.toy_number: release.color for release in releases}
        assert colors == {"HKL08": "Spectraflame red", "HKL09": "Spectraflame blue"}

    def test_corrections_remove_a_repeated_super(self):
        values = {"casting_page": "Ratbomb", "year": "2010", "series": "Super Treasure Hunt"}

        [release] = normalize_rows(
            build_list_row(**values, toy_number="R7449"),
            build_list_row(**values, toy_number="R4749"),
        )

        assert release.toy_number == "R7449"


class TestCastings:
    def test_casting_combines_its_page_and_its_printed_names(self):
        page = SnapshotCasting(
            SUPRA, "2019 - Present", "HKG87; HKG90", "Celica Supra|82 Toyota Supra"
        )
        rows = [
            build_page_row(notes="Named Supra Mk2 Base code(s): S08"),
            build_list_row(listed_name="Gold Supra (2nd Color - Zamac)"),
        ]

        assert normalize_snapshot(build_snapshot(rows, [page])).castings == [
            CastingDraft(
                SUPRA, 2019, ("Celica Supra", "Gold Supra", "Supra Mk2"), ("HKG87", "HKG90")
            )
        ]

    @pytest.mark.parametrize("title", ["Celica Supra", "’82 Toyota-Supra"])
    def test_list_link_resolves_through_a_redirect_or_another_spelling(self, title):
        rows = [build_page_row(), build_list_row(casting_page=title, toy_number="JJK28")]
        snapshot = build_snapshot(rows, [SnapshotCasting(SUPRA, redirects="Celica Supra")])

        assert [casting.name for casting in normalize_snapshot(snapshot).castings] == [SUPRA]


def test_skipped_rows_are_counted_by_reason():
    rows = [
        build_page_row(year="?"),
        build_page_row(year=""),
        build_page_row(toy_number="", color=""),
        build_list_row(casting_page=""),
    ]

    assert normalize_snapshot(build_snapshot(rows)).skipped_row_counts == {
        "no year": 2,
        "no toy number, series or color": 1,
        "no casting": 1,
    }


@given(st.dictionaries(st.sampled_from(ROW_COLUMNS), st.text()))
def test_any_row_is_a_release_or_a_skipped_row(cells):
    draft = normalize_snapshot(build_snapshot([build_page_row()._replace(**cells)]))

    assert len(draft.releases) + draft.skipped_row_counts.total() == 1
