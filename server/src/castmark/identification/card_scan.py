"""OCR passes over a card, from the cheapest, until the text identifies it."""

from collections.abc import Iterator
from itertools import chain

from castmark.identification.car_color import estimate_color_weights
from castmark.identification.card_evidence import collect_card_evidence
from castmark.identification.card_ranking import is_conclusive, rank_card
from castmark.identification.catalog_index import CatalogIndex
from castmark.identification.codes import find_toy_numbers
from castmark.identification.geometry import Bounds, Box, compute_bounds
from castmark.identification.matches import Match
from castmark.identification.reader import PhotoReader
from castmark.identification.text_line import TextLine

# Detection time is proportional to the pixel count.
OVERVIEW_PIXEL_COUNT = 190_000
HEADER_PIXEL_COUNT = 150_000
CARD_PIXEL_COUNT = 600_000
FRAME_PIXEL_COUNT = 1_400_000

CARD_WIDTH_TO_HEIGHT = 0.65
# The overview can miss most of a card's text, so its bounds alone would underestimate the card.
MIN_CARD_WIDTH_TO_FRAME = 0.5
# A front has fewer lines.
MIN_BACK_LINE_COUNT = 30


def scan_card(reader: PhotoReader, index: CatalogIndex) -> list[Match]:
    for pass_index, lines in enumerate(_generate_passes(reader)):
        # `lines` is lazy: the lines after a conclusive toy number are never recognized.
        any(is_conclusive(index, reading) for reading in find_toy_numbers(lines))
        evidence = collect_card_evidence(index.names, reader.lines)
        matches = rank_card(index, evidence, {})
        if evidence.has_other_brand or _is_final(matches, pass_index, len(reader.lines)):
            break
    if matches and (name := evidence.name_by_casting_id.get(matches[0].release.casting_id)):
        return rank_card(index, evidence, estimate_color_weights(reader.image, name.box))
    return matches


def _is_final(matches: list[Match], pass_index: int, line_count: int) -> bool:
    """Return whether a further pass is unlikely to improve `matches`."""
    if not matches:
        return False
    has_number = matches[0].reason != "castingName"
    return has_number or (pass_index > 0 and line_count < MIN_BACK_LINE_COUNT)


def _generate_passes(reader: PhotoReader) -> Iterator[Iterator[TextLine]]:
    overview_boxes = reader.detect_boxes(reader.frame, OVERVIEW_PIXEL_COUNT)
    angle = reader.find_reading_angle(overview_boxes)
    if angle is not None:
        header, card = _locate_card(overview_boxes, angle, reader.frame)
        header_boxes = reader.detect_boxes(header, HEADER_PIXEL_COUNT)
        yield reader.read_lines(chain(header_boxes, overview_boxes), angle)
        yield reader.read_lines(reader.detect_boxes(card, CARD_PIXEL_COUNT), angle)
    frame_boxes = reader.detect_boxes(reader.frame, FRAME_PIXEL_COUNT)
    frame_boxes.sort(key=lambda box: box.aspect_ratio)
    yield reader.read_lines(frame_boxes, reader.find_reading_angle(frame_boxes))


def _locate_card(boxes: list[Box], angle: float, frame: Box) -> tuple[Box, Box]:
    """Return the card's top part, which has the toy or collector number, and the whole card."""
    text = compute_bounds(boxes, angle)
    card_width = max(
        text.right - text.left,
        CARD_WIDTH_TO_HEIGHT * (text.bottom - text.top),
        MIN_CARD_WIDTH_TO_FRAME * min(frame.width, frame.height),
    )
    center_x = (text.left + text.right) / 2
    left, right = center_x - 0.7 * card_width, center_x + 0.7 * card_width
    header = Bounds(left, text.top - 0.35 * card_width, right, text.top + 0.2 * card_width, angle)
    card_height = card_width / CARD_WIDTH_TO_HEIGHT
    top = min(header.top, text.bottom - card_height)
    bottom = max(text.bottom + 0.15 * card_width, text.top + card_height)
    return header.clip_to(frame), Bounds(left, top, right, bottom, angle).clip_to(frame)
