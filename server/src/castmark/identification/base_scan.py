"""OCR passes over a base. Each kind of lighting needs another contrast enhancement."""

from collections.abc import Iterator
from dataclasses import replace

from castmark.identification.base_ranking import rank_base
from castmark.identification.brands import shows_other_brand_base
from castmark.identification.catalog_index import CatalogIndex
from castmark.identification.geometry import Box
from castmark.identification.imaging import (
    equalize_local_histogram,
    locate_detailed_object,
    normalize_local_contrast,
)
from castmark.identification.matches import Match
from castmark.identification.reader import PhotoReader

SMALL_PIXEL_COUNT = 250_000
MEDIUM_PIXEL_COUNT = 500_000
LARGE_PIXEL_COUNT = 900_000
# Another maker's logo is harder to read than a name, so a name alone waits for this many passes.
MIN_PASS_COUNT_FOR_NAME = 4
MIN_PASS_COUNT_FOR_NUMBER = 2
# Squarer boxes are wheels and rivets.
MIN_ASPECT_RATIO = 1.4
CAR_MARGIN_FACTOR = 1.15


def scan_base(reader: PhotoReader, index: CatalogIndex) -> list[Match]:
    for pass_count, boxes in enumerate(_generate_passes(reader), start=1):
        line_boxes = [box for box in boxes if box.aspect_ratio >= MIN_ASPECT_RATIO]
        list(reader.read_lines(line_boxes, reading_angle=None))
        matches = rank_base(index, reader.lines)
        if shows_other_brand_base(reader.lines) or _is_final(matches, pass_count):
            break
    return matches


def _is_final(matches: list[Match], pass_count: int) -> bool:
    has_number = any(match.reason == "castingNumber" for match in matches)
    min_pass_count = MIN_PASS_COUNT_FOR_NUMBER if has_number else MIN_PASS_COUNT_FOR_NAME
    return bool(matches) and pass_count >= min_pass_count


def _generate_passes(reader: PhotoReader) -> Iterator[list[Box]]:
    yield reader.detect_boxes(reader.frame, SMALL_PIXEL_COUNT, normalize_local_contrast)
    yield reader.detect_boxes(reader.frame, MEDIUM_PIXEL_COUNT)
    yield reader.detect_boxes(reader.frame, SMALL_PIXEL_COUNT, equalize_local_histogram)
    # Some text runs across the base, and the detector misses most vertical text.
    yield reader.detect_boxes(reader.frame.rotate(1), SMALL_PIXEL_COUNT, equalize_local_histogram)
    if car := locate_detailed_object(reader.image):
        # Cropping to a rotated box straightens and enlarges a tilted or distant base.
        region = replace(
            car, width=car.width * CAR_MARGIN_FACTOR, height=car.height * CAR_MARGIN_FACTOR
        )
        yield reader.detect_boxes(region, SMALL_PIXEL_COUNT, normalize_local_contrast)
        yield reader.detect_boxes(region, MEDIUM_PIXEL_COUNT, equalize_local_histogram)
    yield reader.detect_boxes(reader.frame, LARGE_PIXEL_COUNT, normalize_local_contrast)
