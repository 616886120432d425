import numpy as np
import pytest

from castmark.identification.geometry import Box
from castmark.identification.imaging import crop_box, has_sideways_text
from tests.identification.drawing import draw_card_back


@pytest.mark.parametrize(("angle", "expected"), [(0, False), (90, True), (180, False), (270, True)])
def test_sideways_text_is_detected(angle, expected):
    assert has_sideways_text(np.asarray(draw_card_back().rotate(angle, expand=True))) is expected


@pytest.mark.parametrize("scale", [0.25, 0.75, 2])
def test_crop_has_the_scaled_size_of_its_box(scale):
    crop = crop_box(np.asarray(draw_card_back()), Box(400, 600, 200, 100, angle=30), scale)
    assert crop.shape[:2] == (100 * scale, 200 * scale)
