import time
from unittest.mock import Mock

import numpy as np

from castmark.identification.reader import PhotoReader
from castmark.identification.scheduler import Deadline


def test_detection_that_would_end_after_the_deadline_does_not_start(monkeypatch):
    clock = Mock(return_value=0)
    monkeypatch.setattr(time, "monotonic", clock)

    def detect_in_one_second(image, mode):
        clock.return_value += 1
        return []

    ocr = Mock(detect_boxes=detect_in_one_second)
    reader = PhotoReader(ocr, np.zeros((400, 400, 3), np.uint8), "card", Deadline(9))
    reader.detect_boxes(reader.frame, 10_000)
    reader.detect_boxes(reader.frame, 100_000)
    assert clock() == 1
