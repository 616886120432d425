import pytest

from castmark.catalog.wiki.markup import build_image_url, find_linked_title, render_text

IMAGE_BASE_URL = "https://images.example"


@pytest.mark.parametrize(
    ("wikitext", "expected_text"),
    [
        ("[[Night Shift (2024)|Night Shift]]", "Night Shift"),
        ("Night Shift<br>2/5<BR />Reissue</br>", "Night Shift\n2/5\nReissue"),
        ("''Mail-in<br>1 of 500''", "Mail-in\n1 of 500"),
        ('<font color="white">Night Shift', "Night Shift"),
        ("'''[['67 Comet]]'''", "'67 Comet"),
        ("Red&nbsp;&amp; white", "Red & white"),
        ("Red<!-- or orange -->", "Red"),
        ("Red<ref>A Super Treasure Hunt exists</ref>", "Red"),
        ("Red{{Citation needed}}", "Red"),
        ("[[File:Comet.jpg|75px]]", ""),
    ],
)
def test_renders_only_the_displayed_text(wikitext, expected_text):
    assert render_text(wikitext) == expected_text


def test_text_before_a_malformed_tag_is_rendered():
    assert render_text('Red <nowiki><font color="<!--\n</nowiki>').startswith("Red")


@pytest.mark.parametrize(
    ("wikitext", "expected_text"),
    [
        ("{{STH|2027}}", "Super Treasure Hunt"),
        ("{{ TH |2027}}", "Treasure Hunt"),
        ("{{NM|2027|white}}", "New for 2027!"),
        ("{{KR}}", "Kroger Exclusive"),
    ],
)
def test_renders_marker_templates(wikitext, expected_text):
    assert render_text(wikitext) == expected_text


@pytest.mark.parametrize(
    ("wikitext", "expected_title"),
    [
        ("[[Comet (2020)|Comet]] (2nd Color)", "Comet (2020)"),
        ("[[comet_Wagon #Versions]]", "Comet Wagon"),
        ("[[Comet\u200e]]", "Comet"),
        ("[[%2767 Comet]]", "'67 Comet"),
        ("[[File:New.png]] [[Comet]]", "Comet"),
        ("Comet", ""),
    ],
)
def test_finds_the_canonical_title_of_a_link(wikitext, expected_title):
    assert find_linked_title(wikitext) == expected_title


@pytest.mark.parametrize(
    "wikitext",
    ["[[File:Example.jpg|75px]]", "[[image: example.jpg]]", "[[File:Example.jpg\u200e]]"],
)
def test_image_url_uses_the_digest_of_the_canonical_file_name(wikitext):
    expected_url = "https://images.example/a/a9/Example.jpg/revision/latest"

    assert build_image_url(wikitext, IMAGE_BASE_URL) == expected_url


def test_image_url_is_percent_encoded():
    image_url = build_image_url("[[File:'67 Comet?.jpg]]", IMAGE_BASE_URL)

    assert image_url.endswith("/%2767_Comet%3F.jpg/revision/latest")


def test_cell_without_an_image_has_no_image_url():
    assert build_image_url("See [[Comet]]", IMAGE_BASE_URL) == ""
