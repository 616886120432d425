"""Incremental OCR of one photo under a deadline."""

import time
from collections.abc import Callable, Iterable, Iterator
from dataclasses import replace

from cv2.typing import MatLike

from castmark.identification.brands import is_hot_wheels_logo, shows_hot_wheels_mark
from castmark.identification.geometry import Box
from castmark.identification.imaging import crop_box
from castmark.identification.ocr import OcrEngine
from castmark.identification.scheduler import Deadline
from castmark.identification.schemas import ScanMode
from castmark.identification.text_line import TextLine

# Text that is read upside down has a confidence of 0.5 to 0.8.
UPRIGHT_CONFIDENCE = 0.9
# A line with this confidence in every character is not read again by a later pass.
FINAL_CONFIDENCE = 0.9
# Names match approximately, so this mean suffices for a line that is longer than any code.
FINAL_MEAN_CONFIDENCE = 0.95
MAX_CODE_LENGTH = 14
MIN_CONFIDENCE = 0.5
MAX_MAGNIFICATION = 3
# Only legal text has longer lines, and it would take most of a card back's time.
MAX_ASPECT_RATIO = 24
DIRECTION_SAMPLE_COUNT = 4
DIRECTION_SAMPLE_ASPECT_RATIO = 5
# A shorter word can be valid in both directions: NOW and MON.
MIN_DIRECTION_SAMPLE_LENGTH = 4
MIN_DIRECTION_CONFIDENCE = 0.78
SQUARE_ASPECT_RATIO = 1.5


class PhotoReader:
    """Accumulates the lines of `image`. After `deadline`, no method runs a model."""

    def __init__(self, ocr: OcrEngine, image: MatLike, mode: ScanMode, deadline: Deadline) -> None:
        height, width = image.shape[:2]
        self.image = image
        self.frame = Box(width / 2, height / 2, width, height)
        self.lines: list[TextLine] = []
        self._ocr = ocr
        self._mode: ScanMode = mode
        self._deadline = deadline
        self._detection_seconds_per_pixel = 0.0

    def detect_boxes(
        self, region: Box, pixel_count: int, enhance: Callable[[MatLike], MatLike] | None = None
    ) -> list[Box]:
        """Locate the lines in `region`, resized to `pixel_count`, from its top to its bottom."""
        # A model call cannot be interrupted, and on a busy host the largest takes seconds.
        expected_seconds = pixel_count * self._detection_seconds_per_pixel
        if expected_seconds >= self._deadline.get_remaining_seconds():
            return []
        start_time = time.monotonic()
        scale = min(MAX_MAGNIFICATION, (pixel_count / (region.width * region.height)) ** 0.5)
        crop = crop_box(self.image, region, scale)
        boxes = self._ocr.detect_boxes(enhance(crop) if enhance else crop, self._mode)
        self._detection_seconds_per_pixel = (time.monotonic() - start_time) / pixel_count
        return [
            region.convert_from_local(
                Box(
                    box.center_x / scale - region.width / 2,
                    box.center_y / scale - region.height / 2,
                    box.width / scale,
                    box.height / scale,
                    box.angle,
                )
            )
            for box in boxes
        ]

    def find_reading_angle(self, boxes: list[Box]) -> float | None:
        """Return the direction in which most of `boxes` read, or None if no sample is legible."""
        best_angle, best_confidence = None, MIN_DIRECTION_CONFIDENCE
        for box in _select_direction_samples(boxes):
            sample = replace(box, width=min(box.width, DIRECTION_SAMPLE_ASPECT_RATIO * box.height))
            line = self._read_best_direction([sample, sample.rotate(2)])
            if len(line.text) < MIN_DIRECTION_SAMPLE_LENGTH:
                continue
            if _is_upright(line):
                return line.box.angle
            if line.confidence > best_confidence:
                best_angle, best_confidence = line.box.angle, line.confidence
        return best_angle

    def read_lines(self, boxes: Iterable[Box], reading_angle: float | None) -> Iterator[TextLine]:
        """Recognize `boxes` one at a time, so that the caller can stop at a conclusive line."""
        for box in boxes:
            if box.aspect_ratio > MAX_ASPECT_RATIO or self._is_already_read(box):
                continue
            line = self._read_best_direction(_list_directions(box, reading_angle))
            if line.confidence >= MIN_CONFIDENCE:
                self.lines.append(line)
                yield line

    def _read_best_direction(self, directions: list[Box]) -> TextLine:
        best_line = TextLine("", (), directions[0])
        for box in directions:
            if _is_upright(best_line) or self._deadline.get_remaining_seconds() <= 0:
                break
            line = self._ocr.recognize_line(self.image, box)
            best_line = max(best_line, line, key=lambda candidate: candidate.confidence)
        return best_line

    def _is_already_read(self, box: Box) -> bool:
        return any(line.box.covers_line(box) and _is_final(line) for line in self.lines)


def _is_final(line: TextLine) -> bool:
    return (
        min(line.character_confidences) >= FINAL_CONFIDENCE
        or (len(line.text) > MAX_CODE_LENGTH and line.confidence >= FINAL_MEAN_CONFIDENCE)
        or is_hot_wheels_logo(line)
    )


def _is_upright(line: TextLine) -> bool:
    # The stylized logo has a low confidence in both directions.
    return line.confidence >= UPRIGHT_CONFIDENCE or shows_hot_wheels_mark([line])


def _select_direction_samples(boxes: list[Box]) -> list[Box]:
    """Return the most legible boxes of the direction that has the most text."""

    def measure_parallel_text(box: Box) -> float:
        return sum(other.width for other in boxes if other.is_parallel_to(box.angle))

    if not boxes:
        return []
    main_angle = max(boxes, key=measure_parallel_text).angle
    parallel_boxes = [box for box in boxes if box.is_parallel_to(main_angle)]
    # Elongated boxes go first: the logo is taller, but it is slanted and hard to read.
    parallel_boxes.sort(
        key=lambda box: (box.aspect_ratio < DIRECTION_SAMPLE_ASPECT_RATIO, -box.height)
    )
    return parallel_boxes[:DIRECTION_SAMPLE_COUNT]


def _list_directions(box: Box, reading_angle: float | None) -> list[Box]:
    """Return the directions in which `box` can read, the likeliest first."""
    is_square = box.aspect_ratio < SQUARE_ASPECT_RATIO
    if reading_angle is not None and (is_square or box.is_parallel_to(reading_angle)):
        return [box.align_with(reading_angle)]
    return [box, box.rotate(2)]
