"""Recognizes the listings that are not one unmodified Hot Wheels car."""

import re

from castmark.sales.matching.mentions import Mentions
from castmark.sales.matching.name_index import NameMatch
from castmark.sales.matching.second_car import has_second_car
from castmark.sales.matching.title import Title
from castmark.sales.matching.vocabulary import BRAND_WORDS
from castmark.sales.rejections import RejectionReason

# Replaces the words of casting and series names, so that "Custom Otto" and "BMW X3" match no rule.
NAME_PLACEHOLDER = "_"
# The rule words that are harmless within a series name, such as "Flying Customs".
SERIES_NAME_WORDS = frozenset({"and", "cars", "colors", "custom", "customs", "digital"})

_COUNT = r"(?:[2-9]|[1-9]\d\d?|two|three|four|five|six|seven|eight|nine|ten|twelve)"
_ACCESSORY = r"(?:protectors?|clamshells?|cases?|stands?|wheels|tires|parts?)"
_REGULAR_VERSION = r"(?:mainline|regulars?|regs?|basic|standard|normal|common|base model|nonchase)"


def _compile_phrases(*patterns: str) -> re.Pattern[str]:
    """Compile `patterns` to match whole words of a text that starts and ends with a space."""
    return re.compile(rf" (?:{'|'.join(patterns)}) ")


_UNSUPPORTED_PATTERN = _compile_phrases(
    # Other brands and scales.
    r"match ?box|mbx|mini ?gt|m2 machines?|green ?light|johnny lightning|tomica|majorette|maisto",
    r"jada|auto ?world|inno ?64|tarmac works|kaido house|pop race|bb?urago|kyosho|welly|ertl|lego",
    r"racing champions|mega (?:construx|bloks)|brick shop|alloy|scale\d\d|1of43",
    r"siku|like hotwheels|(?:remote|radio) control\w*",
    # Listings that offer a choice or a chance.
    r"you (?:pick|select)|u ?pick|pick|choose|choice|select (?:your|from)|singles|random|assorted",
    r"possible|possibly|maybe|chance|unsearched|(?:grab|chase) bag|raffle|win|deposit",
    r"mystery (?:box|bag|pack)",
    # Cars whose price is not that of the production release.
    r"errors?|defect\w*|mis ?(?:align|card|cut|match|pack|print|spell|take)\w*|wrong|missing",
    r"upside down|backwards?|flipped|off cent\w+|no (?:\w+ )?(?:tampo|wheel|window|interior)s?",
    r"un ?spun|un ?rivet\w*|prototype|proto|pre ?production|test (?:shot|run)|fep",
    r"sample|resin|employee|signed|autograph\w*|coa|graded|slabbed|afa|dca|cas \d\d|psa",
    r"broken|detached|junk|for (?:parts|restoration)",
    # Items other than a car.
    rf"empty|no car|not included|(?:card|cardback|blister|box|package|body|hood|{_ACCESSORY}) only",
    rf"{_ACCESSORY} for|for hotwheels|fits|compatible|replacement|axles|holder|rack|shelf",
    r"display (?:stand|frame)|diorama|poster|key ?ring|lanyard|ticket|insert|launcher|virtual",
    r"wall art|(?:metal|tin) sign|(?<!with )trading card",
    r"art print|canvas|key ?chain|t ?shirt|shirt|hoodie|hat|magnet|mug|ornament|nfth?|digital",
    r"(?<!with )(?<!and )(?<!no )(?<!sealed )(?:button|badge|patch|pin|sticker|decal)s?",
)
_CUSTOM_PATTERN = _compile_phrases(
    r"customs?|customi[sz]ed|kustom|wheel ?swap\w*|swap(?:s|ped)?|re ?paint(?:ed)?|hand ?painted",
    r"restored|restoration|resto|touch(?:ed)? ?ups?|re ?(?:sealed|carded|glued|chromed)",
    r"repro|reproduction|replica card|tribute|fake|bootleg|hand ?made",
    r"code (?:3|three)|s?th (?:style|look|inspired|replica)|(?:like|version of) (?:a |the )?s?th",
    r"conversion|converted|superi[sz]ed|aftermarket|stripped|clear ?coated",
    r"modded|drilled|detailed|weathered|lowered|upgraded|3d printed|ooak|one of a kind|1of1",
)
_LOT_PATTERN = _compile_phrases(
    r"lots?|lot(?:of)?\d+|joblot|bundle|bulk|pair|duo|trio|both|combo|sets?|dozen|team transport",
    r"lote|lotto|konvolut|multiples?|several|twins|doubles|duplicates|consecutive|sequential|etc",
    r"(?:full|entire|whole) (?:series|wave|mix|run|collection)|cards|army builder",
    r"zamacs|supers|sths|variations|variants|versions|colors|colours|recolors|colorways",
    r"x ?\d\d?(?<![x ]1)|(?:[2-9]|[1-9]\d) ?x(?! \d )",
    rf"(?:qty|quantity|all|plus|(?:case|box|pack|group|collection|quantity) of) ?{_COUNT}",
    rf"{_COUNT} ?(?:different|total|count|ct|pcs?|pieces?|units|items|of them|for 1)",
    rf"{_COUNT} ?(?:[a-z_]+ )?(?:cars|vehicles)|(?:and|plus) {_COUNT}(?! spoke)",
    r"(?:sealed|full|master|unopened|factory) case(?! [a-q] | fresh)",
    r"(?:long|short) (?:card )?and (?:long|short)",
    r"(?<!tri )(?:two|three|four|five|six|ten)(?! tone| door| wheel| spoke)",
    r"(?:and|plus|with) (?:the |a |\d )?(?:bonus|extras?|more)",
    rf"(?:and|plus|with) (?:\w+ ){{0,2}}{_REGULAR_VERSION}(?! card| wear| ship)",
    r"(?:mainline|regular|reg|th) (?:and|plus) super|(?:and|plus|with) (?:the |a |\d )?s?th",
    rf"(?<=^ )(?!\d\d){_COUNT}|complete(?! with)|others?|(?<! [a-q] )case with",
    r"(?:includes|including)(?! (?:a |free )?(?:protect|clamshell|case))",
    r"(?:sth|super) (?:\w+ )*reg(?:ular)?|reg(?:ular)? (?:\w+ )*(?:sth|super)",
    r"(?:free|bonus|extra) (?:car|gift|mainline)",
)
# "(2)", "1-5", "12 Hot Wheels", a trailing "- 12" and "Treasure Hunt/Mainline".
_COUNT_PATTERN = re.compile(
    r"[(\[*] ?(?:[2-9]|1\d) ?[)\]*]|(?<![\w-])1-(?:[2-9]|1\d)\b(?! ?days?)"
    r"|^\W*(?<![#'’‘])(?:[2-9]|1\d)[ -]+(?:\d{4} )?hot ?wheels"
    r"| - ?1\d$|(?:hunt|sth) ?/ ?main ?line"
)
# A separate plus sign adds a second item, unless that is packaging or shipping.
_ADDED_ITEM_PATTERN = re.compile(
    r" \+(?! ?(?:\w+ ){0,2}(?:protect|clamshell|case|ship|furious|2\b))"
)
_ORIGIN_PATTERN = _compile_phrases(r"from (?:\w+ ){0,5}(?:set|case)")
_PACK_PATTERN = _compile_phrases(rf"{_COUNT} ?(?:car )?(?:pack|pk)s?|multipack|gift ?pack")
_PACK_CAR_PATTERN = _compile_phrases(r"from|out of|(?:pack|pk|multipack) (?:exclusive|only|car)")


