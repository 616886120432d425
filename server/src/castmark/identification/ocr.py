"""Text detection and recognition as separate steps, on the models in the rapidocr wheel."""

import re
from functools import cache
from typing import Literal, cast

import numpy as np
from anyascii import anyascii
from cv2.typing import MatLike
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det.utils import TextDetOutput
from rapidocr.ch_ppocr_rec.typings import TextRecOutput, WordInfo

from castmark.identification.geometry import Box
from castmark.identification.imaging import crop_box, fit_box
from castmark.identification.schemas import ScanMode
from castmark.identification.text_line import TextLine

MIN_DETECTOR_SIDE = 32
RECOGNIZER_HEIGHT = 48
# Trademark signs, and ideographs: the model reads artwork as them, and they transliterate to words.
_IGNORED_CHARACTER_PATTERN = re.compile(r"[®™°\u3400-\u9fff]")


class OcrEngine:
    def __init__(self, thread_count: int) -> None:
        self._detector_by_mode = {
            "card": _create_detector(thread_count, pixel_threshold=0.2, box_threshold=0.4),
            # Embossed letters have the color of their background and get low scores.
            "base": _create_detector(thread_count, pixel_threshold=0.12, box_threshold=0.2),
        }
        # The default shape pads every line to 320 pixels, which triples the time of a short one.
        self._recognizer = _create_step(
            "rec", thread_count, {"Rec.rec_img_shape": [3, RECOGNIZER_HEIGHT, 64]}
        )
        # RapidOCR loads a model at its first call.
        for step in (*self._detector_by_mode.values(), self._recognizer):
            step(np.zeros((RECOGNIZER_HEIGHT, RECOGNIZER_HEIGHT, 3), np.uint8))

    def detect_boxes(self, image: MatLike, mode: ScanMode) -> list[Box]:
        """Locate the text lines of `image`, without resizing it."""
        if min(image.shape[:2]) < MIN_DETECTOR_SIDE:
            return []
        output = cast(TextDetOutput, self._detector_by_mode[mode](image))
        return [] if output.boxes is None else [fit_box(corners) for corners in output.boxes]

    def recognize_line(self, image: MatLike, box: Box) -> TextLine:
        crop = crop_box(image, box, RECOGNIZER_HEIGHT / box.height)
        output = cast(TextRecOutput, self._recognizer(crop))
        confidences = cast(WordInfo, output.word_results[0]).confs
        characters = [
            (ascii_character, confidence)
            for character, confidence in zip("".join(output.txts or ()), confidences, strict=False)
            if not _IGNORED_CHARACTER_PATTERN.match(character)
            for ascii_character in anyascii(character).upper()
        ]
        return TextLine(
            "".join(character for character, _ in characters),
            tuple(confidence for _, confidence in characters),
            box,
        )


@cache
def load_ocr_engine(thread_count: int) -> OcrEngine:
    """Load the models once for each process."""
    return OcrEngine(thread_count)


def _create_detector(thread_count: int, pixel_threshold: float, box_threshold: float) -> RapidOCR:
    options: dict[str, object] = {
        "Det.limit_type": "max",
        "Det.limit_side_len": 4096,
        "Det.thresh": pixel_threshold,
        "Det.box_thresh": box_threshold,
    }
    return _create_step("det", thread_count, options)


def _create_step(
    step: Literal["det", "rec"], thread_count: int, options: dict[str, object]
) -> RapidOCR:
    return RapidOCR(
        params={
            "Global.use_det": step == "det",
            "Global.use_cls": False,
            "Global.use_rec": step == "rec",
            "Global.use_preprocess_img": False,
            "Global.use_vertical_padding": False,
            # Adds the confidence of each character to the recognizer's output.
            "Global.return_word_box": True,
            "Global.log_level": "error",
            "EngineConfig.onnxruntime.intra_op_num_threads": thread_count,
            "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
            **options,
        }
    )
