import re

import pytest

from castmark.catalog.snapshot import SnapshotCasting
from tests.catalog.snapshots import SUPRA, build_list_row, build_page_row, build_super_rows

ROW = build_page_row(series="HW: The '80s 10/10")
NEW_TITLE = "Toyota Celica Supra"


def find_release(releases, release_id):
    return next(release for release in releases if release.id == release_id)


def test_id_is_short_and_url_safe(import_rows):
    [release] = import_rows(ROW)

    assert re.fullmatch("[a-z2-7]{8}", release.id)


@pytest.mark.parametrize(
    "earlier_cells",
    [
        {"color": ""},
        {"toy_number": ""},
        {"color": "", "toy_number": ""},
        {"color": "Dark Red"},
        {"toy_number": "HGK87"},
        {"year": "2022"},
        {"series": "The Eighties"},
        {"casting_page": "Supra"},
        {"casting_page": "Supra", "color": ""},
    ],
    ids=str,
)
def test_id_survives_a_wiki_edit(import_rows, earlier_cells):
    [earlier] = import_rows(ROW._replace(**earlier_cells))

    [later] = import_rows(ROW)

    assert (later.id, later.casting_id) == (earlier.id, earlier.casting_id)


def test_redirect_keeps_the_id_when_nothing_else_is_equal(import_rows):
    [earlier] = import_rows(build_list_row(toy_number="", series="TBD"))

    [later] = import_rows(
        ROW._replace(casting_page=NEW_TITLE), castings=[SnapshotCasting(NEW_TITLE, redirects=SUPRA)]
    )

    assert later.id == earlier.id


def test_rename_without_redirect_keeps_the_id_of_a_release_that_has_only_a_series(import_rows):
    row = ROW._replace(toy_number="", color="")
    [earlier] = import_rows(row)

    [later] = import_rows(row._replace(casting_page=NEW_TITLE))

    assert later.id == earlier.id


def test_announced_super_keeps_its_id_when_both_versions_appear(import_rows):
    [announced] = import_rows(build_list_row(toy_number="", series="TBD\nSuper Treasure Hunt"))

    releases = import_rows(ROW, *build_super_rows())

    assert find_release(releases, announced.id).toy_number == "HKL08"


def test_super_keeps_its_id_when_the_list_marks_it_late(import_rows):
    page_row, list_row = build_super_rows()
    [unlisted] = import_rows(page_row)

    [listed] = import_rows(page_row, list_row)

    assert listed.id == unlisted.id


def test_super_does_not_inherit_the_id_of_its_regular_version(import_rows):
    [regular] = import_rows(build_page_row(toy_number="", series="HW: The '80s"))

    releases = import_rows(*build_super_rows())

    assert find_release(releases, regular.id).is_retired


def test_new_color_does_not_take_the_id_of_an_edited_one(import_rows):
    [red] = import_rows(ROW)

    releases = import_rows(ROW._replace(color="Blue"), ROW._replace(color="Dark Red"))

    assert find_release(releases, red.id).color == "Dark red"


def test_cars_of_one_pack_do_not_exchange_ids(import_rows):
    remaining_row = ROW._replace(casting_page="Deora", color="Green")
    earlier = import_rows(ROW, remaining_row)
    [supra] = [release for release in earlier if release.color == "Red"]

    later = import_rows(ROW._replace(casting_page="Bone Shaker", color="Blue"), remaining_row)

    assert find_release(later, supra.id).is_retired


def test_castings_with_one_slug_get_distinct_ids(import_rows):
    releases = import_rows(ROW._replace(casting_page="2 Cool"), ROW._replace(casting_page="2-Cool"))

    assert {release.casting_id for release in releases} == {"2-cool", "2-cool-2"}
