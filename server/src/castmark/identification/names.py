"""Approximate matching of recognized lines with casting names."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import combinations, permutations

from rapidfuzz import process
from rapidfuzz.distance import Indel

from castmark.catalog.schemas import Casting, Release
from castmark.catalog.text import normalize_name
from castmark.identification.geometry import Box
from castmark.identification.text_line import TextLine

# A match this weak counts only together with a number.
MIN_SIMILARITY = 0.6
CLOSE_SIMILARITY = 0.8
EXACT_SIMILARITY = 0.92
MIN_LINE_CONFIDENCE = 0.7
MIN_PHRASE_LENGTH = 3
# A name within a longer line must be this long and this share of it. Prose contains short names.
MIN_PARTIAL_PHRASE_LENGTH = 7
MIN_PARTIAL_PHRASE_SHARE = 0.4
MIN_SINGLE_WORD_SHARE = 0.7
# Scores are in units of one correctly read character.
EDIT_PENALTY = 1.2
UNUSED_CHARACTER_PENALTY = 0.3
ALIAS_PENALTY = 0.5

# Text on many cards or bases. Each resembles some casting's name: HOT WHEELS and Bot Wheels.
_BOILERPLATE = (
    "HOT WHEELS",
    "WHEELS",
    "MATTEL",
    "MATCHBOX",
    "GUARANTEED",
    "FOR LIFE",
    "SHOWDOWN",
    "RACE!",
    "TRACK",
    "PREMIUM",
    "CULTURE",
    "TREASURE HUNT",
)
BOILERPLATE_SIMILARITY = 0.8
# A series with fewer castings is often named after one of them.
MIN_SERIES_CASTING_COUNT = 4

_CONFUSABLE_CHARACTERS = str.maketrans("oil", "011", " ")
_SERIES_SEPARATOR_PATTERN = re.compile(r":| - |\d+/\d+|#\d+")
# The wiki tells castings of the same name apart with a suffix: "Cool-One (1976)".
_QUALIFIER_PATTERN = re.compile(r"\s*\([^()]*\)$")
_CENTURY_PATTERN = re.compile(r"^(?:19|20)(?=\d\d )")
# Bases omit the make: "'70 Chevy Camaro RS" is cast as "'70 Camaro RS".
_MAKE_PATTERN = re.compile(r"(?<=\d\d )(?:Chevy|Chevrolet|Ford|Dodge|Plymouth|Pontiac) (?=\w{5})")
# A French translation, or the trademark and licensor marks of a base.
_TRAILER_PATTERN = re.compile(r"(?<![\d/])/\s*[A-Z]{4}.*|\s?TM\b.*")


@dataclass(frozen=True)
class NameMatch:
    score: float
    similarity: float
    name_length: int
    # The phrase more likely names a series (Street Beasts) or another casting.
    is_ambiguous: bool
    box: Box


@dataclass(frozen=True)
class Phrase:
    key: str
    unused_character_count: int
    box: Box


def create_match_key(text: str) -> str:
    """Remove what OCR does not read reliably: spaces, punctuation, and O/0 and I/L/1."""
    return _CENTURY_PATTERN.sub("", normalize_name(text)).translate(_CONFUSABLE_CHARACTERS)


_BOILERPLATE_KEYS = [create_match_key(text) for text in _BOILERPLATE]


@cache
def list_series_keys(series: str) -> list[str]:
    """A card prints "HW Race: Track Aces 3/10" as the whole name or as either of its parts."""
    parts = _SERIES_SEPARATOR_PATTERN.split(series)
    return list({create_match_key(text) for text in (*parts, " ".join(parts))})


class NameIndex:
    def __init__(self, castings: Iterable[Casting], releases: Iterable[Release]) -> None:
        self._penalties_by_key: dict[str, dict[str, float]] = defaultdict(dict)
        for casting in castings:
            aliases = [*casting.aliases, _MAKE_PATTERN.sub("", casting.name)]
            for name in [*aliases, casting.name]:
                penalty = 0 if name == casting.name else ALIAS_PENALTY
                for spelling in (name, _QUALIFIER_PATTERN.sub("", name)):
                    self._penalties_by_key[create_match_key(spelling)][casting.id] = penalty
        self._keys = list(self._penalties_by_key)
        self._series_keys = _list_shared_series_keys(releases)

    def match_phrases(self, phrases: Iterable[Phrase]) -> dict[str, NameMatch]:
        """Return the best match of each casting whose name resembles a phrase, by casting id."""
        matches: dict[str, NameMatch] = {}
        for phrase in phrases:
            for casting_id, match in self._match_phrase(phrase):
                best = matches.setdefault(casting_id, match)
                if (match.score, match.similarity) > (best.score, best.similarity):
                    matches[casting_id] = match
        return matches

    def _match_phrase(self, phrase: Phrase) -> Iterator[tuple[str, NameMatch]]:
        series_similarity = _measure_best_similarity(phrase.key, self._series_keys)
        has_exact_key = phrase.key in self._penalties_by_key
        for key, similarity in self._find_similar_keys(phrase.key):
            is_series = series_similarity >= similarity
            is_other_casting = has_exact_key and key != phrase.key
            # Any other name on the card outranks one that can be its series (Batman).
            score = 0 if is_series else _score_phrase(phrase, key, similarity)
            for casting_id, penalty in self._penalties_by_key[key].items():
                is_own_name = key == phrase.key and penalty == 0
                is_ambiguous = is_other_casting or (is_series and not is_own_name)
                match = NameMatch(score - penalty, similarity, len(key), is_ambiguous, phrase.box)
                yield casting_id, match

    def _find_similar_keys(self, query: str) -> list[tuple[str, float]]:
        """Return the keys that resemble `query` more than any boilerplate does."""
        boilerplate_similarity = _measure_best_similarity(query, _BOILERPLATE_KEYS)
        results = process.extract(
            query,
            self._keys,
            scorer=Indel.normalized_similarity,
            score_cutoff=1 if is_boilerplate(query) else MIN_SIMILARITY,
            limit=None,
        )
        return [(key, score) for key, score, _ in results if score > boilerplate_similarity]


def is_boilerplate(key: str) -> bool:
    return _measure_best_similarity(key, _BOILERPLATE_KEYS) >= BOILERPLATE_SIMILARITY


def _measure_best_similarity(query: str, keys: Sequence[str]) -> float:
    result = process.extractOne(query, keys, scorer=Indel.normalized_similarity)
    return result[1] if result else 0


def _list_shared_series_keys(releases: Iterable[Release]) -> list[str]:
    casting_ids_by_key = defaultdict(set)
    for release in releases:
        for key in list_series_keys(release.series or ""):
            casting_ids_by_key[key].add(release.casting_id)
            casting_ids_by_key[key.removeprefix("hw")].add(release.casting_id)
    return [key for key, ids in casting_ids_by_key.items() if len(ids) >= MIN_SERIES_CASTING_COUNT]


def _score_phrase(phrase: Phrase, key: str, similarity: float) -> float:
    total_length = len(phrase.key) + len(key)
    return (
        total_length * similarity / 2
        - EDIT_PENALTY * total_length * (1 - similarity)
        - UNUSED_CHARACTER_PENALTY * phrase.unused_character_count
    )


def list_phrases(lines: Sequence[TextLine]) -> Iterator[Phrase]:
    """Yield each text that can be a name: a line, a run of its words, or two adjacent lines."""
    legible_lines = [line for line in lines if line.confidence >= MIN_LINE_CONFIDENCE]
    for line in legible_lines:
        yield from _list_word_runs(line)
    joinable_lines = [
        line for line in legible_lines if not is_boilerplate(create_match_key(line.text))
    ]
    for first, second in permutations(joinable_lines, 2):
        if _is_continuation(first.box, second.box):
            text = _TRAILER_PATTERN.sub("", f"{first.text} {second.text}")
            yield Phrase(create_match_key(text), 0, first.box)


def _list_word_runs(line: TextLine) -> Iterator[Phrase]:
    words = _TRAILER_PATTERN.sub("", line.text).split()
    line_length = len(create_match_key(" ".join(words)))
    for start, end in combinations(range(len(words) + 1), 2):
        key = create_match_key(" ".join(words[start:end]))
        min_share = MIN_SINGLE_WORD_SHARE if end - start == 1 else MIN_PARTIAL_PHRASE_SHARE
        min_partial_length = max(MIN_PARTIAL_PHRASE_LENGTH, min_share * line_length)
        if len(key) >= (MIN_PHRASE_LENGTH if len(key) == line_length else min_partial_length):
            yield Phrase(key, line_length - len(key), line.box)


def _is_continuation(first: Box, second: Box) -> bool:
    """Return whether `second` has the size of `first` and is directly below it or after it."""
    if not first.is_parallel_to(second.angle) or not 0.6 < second.height / first.height < 1.6:
        return False
    local = first.convert_to_local(second)
    half_widths = (first.width + second.width) / 2
    row_offset = local.center_y / first.height
    if abs(row_offset) < 0.4:
        return abs(local.center_x - half_widths) < 2 * first.height
    return 0 < row_offset < 1.6 and abs(local.center_x) < half_widths / 2
