"""OCR passes over a card, from the cheapest, until the text identifies it."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from castmark.identification.brands import is_hot_wheels_logo
from castmark.identification.car_color import estimate_color_weights
from castmark.identification.card_evidence import CardEvidence, collect_card_evidence
from castmark.identification.card_ranking import is_conclusive, rank_card
from castmark.identification.catalog_index import CatalogIndex
from castmark.identification.codes import find_toy_numbers
from castmark.identification.geometry import Bounds, Box, compute_bounds
from castmark.identification.matches import Match
from castmark.identification.reader import PhotoReader
from castmark.identification.text_line import TextLine

# Detection time is proportional to the pixel count.
OVERVIEW_PIXEL_COUNT = 140_000
HEADER_PIXEL_COUNT = 100_000
CORNER_PIXEL_COUNT = 70_000
CARD_PIXEL_COUNT = 450_000
FRAME_PIXEL_COUNT = 1_400_000

CARD_WIDTH_TO_HEIGHT = 0.65
# The overview can miss most of a card's text, so its bounds alone would underestimate the card.
MIN_CARD_WIDTH_TO_FRAME = 0.5
MAX_LINE_COUNT_TO_NAME = 3
MIN_NAME_LETTER_COUNT = 5


@dataclass(frozen=True)
class _Pass:
    # Each line is recognized when the iterator reaches it.
    lines: Iterator[TextLine]
    # Whether the resolution suffices for the small text of the whole card.
    is_exhaustive: bool


def scan_card(reader: PhotoReader, index: CatalogIndex) -> list[Match]:
    for ocr_pass in _generate_passes(reader):
        _read_until_conclusive(ocr_pass.lines, index)
        evidence = collect_card_evidence(index.names, reader.lines)
        matches = rank_card(index, evidence, {})
        if evidence.has_other_brand or (matches and _is_final(matches[0], evidence, ocr_pass)):
            break
    if matches and (name := evidence.name_by_casting_id.get(matches[0].release.casting_id)):
        return rank_card(index, evidence, estimate_color_weights(reader.image, name.box))
    return matches


def _is_final(match: Match, evidence: CardEvidence, ocr_pass: _Pass) -> bool:
    """Return whether a further pass is unlikely to improve on `match`."""
    if match.reason == "toyNumber":
        return True
    if evidence.is_back or match.release.casting_id not in evidence.name_by_casting_id:
        return False
    return ocr_pass.is_exhaustive or match.reason == "collectorNumber"


def _read_until_conclusive(lines: Iterator[TextLine], index: CatalogIndex) -> None:
    """Advance `lines` past a conclusive toy number and the name below it, which can refute it."""
    if any(is_conclusive(index, reading) for reading in find_toy_numbers(lines)):
        for line in islice(lines, MAX_LINE_COUNT_TO_NAME):
            if sum(character.isalpha() for character in line.text) >= MIN_NAME_LETTER_COUNT:
                return


def _generate_passes(reader: PhotoReader) -> Iterator[_Pass]:
    overview_boxes, angle = _detect_overview(reader)
    if angle is not None:
        header, card = _locate_card(overview_boxes, angle, reader.frame)
        header_boxes = reader.detect_boxes(header, HEADER_PIXEL_COUNT)
        boxes = _merge_boxes(header_boxes, overview_boxes)
        yield _Pass(reader.read_lines(boxes, angle), is_exhaustive=False)
        if corner := _locate_collector_number(reader.lines, angle, reader.frame):
            boxes = reader.detect_boxes(corner, CORNER_PIXEL_COUNT)
            yield _Pass(reader.read_lines(boxes, angle), is_exhaustive=False)
        boxes = reader.detect_boxes(card, CARD_PIXEL_COUNT)
        yield _Pass(reader.read_lines(boxes, angle), is_exhaustive=True)
    # The angle can be that of a vertical series name, so the last pass is at a right angle to it.
    upright_frame = reader.frame.align_with(angle or 0)
    for frame, pixel_count in (
        (upright_frame, FRAME_PIXEL_COUNT),
        (upright_frame.rotate(1), FRAME_PIXEL_COUNT if angle is None else CARD_PIXEL_COUNT),
    ):
        boxes = reader.detect_boxes(frame, pixel_count)
        boxes.sort(key=lambda box: box.aspect_ratio)
        yield _Pass(reader.read_lines(boxes, reading_angle=None), is_exhaustive=True)


def _detect_overview(reader: PhotoReader) -> tuple[list[Box], float | None]:
    """Return the large text of the photo and its reading angle."""
    boxes = reader.detect_boxes(reader.frame, OVERVIEW_PIXEL_COUNT)
    angle = reader.find_reading_angle(boxes)
    if angle is not None and reader.frame.is_parallel_to(angle):
        return boxes, angle
    # The detector misses most vertical text.
    sideways_frame = reader.frame.align_with(90 if angle is None else angle)
    sideways_boxes = reader.detect_boxes(sideways_frame, OVERVIEW_PIXEL_COUNT)
    if angle is None:
        angle = reader.find_reading_angle(sideways_boxes)
    return _merge_boxes(sideways_boxes, boxes), angle


def _merge_boxes(preferred_boxes: list[Box], other_boxes: list[Box]) -> list[Box]:
    return preferred_boxes + [
        other for other in other_boxes if not any(box.covers_line(other) for box in preferred_boxes)
    ]


def _locate_collector_number(lines: list[TextLine], angle: float, frame: Box) -> Box | None:
    """Return the corner above the right end of the logo, if the logo was read."""
    logo_boxes = [line.box for line in lines if is_hot_wheels_logo(line)]
    if not logo_boxes:
        return None
    logo = compute_bounds([max(logo_boxes, key=lambda box: box.width)], angle)
    width = logo.right - logo.left
    left, right = logo.right - 0.35 * width, logo.right + 0.2 * width
    top, bottom = logo.top - 0.22 * width, logo.top + 0.15 * width
    return Bounds(left, top, right, bottom, angle).clip_to(frame)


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
