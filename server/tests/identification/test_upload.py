import struct
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import httpx
import pytest
from PIL import ExifTags, Image

from castmark.identification.upload import MAX_UPLOAD_BYTES, decode_jpeg, open_jpeg
from tests.identification.drawing import draw_card_back, encode_image
from tests.identification.support import post_image

JPEG = encode_image(draw_card_back())


def replace_header_size(content, width, height):
    offset = content.index(b"\xff\xc0") + 5
    return content[:offset] + struct.pack(">HH", height, width) + content[offset + 4 :]


@pytest.mark.parametrize(
    "content", [b"", b"text", encode_image(draw_card_back(), "PNG")], ids=["empty", "text", "png"]
)
def test_other_format_returns_415(client, content):
    assert post_image(client, content).status_code == 415


@pytest.mark.parametrize(
    "byte_count", [3, 100, len(JPEG) // 2], ids=["signature", "header", "data"]
)
def test_truncated_jpeg_returns_400(client, byte_count):
    response = post_image(client, JPEG[:byte_count])
    assert response.status_code == 400
    assert "truncated" in response.json()["detail"]


@pytest.mark.parametrize(("width", "height"), [(6000, 6000), (40000, 100), (65000, 65000)])
def test_excessive_dimensions_return_413(client, width, height):
    response = post_image(client, replace_header_size(JPEG, width, height))
    assert response.status_code == 413
    assert "25000000 pixels" in response.json()["detail"]


def test_excessive_content_length_returns_413(client):
    assert post_image(client, JPEG + bytes(MAX_UPLOAD_BYTES)).status_code == 413


def test_excessive_chunked_body_returns_413(client):
    form = httpx.Request("POST", "/", files={"image": JPEG + bytes(MAX_UPLOAD_BYTES)})
    headers = {"Content-Type": form.headers["Content-Type"]}
    assert client.post("/identify", content=iter(form.stream), headers=headers).status_code == 413


def test_unknown_mode_returns_422(client):
    assert post_image(client, JPEG, mode="peg").status_code == 422


def test_large_upload_is_not_written_to_disk(client, monkeypatch):
    rollover = Mock()
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", rollover)
    content = encode_image(Image.new("RGB", (8, 8))).ljust(MAX_UPLOAD_BYTES - 1000, b"\0")
    post_image(client, content).raise_for_status()
    rollover.assert_not_called()


@pytest.mark.parametrize("mode", ["card", "base"])
@pytest.mark.parametrize("size", [(1, 1), (9000, 1)])
def test_degenerate_image_has_no_suggestion(client, size, mode):
    response = post_image(client, encode_image(Image.new("RGB", size)), mode)
    assert response.json() == {"suggestions": []}


@pytest.mark.parametrize("color_mode", ["L", "CMYK"])
def test_decoding_converts_to_rgb(color_mode):
    assert decode_jpeg(open_jpeg(encode_image(Image.new(color_mode, (8, 8))))).mode == "RGB"


def test_decoding_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (40, 20)), exif=exif)
    assert decode_jpeg(open_jpeg(content)).size == (20, 40)


def test_decoding_tolerates_corrupt_exif_data():
    # An orientation of 6, and an XResolution tag that holds text instead of a number.
    tags = struct.pack("<HHHII HHI4s I", 2, 274, 3, 1, 6, 282, 2, 4, b"bad", 0)
    content = encode_image(Image.new("RGB", (40, 20)), exif=b"Exif\0\0II*\0\x08\0\0\0" + tags)
    assert decode_jpeg(open_jpeg(content)).size == (20, 40)


def test_12_megapixel_photo_is_decoded_at_half_size():
    content = encode_image(Image.new("RGB", (4032, 3024)))
    assert decode_jpeg(open_jpeg(content)).size == (2016, 1512)
