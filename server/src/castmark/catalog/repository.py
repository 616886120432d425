"""Catalog queries."""

from collections.abc import Sequence

from sqlalchemy import RowMapping, func, select
from sqlalchemy.orm import Session

from castmark.catalog.models import CastingRow, CatalogVersionRow, ChaseEntryRow, ReleaseRow
from castmark.catalog.schemas import CatalogDelta


def get_catalog_version(session: Session) -> int:
    """Return the latest catalog version, or 0 before the first import."""
    return session.scalar(select(func.max(CatalogVersionRow.version))) or 0


def load_delta(session: Session, from_version: int) -> CatalogDelta:
    """Load the records changed after `from_version`, retired ones included. 0 loads everything."""
    return CatalogDelta.model_validate(
        {
            "version": get_catalog_version(session),
            "castings": _load_changed_rows(session, CastingRow, from_version),
            "releases": _load_changed_rows(session, ReleaseRow, from_version),
            "chase_entries": _load_changed_rows(session, ChaseEntryRow, from_version),
        }
    )


def _load_changed_rows(
    session: Session, model: type[CastingRow | ReleaseRow | ChaseEntryRow], from_version: int
) -> Sequence[RowMapping]:
    table = model.__table__
    statement = select(table).where(model.version > from_version).order_by(*table.primary_key)
    return session.execute(statement).mappings().all()
