from io import BytesIO

import httpx
from PIL import Image, ImageDraw

from benchmarks.support import start_server
from tests.factories import build_casting, build_catalog, build_release, insert_catalog

# Uvicorn takes the client address from this header when a local proxy sets it.
CLIENT_ADDRESS = "127.0.0.77"


def draw_card(text):
    image = Image.new("RGB", (900, 1200), "white")
    ImageDraw.Draw(image).text((400, 80), text, fill="black", font_size=56)
    buffer = BytesIO()
    image.save(buffer, "JPEG")
    return buffer.getvalue()


def test_scan_logs_neither_client_address_nor_recognized_text(
    session, temporary_database_url, capfd
):
    insert_catalog(session, build_catalog([build_casting()], [build_release()]))

    with start_server(temporary_database_url) as server:
        response = httpx.post(
            f"{server.base_url}/identify",
            data={"mode": "card"},
            files={"image": draw_card("HKG87-N9C0")},
            headers={"X-Forwarded-For": CLIENT_ADDRESS},
            timeout=30,
        )
    log = "".join(capfd.readouterr())

    assert response.json()["suggestions"][0]["toyNumber"] == "HKG87"
    assert "Application startup complete" in log
    assert CLIENT_ADDRESS not in log
    assert "HKG87" not in log
