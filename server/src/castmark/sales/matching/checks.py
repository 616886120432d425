"""Compares each attribute of a release with a title.

A check returns the title words that the attribute explains, or None if the title contradicts it.
"""

from collections.abc import Callable, Set

from castmark.catalog.normalization.lines import FIRST_SUPER_YEAR
from castmark.sales.matching.candidate import Candidate
from castmark.sales.matching.claims import Claims
from castmark.sales.matching.exclusions import mentions_pack
from castmark.sales.matching.mentions import Mentions
from castmark.sales.matching.series import KEY_PHRASES
from castmark.sales.matching.vocabulary import (
    GENERIC_WORDS,
    SERIES_STOP_WORDS,
    STORE_WORDS,
    TRIM_COLOR_WORDS,
)

Evidence = Set[str] | None
Check = Callable[[Claims, Candidate], Evidence]

NO_WORDS: frozenset[str] = frozenset()
# "167/250" is a collector number, and "3/10" is a position in a series.
MIN_COLLECTOR_NUMBER_TOTAL = 100
# "#6" can also count a series or the year's ZAMAC cars.
MAX_SERIES_LENGTH = 20
# A higher number is a toy number or the serial number of a limited edition.
MAX_COLLECTOR_NUMBER = 1200
# Cards of several consecutive years print the same copyright year.
MAX_COPYRIGHT_AGE_YEARS = 3

PRODUCT_LINE_WORDS = frozenset(
    {"id", "mainline", "premium", "realriders", "redline", "rlc", "spectraflame"}
)
FINISH_WORDS = frozenset({"dark", "light", "matte", "spectraflame"})


def check_chase_claim(claims: Claims, candidate: Candidate) -> Evidence:
    """A title without a claim is never a Super or a premium chase, but can be a Treasure Hunt."""
    chase_kind = candidate.chase_kind
    claim = claims.title.chase_claim
    has_super_word = "super" in claims.words and "super" not in candidate.series.words
    if has_super_word or "goldflame" in claims.title.compounds:
        return {"th", "sth"} & claims.words if claim and chase_kind == "STH" else None
    if claim:
        return {claim.lower()} if claim == chase_kind else None
    if "chase" in claims.words:
        is_chase = chase_kind == "TH" or "chase" in candidate.series.words
        return NO_WORDS if is_chase or candidate.is_premium_chase else None
    if chase_kind == "STH" or (chase_kind and "nonchase" in claims.words):
        return None
    is_position_stated = candidate.series.position in claims.title.fraction_by_word.values()
    return None if candidate.is_premium_chase and not is_position_stated else NO_WORDS


def check_toy_number(claims: Claims, candidate: Candidate) -> Evidence:
    if claims.toy_number_words - {candidate.toy_number_word}:
        return None
    return {candidate.toy_number_word} & claims.words


def check_year(claims: Claims, candidate: Candidate) -> Evidence:
    """Sellers often give the copyright year, so a nearby year passes with a confirmation."""
    year = candidate.year
    if year in claims.release_years:
        return {str(year)}
    if not claims.release_years:
        return NO_WORDS
    has_series = not candidate.series.phrases.isdisjoint(claims.words_by_series_phrase)
    if year - 1 in claims.release_years and (
        has_series or claims.title.chase_claim or candidate.is_redline
    ):
        return NO_WORDS
    is_earlier = not claims.release_years.isdisjoint(range(year - MAX_COPYRIGHT_AGE_YEARS, year))
    if is_earlier and has_series and not candidate.is_redline and check_color(claims, candidate):
        return NO_WORDS
    is_nearby = is_earlier or year + 1 in claims.release_years
    return NO_WORDS if is_nearby and _has_matching_number(claims, candidate) else None


def check_fractions(claims: Claims, candidate: Candidate) -> Evidence:
    explained_words = set()
    has_other_position = False
    for word, (number, total) in claims.title.fraction_by_word.items():
        is_collector_number = number == candidate.collector_number and total > MAX_SERIES_LENGTH
        if is_collector_number or (number, total) == candidate.series.position:
            explained_words.add(word)
        elif total < MIN_COLLECTOR_NUMBER_TOTAL:
            has_other_position = candidate.series.position is not None
        else:
            return None
    # A chase car also has a position in its year's chase list.
    if has_other_position and not explained_words and not claims.title.chase_claim:
        return None
    return explained_words


def check_plain_numbers(claims: Claims, candidate: Candidate) -> Evidence:
    """Compare "#355" and "355" with the collector number and the number in the series."""
    number = candidate.series.hash_number or candidate.collector_number
    if number is None:
        return NO_WORDS
    hash_numbers = claims.title.hash_numbers
    if number in hash_numbers:
        return claims.words & {f"{number}", f"{number:02}", f"{number:03}"}
    min_number = 0 if candidate.series.hash_number else MAX_SERIES_LENGTH
    has_other_number = any(min_number < other <= MAX_COLLECTOR_NUMBER for other in hash_numbers)
    # Beside a matching "63/250", "#40" is the race number on the car.
    if has_other_number and not _has_collector_fraction(claims, candidate):
        return None
    return claims.words & {f"{number:03}"}


