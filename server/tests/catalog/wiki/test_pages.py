import pytest

from castmark.catalog.snapshot import SnapshotCasting, SnapshotRow
from castmark.catalog.wiki.client import WikiPage
from castmark.catalog.wiki.pages import (
    find_list_year,
    parse_casting,
    parse_casting_rows,
    parse_year_list_rows,
)

IMAGE_BASE_URL = "https://images.example"
EXAMPLE_IMAGE_URL = "https://images.example/a/a9/Example.jpg/revision/latest"
LIST_HEADER = "! Toy # !! Col.# !! Model Name !! Series !! Series # !! Photo"


def build_table(*rows):
    return '{| class="wikitable"\n' + "\n|-\n".join(rows) + "\n|}\n"


def parse_versions(wikitext):
    return parse_casting_rows(WikiPage("Comet", wikitext), IMAGE_BASE_URL)


def parse_list(wikitext):
    return parse_year_list_rows(WikiPage("List of 2027 Hot Wheels", wikitext), 2027, IMAGE_BASE_URL)


def test_casting_comes_from_the_first_infobox():
    wikitext = "{{casting| years = [[2020]] - Present |number=GHB11}}{{casting|number=HCT22}}"

    casting = parse_casting(WikiPage("Comet", wikitext, ["Meteor", "Comet GT"]))

    assert casting == SnapshotCasting("Comet", "2020 - Present", "GHB11", "Comet GT|Meteor")


def test_version_columns_are_identified_by_header():
    table = build_table(
        "! Col # !! Year !! Series !! Window Color !! Color !! Wheel Type !! Toy # !! Notes\n"
        "! Photo",
        "| 7/250 || 2024 || Night Shift<br>2/5 || Clear || Red || [[5SP]] || HTB11\n"
        "| Base code(s): T12 || [[File:Example.jpg|75px]]",
    )

    assert parse_versions(table) == [
        SnapshotRow(
            page_kind="casting",
            casting_page="Comet",
            year="2024",
            toy_number="HTB11",
            collector_number="7/250",
            series="Night Shift\n2/5",
            color="Red",
            wheel_type="5SP",
            notes="Base code(s): T12",
            image_url=EXAMPLE_IMAGE_URL,
        )
    ]


@pytest.mark.parametrize("header", ["'''Toy #'''", "Cast#", "Toy No.", "Toy Number(s)"])
def test_toy_number_header_has_several_spellings(header):
    [row] = parse_versions(build_table(f"! Year !! {header}", "| 1975 || 8259"))

    assert row.toy_number == "8259"


def test_rowspan_cell_applies_to_each_of_its_rows():
    table = build_table("! Year !! Color", '| rowspan="2" | 2024 || Red', "| Blue")

    rows = parse_versions(table)

    assert [(row.year, row.color) for row in rows] == [("2024", "Red"), ("2024", "Blue")]


def test_absent_cell_is_empty():
    [row] = parse_versions(build_table("! Year !! Color !! Notes", "| 2024 || Red"))

    assert row.notes == ""


def test_section_is_the_heading_path_of_each_table():
    table = build_table("! Year !! Color", "| 2024 || Red")

    rows = parse_versions(
        f"==Versions==\n===USA===\n{table}===India===\n{table}==Retool==\n{table}"
    )

    assert [row.section for row in rows] == ["Versions > USA", "Versions > India", "Retool"]


@pytest.mark.parametrize("row", ['| colspan="3" | Unreleased', "| || || [[File:Example.jpg]]"])
def test_separator_and_empty_rows_are_ignored(row):
    assert parse_versions(build_table("! Year !! Color !! Photo", row)) == []


def test_table_without_year_or_toy_number_is_ignored():
    assert parse_versions(build_table("! Name !! Top Speed", "| Comet || 200")) == []


def test_table_of_other_castings_is_ignored():
    assert parse_versions(build_table("! Year !! Name", "| 1988 || [[Meteor]]")) == []


def test_year_list_row_has_the_linked_page_and_the_listed_name():
    table = build_table(
        LIST_HEADER,
        '| JPD11 || 038 || [[Comet (2020)|Comet GT]] || bgcolor="red" | Rally<br>{{STH|2027}}\n'
        "| 1/5 || [[File:Example.jpg|center|75px]]",
    )

    assert parse_list(table) == [
        SnapshotRow(
            page_kind="year_list",
            casting_page="Comet (2020)",
            listed_name="Comet GT",
            year="2027",
            toy_number="JPD11",
            collector_number="038",
            series="Rally\nSuper Treasure Hunt",
            series_number="1/5",
            image_url=EXAMPLE_IMAGE_URL,
        )
    ]


def test_row_templates_expand_to_rows():
    table = build_table(
        LIST_HEADER + "\n{{List00Green|18001|749|[[Comet]]|Rally|1/2|}}\n"
        "|[[File:Example.jpg]]{{List0Yellow||750|[[Meteor|Meteor II]]|Rally|2/2|}}\n|"
    )

    rows = parse_list(table)

    assert [(row.toy_number, row.listed_name, row.image_url) for row in rows] == [
        ("18001", "Comet", EXAMPLE_IMAGE_URL),
        ("", "Meteor II", ""),
    ]


def test_header_can_consist_of_data_cells():
    [row] = parse_list(build_table("| '''Toy #''' || '''Car Name'''", "| 3913 || [[Comet]]"))

    assert (row.toy_number, row.casting_page) == ("3913", "Comet")


@pytest.mark.parametrize(
    ("page", "expected_year"),
    [
        (WikiPage("List of 1998 Hot Wheels"), 1998),
        (WikiPage("1998 Mainline", redirects=["List of 1998 Hot Wheels"]), 1998),
        (WikiPage("1998 Comet"), None),
    ],
)
def test_list_year_comes_from_the_title_or_a_redirect(page, expected_year):
    assert find_list_year(page) == expected_year
