"""Identification of one photo against the current catalog."""

from contextlib import suppress
from threading import Lock

import cv2
import numpy as np
from PIL import Image
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from castmark.catalog.repository import get_catalog_version, load_delta
from castmark.identification.base_scan import scan_base
from castmark.identification.card_scan import scan_card
from castmark.identification.catalog_index import CatalogIndex, build_catalog_index
from castmark.identification.imaging import correct_exposure
from castmark.identification.matches import Match
from castmark.identification.ocr import load_ocr_engine
from castmark.identification.reader import PhotoReader
from castmark.identification.scheduler import Deadline
from castmark.identification.schemas import MAX_SUGGESTION_COUNT, ScanMode, Suggestion
from castmark.identification.upload import decode_jpeg


class Identifier:
    def __init__(self, engine: Engine, thread_count: int) -> None:
        self._engine = engine
        self._ocr = load_ocr_engine(thread_count)
        self._index: CatalogIndex | None = None
        self._index_lock = Lock()
        # The server starts without PostgreSQL too. The first scan then builds the index.
        with suppress(DBAPIError):
            self._load_current_index()

    def identify_photo(
        self, jpeg: Image.Image, mode: ScanMode, deadline: Deadline
    ) -> list[Suggestion]:
        """Return the best suggestions for the text that can be read before `deadline`."""
        image = cv2.cvtColor(np.asarray(decode_jpeg(jpeg)), cv2.COLOR_RGB2BGR)
        reader = PhotoReader(self._ocr, correct_exposure(image), mode, deadline)
        index = self._load_current_index()
        matches = scan_card(reader, index) if mode == "card" else scan_base(reader, index)
        return [_create_suggestion(index, match) for match in matches[:MAX_SUGGESTION_COUNT]]

    def _load_current_index(self) -> CatalogIndex:
        """Return the cached index, after rebuilding it if the catalog version has changed."""
        with self._index_lock, Session(self._engine) as session:
            if self._index is None or self._index.version != get_catalog_version(session):
                self._index = build_catalog_index(load_delta(session, 0))
            return self._index


def _create_suggestion(index: CatalogIndex, match: Match) -> Suggestion:
    release = match.release
    return Suggestion(
        release_id=release.id,
        casting=index.casting_by_id[release.casting_id].name,
        year=release.year,
        color=release.color,
        toy_number=release.toy_number,
        thumbnail_url=release.image_url,
        match_reason=match.reason,
    )
