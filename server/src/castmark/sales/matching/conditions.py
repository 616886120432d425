"""Decides whether a listing is loose or carded."""

import re

from castmark.catalog.text import normalize_name
from castmark.sales.schemas import Condition

_PACKAGING = r"(?:the |its |a )?(?:original )?(?:card|pack(?:age|aging|et)?|pkg|blister|box)"
_NEVER_OPENED_PATTERN = re.compile(
    r"\b(?:never|not) (?:been )?"
    rf"(?:open(?:ed)?|loose|(?:(?:removed|taken) from|(?:taken )?out of) {_PACKAGING})\b"
)
# Sellers say these of loose and of carded cars. A box can be the shipping case.
_NEUTRAL_PATTERN = re.compile(
    r"\b(?:(?:never|not) (?:been )?played with|blister fresh|fresh from (?:the )?box"
    r"|(?:with|collectors?|cut) card)\b"
)
_LOOSE_PATTERN = re.compile(
    r"\b(?:loo?se|opened|uncarded|decarded|unboxed|unpackaged|unpacked|unsealed|not carded|oob"
    r"|played with|play ?worn|blister pull(?:ed)?"
    r"|(?<!wide )(?<!doors )(?<!hood )open"
    r"(?! (?:door|engine|fire|for|hole|hood|road|roof|to|wheel))"
    rf"|(?:no|not [io]n|without|out of|off|(?:removed|pulled|taken|fresh) from) {_PACKAGING})\b"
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
    text = _NEVER_OPENED_PATTERN.sub("unopened", _NEUTRAL_PATTERN.sub("", text))
    text, loose_phrase_count = _LOOSE_PATTERN.subn("", text)
    is_carded = _CARDED_PATTERN.search(text)
    if loose_phrase_count:
        return None if is_carded else "loose"
    is_new = normalize_name(marketplace_condition) in _NEW_MARKETPLACE_CONDITIONS
    return "carded" if is_carded or is_new or _PACKAGING_PATTERN.search(text) else None
