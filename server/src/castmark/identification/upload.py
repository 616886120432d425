"""Validation and decoding of an uploaded JPEG."""

from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
# A JPEG is decoded at the smallest of the scales 1, 1/2, 1/4 and 1/8 that keeps this long side.
MIN_DECODED_LONG_SIDE = 1600
JPEG_SIGNATURE = b"\xff\xd8\xff"


class InvalidImageError(Exception):
    """The upload is not a usable JPEG. `status_code` is the HTTP status of the reply."""

    def __init__(self, status_code: int, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code


def open_jpeg(content: bytes) -> Image.Image:
    """Validate the header of `content` without decoding any pixel."""
    if not content.startswith(JPEG_SIGNATURE):
        raise InvalidImageError(415, "image is not a JPEG file")
    try:
        image = JpegImageFile(BytesIO(content))
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(400, "image has a truncated or corrupt JPEG header") from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise InvalidImageError(
            413, f"image has {image.width} x {image.height} pixels; the limit is {MAX_PIXEL_COUNT}"
        )
    return image


def decode_jpeg(image: Image.Image) -> Image.Image:
    """Decode an image from `open_jpeg` to RGB and apply its EXIF orientation."""
    divisor = max(1, max(image.size) // MIN_DECODED_LONG_SIDE)
    image.draft("RGB", (max(1, image.width // divisor), max(1, image.height // divisor)))
    try:
        return ImageOps.exif_transpose(image).convert("RGB")
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(400, "image has truncated or corrupt JPEG data") from error
