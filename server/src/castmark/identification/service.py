"""Identification of one photo against the current catalog."""

import re
from functools import cache

from PIL import Image
from rapidocr import RapidOCR
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from castmark.catalog.repository import load_delta
from castmark.identification.scheduler import Deadline
from castmark.identification.schemas import MAX_SUGGESTION_COUNT, ScanMode, Suggestion
from castmark.identification.upload import decode_jpeg


@cache
def load_ocr_engine(thread_count: int) -> RapidOCR:
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "EngineConfig.onnxruntime.intra_op_num_threads": thread_count,
        }
    )


class Identifier:
    def __init__(self, engine: Engine, thread_count: int) -> None:
        self._engine = engine
        self._ocr = load_ocr_engine(thread_count)

    def identify_photo(
        self, jpeg: Image.Image, mode: ScanMode, deadline: Deadline
    ) -> list[Suggestion]:
        texts = getattr(self._ocr(decode_jpeg(jpeg)), "txts", None) or ()
        toy_numbers = set(re.findall(r"\b([A-Z0-9]{5})-", " ".join(texts)))
        with Session(self._engine) as session:
            catalog = load_delta(session, 0)
        names = {casting.id: casting.name for casting in catalog.castings}
        return [
            Suggestion(
                release_id=release.id,
                casting=names[release.casting_id],
                year=release.year,
                color=release.color,
                toy_number=release.toy_number,
                thumbnail_url=release.image_url,
                match_reason="toyNumber",
            )
            for release in catalog.releases
            if release.toy_number in toy_numbers and not release.is_retired
        ][:MAX_SUGGESTION_COUNT]
