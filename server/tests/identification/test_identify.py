"""POST /identify with real OCR."""

import logging
import os
import subprocess
import sys
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient
from PIL import ExifTags, Image, ImageDraw, ImageEnhance

from castmark.identification.scheduler import OverloadError, ScanScheduler
from castmark.main import create_app
from castmark.settings import Settings
from tests.factories import build_casting, build_catalog, build_release, insert_catalog
from tests.identification.drawing import draw_base, draw_card_back, draw_card_front, encode_image
from tests.identification.support import post_image


@pytest.fixture(autouse=True)
def insert_releases(session):
    releases = [
        build_release(collector_number="167/250", image_url="https://example.com/red.jpg"),
        build_release(toy_number="HKK20", collector_number="167/250", color_family="blue"),
        *(build_release(toy_number=f"GHB1{index}", year=2020) for index in range(5)),
    ]
    insert_catalog(session, build_catalog([build_casting(casting_numbers=["FYB54"])], releases))


def identify_image(client, image, mode="card", **jpeg_options):
    response = post_image(client, encode_image(image, **jpeg_options), mode).raise_for_status()
    return response.json()["suggestions"]


def test_suggestion_describes_the_release(client):
    assert identify_image(client, draw_card_back())[0] == {
        "releaseId": "HKG87",
        "casting": "'82 Toyota Supra",
        "year": 2023,
        "color": "Red",
        "toyNumber": "HKG87",
        "thumbnailUrl": "https://example.com/red.jpg",
        "matchReason": "toyNumber",
    }


def test_reply_is_limited_to_five_suggestions(client):
    assert len(identify_image(client, draw_card_back())) == 5


@pytest.mark.parametrize("angle", [15, 90, 180, 270])
def test_rotated_back_is_identified(client, angle):
    image = draw_card_back("HKK20").rotate(angle, Image.Resampling.BICUBIC, expand=True)
    assert identify_image(client, image)[0]["releaseId"] == "HKK20"


def test_dim_back_is_identified(client):
    image = ImageEnhance.Brightness(draw_card_back("HKK20")).enhance(0.15)
    assert identify_image(client, image)[0]["releaseId"] == "HKK20"


def test_12_megapixel_photo_with_exif_rotation_is_identified(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    image = draw_card_back("HKK20").rotate(90, expand=True).resize((4032, 3024))
    assert identify_image(client, image, exif=exif)[0]["releaseId"] == "HKK20"


@pytest.mark.parametrize(("car_color", "expected_id"), [("red", "HKG87"), ("blue", "HKK20")])
def test_front_is_identified_by_name_collector_number_and_color(client, car_color, expected_id):
    suggestion = identify_image(client, draw_card_front(car_color=car_color))[0]
    assert (suggestion["releaseId"], suggestion["matchReason"]) == (expected_id, "collectorNumber")


def test_back_with_a_collector_number_is_read_down_to_its_small_toy_number(client):
    image = draw_card_back(toy_number="")
    draw = ImageDraw.Draw(image)
    draw.text((600, 60), "167/250", "black", font_size=36)
    draw.text((60, 1110), "HKK20-N9C0", "black", font_size=12)
    suggestion = identify_image(client, image)[0]
    assert (suggestion["releaseId"], suggestion["matchReason"]) == ("HKK20", "toyNumber")


def test_front_of_another_brand_has_no_suggestion(client):
    assert identify_image(client, draw_card_front(brand="MATCHBOX")) == []


@pytest.mark.parametrize("angle", [0, 125, 180])
def test_base_is_identified_by_its_casting_number(client, angle):
    image = draw_base().rotate(angle, Image.Resampling.BICUBIC, expand=True)
    assert identify_image(client, image, "base")[0]["matchReason"] == "castingNumber"


def test_new_catalog_version_is_used_without_a_restart(client, session):
    insert_catalog(session, build_catalog([], [build_release(toy_number="JBC45")], version=2))
    assert identify_image(client, draw_card_back("JBC45"))[0]["releaseId"] == "JBC45"


def test_no_text_is_read_after_the_deadline():
    with TestClient(create_app(Settings(identify_timeout_seconds=1e-6))) as client:
        assert identify_image(client, draw_card_back()) == []


def test_overload_returns_503_with_retry_after(client, monkeypatch):
    monkeypatch.setattr(ScanScheduler, "run_scan", Mock(side_effect=OverloadError("full")))
    response = post_image(client, encode_image(draw_card_back()))
    assert (response.status_code, response.headers["Retry-After"]) == (503, "3")


def test_recognized_text_is_not_logged(client, caplog, capfd):
    with caplog.at_level(logging.DEBUG):
        identify_image(client, draw_card_back())
    assert "HKG87" not in caplog.text + "".join(capfd.readouterr())


def test_onnx_runtime_telemetry_is_disabled():
    assert os.environ["ORT_DISABLE_TELEMETRY"] == "1"


def test_command_line_does_not_import_the_ocr_libraries():
    script = "import sys, castmark.cli; print(*sys.modules)"
    modules = subprocess.check_output([sys.executable, "-c", script], text=True).split()
    assert {"cv2", "onnxruntime", "rapidocr"}.isdisjoint(modules)
