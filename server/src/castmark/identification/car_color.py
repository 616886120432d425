"""Estimation of the car's color on a card front."""

import cv2
import numpy as np
from cv2.typing import MatLike

from castmark.catalog.types import ColorFamily
from castmark.identification.geometry import Box
from castmark.identification.imaging import crop_box

SAMPLE_WIDTH = 96
PAPER_LEVEL = 230
# Ranges of OpenCV's hue (0 to 180), saturation and value (0 to 255). Neighboring families overlap,
# because both the light and the catalog's color names vary.
_HSV_RANGES: list[tuple[ColorFamily, tuple[int, int, int], tuple[int, int, int]]] = [
    ("red", (0, 110, 50), (6, 255, 255)),
    ("red", (170, 110, 50), (180, 255, 255)),
    ("orange", (6, 130, 120), (19, 255, 255)),
    ("brown", (6, 80, 40), (20, 220, 130)),
    ("gold", (16, 90, 90), (27, 220, 210)),
    ("yellow", (20, 120, 130), (35, 255, 255)),
    ("green", (33, 70, 30), (84, 255, 255)),
    ("teal", (80, 90, 50), (98, 255, 255)),
    ("blue", (97, 100, 40), (126, 255, 255)),
    ("purple", (124, 70, 40), (152, 255, 255)),
    ("pink", (148, 60, 110), (172, 255, 255)),
    ("black", (0, 0, 0), (180, 110, 55)),
    ("gray", (0, 0, 60), (180, 45, 150)),
    ("silver", (0, 0, 120), (180, 40, 200)),
    ("white", (0, 0, 190), (180, 45, 255)),
]
# Tires, windows, shadows and the card itself have these colors on every front.
_NEUTRAL_FAMILIES = ("black", "gray", "silver", "white")
NEUTRAL_WEIGHT = 0.35


def estimate_color_weights(image: MatLike, name_box: Box) -> dict[ColorFamily, float]:
    """Return a weight between 0 and 1 for each color family. The dominant one has 1."""
    pixels = cv2.cvtColor(_sample_car_body(image, name_box), cv2.COLOR_BGR2HSV)
    counts: dict[ColorFamily, float] = {}
    for family, lower, upper in _HSV_RANGES:
        count = cv2.countNonZero(cv2.inRange(pixels, np.array(lower), np.array(upper)))
        weight = NEUTRAL_WEIGHT if family in _NEUTRAL_FAMILIES else 1
        counts[family] = counts.get(family, 0) + weight * count
    max_count = max(1, *counts.values())
    return {family: count / max_count for family, count in counts.items()}


def _sample_car_body(image: MatLike, name_box: Box) -> MatLike:
    """Crop the blister above the name, white-balanced on the paper behind the name."""
    unit = name_box.height
    car_box = name_box.convert_from_local(Box(0, -3 * unit, 7 * unit, 1.8 * unit))
    scale = SAMPLE_WIDTH / car_box.width
    paper = crop_box(image, name_box, scale).astype(np.float32)
    gains = PAPER_LEVEL / np.maximum(1, np.percentile(paper, 80, axis=(0, 1)))
    return cv2.convertScaleAbs(crop_box(image, car_box, scale) * gains)
