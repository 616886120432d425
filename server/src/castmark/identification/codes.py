"""Extraction of numbers and codes from recognized lines."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from castmark.catalog.text import BASE_CODE_PATTERN, TOY_NUMBER_PATTERN
from castmark.identification.text_line import TextLine

_LETTERS_TO_DIGITS = str.maketrans("ODQILZSGB", "000112568")
# Modern toy numbers have no vowels, so O and I are misread letters too.
_DIGITS_TO_LETTERS = str.maketrans("0O1I25678", "DDLLZSGTB")

_TOKEN_PATTERN = re.compile(r"(?<![A-Z0-9-])[A-Z0-9]{4,5}(?![A-Z0-9])")
# The packaging code after a toy number. A peg hook can hide its end.
_SUFFIX_PATTERN = re.compile(r" ?-|[ .](?:[A-Z0-9]\d[A-Z][A-Z0-9]{1,2}|[A-Z]{2}\d\d)\b")
_JOINED_SUFFIX_PATTERN = re.compile(r"^[A-Z]{3}\d\d(?=[A-Z0-9]\d[A-Z0-9]{0,3}\b)")
# A postal code or telephone number also has a hyphen, but not a suffix of this form.
_NUMERIC_CODE_PATTERN = re.compile(r"(?<![A-Z]{2} )\d{5} ?- ?[01A-Z]\d[A-Z0-9]{2}(?![\d-])")
_ASSORTMENT_LABEL_PATTERN = re.compile(r"(?:SST|ASSORT[A-Z]*)\W*$")

_FRACTION_PATTERN = re.compile(r"(?<!\d)(\d{1,3}) ?(?:/|OF) ?(\d{1,3})(?!\d)")
_MISREAD_FRACTION_PATTERN = re.compile(r"^(\d{1,3})[71I](250|365)$")
_BARE_NUMBER_PATTERN = re.compile(r"(?:^|# ?|NO\. ?)(\d{3,4})$")
_YEAR_PATTERN = re.compile(r"(?:19[6-9]|20[0-4])\d(?!\d)")
_COPYRIGHT_PATTERN = re.compile(
    rf"\(C\) ?({_YEAR_PATTERN.pattern})|({_YEAR_PATTERN.pattern}) ?(?:MAT|M\.I)"
)


@dataclass(frozen=True)
class ToyNumberReading:
    toy_number: str
    # Followed by a packaging code, as in HKG27-N9C0. Other numbers on a card are not.
    has_suffix: bool
    # The confidence of the least certain character.
    confidence: float


def find_toy_numbers(lines: Iterable[TextLine]) -> Iterator[ToyNumberReading]:
    """Yield each token that has the form of a toy number, whether or not the catalog has it."""
    for line in lines:
        text = line.text
        for token in (*_TOKEN_PATTERN.finditer(text), *_JOINED_SUFFIX_PATTERN.finditer(text)):
            if _ASSORTMENT_LABEL_PATTERN.search(text[: token.start()]):
                continue
            confidence = min(line.character_confidences[token.start() : token.end()])
            for toy_number in _list_valid_spellings(token[0]):
                yield ToyNumberReading(toy_number, _has_suffix(token), confidence)


def find_fractions(text: str) -> set[tuple[int, int]]:
    """Return the collector numbers (167/250) and series positions (3/10) in `text`."""
    pairs = _FRACTION_PATTERN.findall(text) + _MISREAD_FRACTION_PATTERN.findall(text)
    return {(int(number), int(total)) for number, total in pairs}


def find_bare_numbers(text: str) -> set[int]:
    """Return the numbers in `text` that can be a collector number without a total."""
    return {int(number) for number in _BARE_NUMBER_PATTERN.findall(text)}


def find_years(text: str) -> set[int]:
    return {int(year) for year in _YEAR_PATTERN.findall(text)}


def find_copyright_years(text: str) -> set[int]:
    return {int(first or second) for first, second in _COPYRIGHT_PATTERN.findall(text)}


def find_base_codes(text: str) -> set[str]:
    return set(BASE_CODE_PATTERN.findall(text))


def _has_suffix(token: re.Match[str]) -> bool:
    if token[0].isdigit():
        return bool(_NUMERIC_CODE_PATTERN.match(token.string, token.start()))
    return token.re is _JOINED_SUFFIX_PATTERN or bool(
        _SUFFIX_PATTERN.match(token.string, token.end())
    )


def _list_valid_spellings(token: str) -> list[str]:
    """Return `token`, or else the toy numbers that it becomes by swapping confusable characters."""
    if TOY_NUMBER_PATTERN.fullmatch(token):
        return [token]
    if token.isalpha() and not token.endswith("OO"):
        return []
    spellings = [
        token[:letter_count].translate(_DIGITS_TO_LETTERS)
        + token[letter_count:].translate(_LETTERS_TO_DIGITS)
        for letter_count in (3, 1)
    ]
    return [spelling for spelling in spellings if TOY_NUMBER_PATTERN.fullmatch(spelling)]
