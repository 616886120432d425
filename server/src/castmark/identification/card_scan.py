"""OCR passes over a card, from the cheapest, until the text identifies it."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from castmark.identification.car_color import estimate_color_weights
from castmark.identification.card_evidence import CardEvidence, collect_card_evidence
from castmark.identification.card_ranking import is_conclusive, rank_card
from castmark.identification.catalog_index import CatalogIndex
from castmark.identification.codes import find_toy_numbers
from castmark.identification.geometry import Bounds, Box, compute_bounds
from castmark.identification.imaging import has_sideways_text
from castmark.identification.matches import Match
from castmark.identification.names import EXACT_SIMILARITY, list_phrases
from castmark.identification.reader import PhotoReader
from castmark.identification.text_line import TextLine

# Detection time is proportional to the pixel count.
OVERVIEW_PIXEL_COUNT = 140_000
HEADER_PIXEL_COUNT = 100_000
CARD_PIXEL_COUNT = 450_000
FRAME_PIXEL_COUNT = 1_400_000

CARD_WIDTH_TO_HEIGHT = 0.65
# The overview can miss most of a card's text, so its bounds alone would underestimate the card.
MIN_CARD_WIDTH_TO_FRAME = 0.5
MAX_LINE_COUNT_TO_NAME = 3
MIN_NAME_LETTER_COUNT = 5
# A front has its name at the bottom, and a back at the top.
MAX_FRONT_CHARACTER_COUNT_BELOW_NAME = 30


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
        if evidence.has_other_brand:
            break
        if matches and _is_final(matches[0], evidence, ocr_pass, reader.lines):
            break
    if matches and (name := evidence.name_by_casting_id.get(matches[0].release.casting_id)):
        return rank_card(index, evidence, estimate_color_weights(reader.image, name.box))
    return matches


def _is_final(match: Match, evidence: CardEvidence, ocr_pass: _Pass, lines: list[TextLine]) -> bool:
    """Return whether a further pass is unlikely to improve on `match`."""
    if match.reason == "toyNumber":
        return True
    name = evidence.name_by_casting_id.get(match.release.casting_id)
    if evidence.is_back or name is None:
        return False
    if ocr_pass.is_exhaustive:
        return True
    # A back has a collector number too, but only its toy number identifies a Super.
    character_count = sum(
        len(line.text)
        for line in lines
        if name.box.convert_to_local(line.box).center_y > name.box.height
    )
    is_front = character_count <= MAX_FRONT_CHARACTER_COUNT_BELOW_NAME
    return is_front and match.reason == "collectorNumber"


def _read_until_conclusive(lines: Iterator[TextLine], index: CatalogIndex) -> None:
    """Advance `lines` past a toy number and the name below it, which confirms or refutes it."""
    numbered_casting_ids: set[str] = set()
    for line in lines:
        for reading in find_toy_numbers([line]):
            if is_conclusive(index, reading):
                _read_until_name(lines)
                return
            releases = index.releases_by_toy_number.get(reading.toy_number, [])
            numbered_casting_ids.update(release.casting_id for release in releases)
        if numbered_casting_ids and numbered_casting_ids & _find_named_casting_ids(line, index):
            return


def _read_until_name(lines: Iterator[TextLine]) -> None:
    for line in islice(lines, MAX_LINE_COUNT_TO_NAME):
        if sum(character.isalpha() for character in line.text) >= MIN_NAME_LETTER_COUNT:
            return


def _find_named_casting_ids(line: TextLine, index: CatalogIndex) -> set[str]:
    names = index.names.match_phrases(list_phrases([line]))
    return {casting_id for casting_id, name in names.items() if name.similarity >= EXACT_SIMILARITY}


def _generate_passes(reader: PhotoReader) -> Iterator[_Pass]:
    overview_boxes, angle = _detect_overview(reader, OVERVIEW_PIXEL_COUNT)
    is_text_small = angle is None
    if is_text_small:
        overview_boxes, angle = _detect_overview(reader, CARD_PIXEL_COUNT)
    if angle is not None:
        header, card = _locate_card(overview_boxes, angle, reader.frame)
        header_boxes = reader.detect_boxes(header, HEADER_PIXEL_COUNT)
        # An upside-down overview lists its lines from the bottom of the card.
        overview_boxes.sort(key=lambda box: card.convert_to_local(box).center_y)
        boxes = _merge_boxes(header_boxes, overview_boxes)
        yield _Pass(reader.read_lines(boxes, angle), is_exhaustive=False)
        boxes = reader.detect_boxes(card, CARD_PIXEL_COUNT)
        yield _Pass(reader.read_lines(boxes, angle), is_exhaustive=True)
    # The angle can be that of a vertical series name, so the last pass is at a right angle to it.
    upright_frame = reader.frame.align_with(angle or 0)
    for frame, pixel_count in (
        (upright_frame, FRAME_PIXEL_COUNT),
        (upright_frame.rotate(1), FRAME_PIXEL_COUNT if is_text_small else CARD_PIXEL_COUNT),
    ):
        boxes = reader.detect_boxes(frame, pixel_count)
        boxes.sort(key=lambda box: box.aspect_ratio)
        yield _Pass(reader.read_lines(boxes, reading_angle=None), is_exhaustive=True)


def _detect_overview(reader: PhotoReader, pixel_count: int) -> tuple[list[Box], float | None]:
    """Return the large text of the photo and its reading angle."""
    # The detector misses most vertical text.
    frame = reader.frame.rotate(1) if has_sideways_text(reader.image) else reader.frame
    boxes = reader.detect_boxes(frame, pixel_count)
    angle = reader.find_reading_angle(boxes)
    if angle is not None and frame.is_parallel_to(angle):
        return boxes, angle
    sideways_frame = frame.rotate(1) if angle is None else frame.align_with(angle)
    sideways_boxes = reader.detect_boxes(sideways_frame, pixel_count)
    if angle is None:
        angle = reader.find_reading_angle(sideways_boxes)
    return _merge_boxes(sideways_boxes, boxes), angle


def _merge_boxes(preferred_boxes: list[Box], other_boxes: list[Box]) -> list[Box]:
    return preferred_boxes + [
        other for other in other_boxes if not any(box.covers_line(other) for box in preferred_boxes)
    ]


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
