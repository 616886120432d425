"""Decides whether a listing is loose or carded."""

import re

from castmark.catalog.text import normalize_name
from castmark.sales.schemas import Condition

_PACKAGING = r"(?:the |its )?(?:original )?(?:card|package|packaging|blister|box)"
_NEVER_OPENED_PATTERN = re.compile(
    rf"\b(?:never|not) (?:been )?(?:opened|loose|(?:removed from|out of) {_PACKAGING})"
)
# Sellers say this of loose and of carded cars.
_NEVER_PLAYED_PATTERN = re.compile(r"\b(?:never|not) (?:been )?played with")
_LOOSE_PATTERN = re.compile(
    r"\b(?:loo?se|opened|uncarded|decarded|unboxed|unpackaged|unpacked|unsealed|not carded|oob"
    rf"|played with|play ?worn|(?:no|without|out of|off|removed from|open) {_PACKAGING})\b"
)
_CARDED_PATTERN = re.compile(
    r"\b(?:carded|sealed|unopened|unpunched|mo[ms]?c|noc|b?ni[bp]|mi[bp]|[mn]is[bp]|nrf[bp]"
    rf"|(?:on|in) {_PACKAGING})\b"
)
# These imply a carded car unless the title says that it is loose.
_PACKAGING_PATTERN = re.compile(
    r"\b(?:(?:short|long)?card|blister|protect[oe]r|protecto|clamshell)\b"
)
_NEW_MARKETPLACE_CONDITIONS = {"new", "brand new", "new with box", "new with tags"}


def classify_condition(text: str, marketplace_condition: str) -> Condition | None:
    """Return the condition that the tokenized title `text` states, or else the marketplace's."""
    text = _NEVER_OPENED_PATTERN.sub("unopened", _NEVER_PLAYED_PATTERN.sub("", text))
    text, loose_phrase_count = _LOOSE_PATTERN.subn("", text)
    is_carded = _CARDED_PATTERN.search(text)
    if loose_phrase_count:
        return None if is_carded else "loose"
    is_new = normalize_name(marketplace_condition) in _NEW_MARKETPLACE_CONDITIONS
    return "carded" if is_carded or is_new or _PACKAGING_PATTERN.search(text) else None
