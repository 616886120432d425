"""Validation and decoding of an uploaded JPEG."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_SIDE_LENGTH = 10_000
# A JPEG is decoded at the smallest of the scales 1, 1/2, 1/4 and 1/8 that keeps this long side.
MIN_DECODED_LONG_SIDE = 1600
JPEG_SIGNATURE = b"\xff\xd8\xff"
SIZE_LIMIT_MESSAGE = (
    f"image exceeds {MAX_PIXEL_COUNT} pixels in total or {MAX_SIDE_LENGTH} pixels on a side"
)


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
    except Image.DecompressionBombError as error:
        raise InvalidImageError(413, SIZE_LIMIT_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(400, "image has a truncated or corrupt JPEG header") from error
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SIDE_LENGTH:
        raise InvalidImageError(413, SIZE_LIMIT_MESSAGE)
    return image


def decode_jpeg(image: Image.Image) -> Image.Image:
    """Decode an image from `open_jpeg` to RGB and apply its EXIF orientation."""
    divisor = max(1, max(image.size) // MIN_DECODED_LONG_SIDE)
    image.draft("RGB", (max(1, image.width // divisor), max(1, image.height // divisor)))
    try:
        decoded = image.convert("RGB")
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(400, "image has truncated or corrupt JPEG data") from error
    # Pillow raises arbitrary exception types for corrupt EXIF data. The pixels are still usable,
    # because text is read at any rotation.
    with suppress(Exception):
        ImageOps.exif_transpose(decoded, in_place=True)
    return decoded