def check_color(claims: Claims, candidate: Candidate) -> Evidence:
    """A second color can be a second car, so it passes only if it is a usual color of trim."""
    if not claims.color_words:
        return NO_WORDS
    matching_words = claims.color_words & candidate.color.matching_words
    other_words = claims.color_words - matching_words
    if "zamac" in other_words:
        return None
    other_words -= candidate.color.similar_words
    if not matching_words:
        is_unverifiable = candidate.color.family == "other" and _is_confirmed(claims, candidate)
        return NO_WORDS if is_unverifiable or not other_words else None
    is_identified = claims.title.chase_claim or candidate.toy_number_word in claims.words
    is_trim = other_words <= TRIM_COLOR_WORDS and "and" not in claims.words
    if other_words and not is_trim and not (is_identified and len(other_words) == 1):
        return None
    # "Olive" fits every green release, and an olive one better.
    shades = matching_words & candidate.color.shade_words
    finish_words = claims.words & candidate.color.words & FINISH_WORDS
    return matching_words | finish_words | {f"{word}:shade" for word in shades}


def check_series(claims: Claims, candidate: Candidate) -> Evidence:
    """Another series' name is a contradiction, unless other attributes confirm the release."""
    mentions = claims.words_by_series_phrase
    if own_phrases := candidate.series.phrases.intersection(mentions):
        phrase_words = {word for phrase in own_phrases for word in mentions[phrase]}
        extra_words = (claims.words & candidate.series.words) - GENERIC_WORDS
        return (phrase_words | extra_words) - SERIES_STOP_WORDS
    other_words = claims.words - candidate.series.words - candidate.color.words - GENERIC_WORDS
    has_key_phrase = not KEY_PHRASES.isdisjoint(mentions)
    if not has_key_phrase and all(map(other_words.isdisjoint, mentions.values())):
        return NO_WORDS
    if _is_confirmed(claims, candidate):
        # "Treasure Hunt + Red Edition" is two cars.
        return None if has_key_phrase and "and" in claims.words else NO_WORDS
    is_described = check_color(claims, candidate) and (
        "zamac" in claims.color_words or check_year(claims, candidate)
    )
    return NO_WORDS if is_described and not has_key_phrase else None


def check_product_line(claims: Claims, candidate: Candidate) -> Evidence:
    """Check the words that imply a product line, such as "premium" and "RLC"."""
    release, series = candidate.release, candidate.series
    words = (claims.words & PRODUCT_LINE_WORDS) - series.words
    is_redline, is_collector_car = candidate.is_redline, candidate.is_collector_car
    is_premium = release.line == "premium" or candidate.has_rubber_tires or is_collector_car
    # Many of these have rubber tires that their wheel code does not show.
    is_early_treasure_hunt = candidate.chase_kind == "TH" and candidate.year < FIRST_SUPER_YEAR
    is_valid_by_word = {
        "mainline": release.line == "mainline" or candidate.collector_number is not None,
        "premium": is_premium,
        "realriders": is_premium or is_early_treasure_hunt,
        "spectraflame": is_premium or "spectraflame" in candidate.color.words,
        "redline": is_redline or is_collector_car or "RL" in (release.wheel_type or ""),
        "rlc": is_collector_car,
    }
    return NO_WORDS if all(map(is_valid_by_word.get, words)) else None


def check_store(claims: Claims, candidate: Candidate) -> Evidence:
    store_words = claims.words & STORE_WORDS
    if not store_words:
        return NO_WORDS
    is_walmart_zamac = "zamac" in candidate.color.words and not candidate.is_collector_car
    if is_walmart_zamac and "walmart" not in store_words:
        return None
    if "rededition" in candidate.series.phrases and "target" not in store_words:
        return None
    if candidate.release.line == "exclusive":
        return NO_WORDS if candidate.has_rubber_tires else store_words
    is_sold_everywhere = candidate.release.line == "mainline" and candidate.collector_number
    return None if is_sold_everywhere else NO_WORDS


def check_pack(claims: Claims, candidate: Candidate) -> Evidence:
    return NO_WORDS if candidate.is_pack_car else None


def _has_matching_number(claims: Claims, candidate: Candidate) -> bool:
    return bool(check_toy_number(claims, candidate) or check_fractions(claims, candidate))


def _has_collector_fraction(claims: Claims, candidate: Candidate) -> bool:
    return any(
        number == candidate.collector_number and total >= MIN_COLLECTOR_NUMBER_TOTAL
        for number, total in claims.title.fraction_by_word.values()
    )


def _is_confirmed(claims: Claims, candidate: Candidate) -> bool:
    return claims.title.chase_claim is not None or _has_matching_number(claims, candidate)


def select_checks(mentions: Mentions) -> list[Check]:
    """Return the checks of the attributes that the title states, the most selective ones first."""
    title = mentions.title
    statement_by_check: dict[Check, object] = {
        check_fractions: title.fraction_by_word,
        check_color: title.color_words,
        check_year: title.year_words,
        check_chase_claim: True,
        check_series: mentions.words_by_series_phrase,
        check_toy_number: True,
        check_plain_numbers: True,
        check_product_line: title.word_set & PRODUCT_LINE_WORDS,
        check_store: title.word_set & STORE_WORDS,
        check_pack: mentions_pack(title),
    }
    return [check for check, statement in statement_by_check.items() if statement]
