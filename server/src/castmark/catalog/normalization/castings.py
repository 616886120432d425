"""Resolution of page titles to castings, and the castings of a set of releases."""

from collections.abc import Iterable, Mapping, Sequence

from castmark.catalog.drafts import CastingDraft, ReleaseDraft
from castmark.catalog.grouping import group_by
from castmark.catalog.normalization.cells import clean_text, parse_toy_numbers, parse_year
from castmark.catalog.snapshot import REDIRECT_SEPARATOR, SnapshotCasting
from castmark.catalog.text import normalize_name


class CastingNameResolver:
    """Maps a page title, a redirect or another spelling of either to the casting's name."""

    def __init__(self, pages: Sequence[SnapshotCasting]) -> None:
        self._name_by_title = {
            redirect: clean_text(page.title) for page in pages for redirect in _get_redirects(page)
        } | {page.title: clean_text(page.title) for page in pages}
        self._name_by_key = {
            _get_title_key(title): name for title, name in self._name_by_title.items()
        }

    def resolve_title(self, title: str) -> str:
        """Return the name of the casting that `title` refers to. A new title is its own name."""
        if title not in self._name_by_title:
            name = clean_text(title)
            key = _get_title_key(name)
            self._name_by_title[title] = self._name_by_key.setdefault(key, name) if key else ""
        return self._name_by_title[title]


def build_castings(
    releases: Iterable[ReleaseDraft],
    pages: Iterable[SnapshotCasting],
    printed_names_by_casting: Mapping[str, set[str]],
) -> list[CastingDraft]:
    """Build a casting for each casting name of `releases`, whether or not it has a page."""
    page_by_name = {clean_text(page.title): page for page in pages}
    castings = []
    for name, group in group_by(releases, lambda release: release.casting_name).items():
        page = page_by_name.get(name, SnapshotCasting(name))
        first_year = min(release.year for release in group)
        aliases = {*_get_redirects(page), *printed_names_by_casting.get(name, ())}
        castings.append(
            CastingDraft(
                name=name,
                first_year=min(first_year, parse_year(page.production_years) or first_year),
                aliases=_deduplicate_aliases(name, aliases),
                casting_numbers=parse_toy_numbers(page.casting_number),
            )
        )
    return castings


def _get_title_key(title: str) -> str:
    return normalize_name(title).replace(" ", "")


def _get_redirects(page: SnapshotCasting) -> list[str]:
    return list(filter(None, map(clean_text, page.redirects.split(REDIRECT_SEPARATOR))))


def _deduplicate_aliases(name: str, aliases: set[str]) -> tuple[str, ...]:
    alias_by_key = {normalize_name(alias): alias for alias in sorted(aliases, reverse=True)}
    excluded_keys = ("", normalize_name(name))
    return tuple(sorted(alias for key, alias in alias_by_key.items() if key not in excluded_keys))
