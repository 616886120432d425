"""Image operations that prepare a photo for OCR. Images are 8-bit BGR arrays."""

import cv2
import numpy as np
from cv2.typing import MatLike

from castmark.identification.geometry import Box

# ONNX Runtime uses the cores. A second thread pool would exceed the configured thread count.
cv2.setNumThreads(0)

MAX_EXPOSURE_GAIN = 6
OBJECT_SEARCH_LONG_SIDE = 400
ORIENTATION_LONG_SIDE = 640
# Letters, unlike the few strong edges of an outline, still dominate after clipping to this.
MAX_STROKE_CONTRAST = 40
TEXT_ROW_WINDOW = (31, 1)
# Most photos are upright, so they count as sideways only by a clear margin.
MIN_SIDEWAYS_RATIO = 2


def resize_image(image: MatLike, scale: float) -> MatLike:
    """Resize without aliasing. Halving first is several times faster than area interpolation."""
    height, width = image.shape[:2]
    size = (max(1, round(width * scale)), max(1, round(height * scale)))
    while image.shape[1] >= 2 * size[0] and image.shape[0] >= 2 * size[1]:
        image = cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    return cv2.resize(image, size)


def crop_box(image: MatLike, box: Box, scale: float) -> MatLike:
    """Return the content of `box`, multiplied in size by `scale` and rotated to be level."""
    # A reduction is sampled at up to twice its size and then averaged, which limits aliasing.
    warp_scale = max(scale, min(1, 2 * scale))
    width, height = (max(1, round(side * warp_scale)) for side in (box.width, box.height))
    transform = cv2.getRotationMatrix2D((box.center_x, box.center_y), box.angle, warp_scale)
    transform[0, 2] += width / 2 - box.center_x
    transform[1, 2] += height / 2 - box.center_y
    crop = cv2.warpAffine(
        image,
        transform,
        (width, height),
        flags=cv2.INTER_CUBIC if scale > 1 else cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return crop if scale >= 1 else resize_image(crop, scale / warp_scale)


def correct_exposure(image: MatLike) -> MatLike:
    """Brighten `image` until its highlights are white."""
    highlight_level = float(np.percentile(image[::16, ::16].astype(np.uint8), 99))
    return cv2.convertScaleAbs(image, alpha=min(MAX_EXPOSURE_GAIN, 255 / max(1, highlight_level)))


def has_sideways_text(image: MatLike) -> bool:
    """Estimate, without a model, whether most text lines of `image` are vertical."""
    scale = ORIENTATION_LONG_SIDE / max(image.shape)
    gray = resize_image(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY), scale)
    return _score_text_rows(cv2.transpose(gray)) > MIN_SIDEWAYS_RATIO * _score_text_rows(gray)


def _score_text_rows(gray: MatLike) -> float:
    """The density of vertical strokes changes abruptly at the top and bottom of a text line."""
    strokes = np.minimum(np.abs(cv2.Sobel(gray, cv2.CV_32F, 1, 0, ksize=1)), MAX_STROKE_CONTRAST)
    density_changes = np.diff(cv2.blur(strokes, TEXT_ROW_WINDOW), axis=0)
    return float(np.square(np.square(density_changes)).sum())


def normalize_local_contrast(image: MatLike) -> MatLike:
    """Give every neighborhood the same mean and deviation, which reveals embossed letters."""
    gray = cv2.GaussianBlur(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY).astype(np.float32), (0, 0), 0.6)
    window = (max(gray.shape) // 25 + 1,) * 2
    detail = gray - cv2.blur(gray, window)
    deviation = np.sqrt(np.abs(cv2.blur(detail * detail, window)))
    normalized: MatLike = np.clip(128 + 50 * detail / (deviation + 2), 0, 255).astype(np.uint8)
    return cv2.cvtColor(normalized, cv2.COLOR_GRAY2BGR)


def equalize_local_histogram(image: MatLike) -> MatLike:
    equalized = cv2.createCLAHE(clipLimit=4).apply(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY))
    return cv2.cvtColor(equalized, cv2.COLOR_GRAY2BGR)


def locate_detailed_object(image: MatLike) -> Box | None:
    """Return the box around the largest area of dense edges, which in a base photo is the car."""
    scale = OBJECT_SEARCH_LONG_SIDE / max(image.shape)
    edges = cv2.Canny(resize_image(image, scale), 100, 250)
    density = cv2.GaussianBlur(edges, (0, 0), OBJECT_SEARCH_LONG_SIDE / 50)
    _, mask = cv2.threshold(density, 0, 255, cv2.THRESH_OTSU)
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return fit_box(max(contours, key=cv2.contourArea) / scale) if contours else None


def fit_box(points: MatLike) -> Box:
    """Return the smallest box around `points`, directed rightward or upward along its long side."""
    (center_x, center_y), (width, height), angle = cv2.minAreaRect(points.astype(np.float32))
    if width < height:
        width, height, angle = height, width, angle + 90
    return Box(center_x, center_y, max(1, width), max(1, height), (angle + 135) % 180 - 135)