def find_exclusion(mentions: Mentions) -> RejectionReason | None:
    """Return why the listing is not one unmodified Hot Wheels car, or None if it can be."""
    title = mentions.title
    name_words = _collect_name_words(mentions).union(map(str, title.hash_numbers))
    words = [NAME_PLACEHOLDER if word in name_words else word for word in title.words]
    text = _ORIGIN_PATTERN.sub(" ", f" {' '.join(words)} ")
    has_brand = bool(BRAND_WORDS & title.word_set or mentions.toy_number_words)
    if not has_brand or _UNSUPPORTED_PATTERN.search(text):
        return "unsupported_item"
    if _CUSTOM_PATTERN.search(text):
        return "custom"
    lowercase_text = title.original_text.lower()
    is_lot = (
        _LOT_PATTERN.search(text)
        or _COUNT_PATTERN.search(lowercase_text)
        or _ADDED_ITEM_PATTERN.search(lowercase_text)
        or (mentions_pack(title) and not _PACK_CAR_PATTERN.search(f" {title.text} "))
        or has_second_car(mentions)
    )
    return "lot" if is_lot else None


def mentions_pack(title: Title) -> bool:
    return _PACK_PATTERN.search(f" {title.text} ") is not None


def _collect_name_words(mentions: Mentions) -> set[str]:
    """Return the title words that belong to the best casting name or to a series name."""
    words = mentions.series_words & SERIES_NAME_WORDS
    if mentions.name_matches:
        best_match = mentions.name_matches[0]
        words |= best_match.title_words
        if "custom" in best_match.title_words and not _is_custom_name(mentions.title, best_match):
            words.remove("custom")
    return words


def _is_custom_name(title: Title, match: NameMatch) -> bool:
    """Return whether "custom" occurs once, and on the side of the name where the casting has it."""
    main_words = [word for word in match.name.ordered_words if word in match.name.main_words]
    is_prefix = main_words[-1] != "custom"
    pairs = [("custom", word) if is_prefix else (word, "custom") for word in match.title_words]
    return title.words.count("custom") == 1 and any(pair in title.word_pairs for pair in pairs)
