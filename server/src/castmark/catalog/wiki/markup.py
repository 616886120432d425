"""Conversion of wikitext fragments to plain text, page titles and image URLs."""

import hashlib
import html
import re
from functools import lru_cache
from urllib.parse import quote, unquote

import wikitextparser

# The text that each marker template of the year lists renders. `{year}` is its first argument.
_MARKER_TEXTS = {
    "TH": "Treasure Hunt",
    "STH": "Super Treasure Hunt",
    "NM": "New for {year}!",
    "NIM": "New in Mainline",
    "DG": "Dollar General Exclusive",
    "DT": "Dollar Tree/Family Dollar Exclusive",
    "KR": "Kroger Exclusive",
    "TG": "Target Exclusive",
    "WM": "Walmart Exclusive",
}
_LINE_BREAK = re.compile(r"</?br\b[^>]*>", re.IGNORECASE)
_HTML_TAG = re.compile(r"</?[a-z][^<>]*>", re.IGNORECASE)
_FILE_NAMESPACE = re.compile(r"\s*(?:File|Image)\s*:", re.IGNORECASE)
_DIRECTION_MARKS = re.compile(r"[\u200e\u200f\u202a-\u202e]")


# Years, series, colors and wheel types repeat in thousands of cells.
@lru_cache(maxsize=16_384)
def render_text(wikitext: str) -> str:
    """Return the text that `wikitext` displays, without empty lines."""
    # A literal newline would end bold and italic text; the entity is decoded after parsing.
    parsed = wikitextparser.parse(_LINE_BREAK.sub("&#10;", wikitext))
    for footnote in reversed(parsed.get_tags("ref")):
        del footnote[:]
    # wikitextparser's own tag removal raises AttributeError on some malformed tags.
    text = _HTML_TAG.sub(
        "", parsed.plain_text(replace_templates=_render_marker, replace_tags=False)
    )
    lines = (" ".join(line.split()) for line in text.splitlines())
    return "\n".join(line for line in lines if line)


def find_linked_title(wikitext: str) -> str:
    """Return the title of the first article that `wikitext` links to, or an empty string."""
    for link in wikitextparser.parse(wikitext).wikilinks:
        if not _FILE_NAMESPACE.match(link.title):
            return normalize_title(link.title)
    return ""


def build_image_url(wikitext: str, image_base_url: str) -> str:
    """Return the URL of the first image in `wikitext`, or an empty string."""
    for link in wikitextparser.parse(wikitext).wikilinks:
        if namespace := _FILE_NAMESPACE.match(link.title):
            file_name = normalize_title(link.title[namespace.end() :]).replace(" ", "_")
            # MediaWiki derives the directory of a file from the MD5 digest of its name.
            digest = hashlib.md5(file_name.encode(), usedforsecurity=False).hexdigest()
            return f"{image_base_url}/{digest[0]}/{digest[:2]}/{quote(file_name)}/revision/latest"
    return ""


def normalize_title(title: str) -> str:
    """Return the canonical form of `title`: decoded, single-spaced, first letter in upper case."""
    decoded_title = _DIRECTION_MARKS.sub("", html.unescape(unquote(title)))
    spaced_title = " ".join(decoded_title.replace("_", " ").split())
    return spaced_title[:1].upper() + spaced_title[1:]


def _render_marker(template: wikitextparser.Template) -> str:
    year = template.arguments[0].value.strip() if template.arguments else ""
    return _MARKER_TEXTS.get(normalize_title(template.name), "").format(year=year)
