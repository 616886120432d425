"""Catalog queries."""

from collections.abc import Sequence
from operator import attrgetter

from sqlalchemy import ColumnElement, Text, cast, column, func, select, table, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from castmark.catalog.models import CastingRow, CatalogVersionRow, ChaseEntryRow, ReleaseRow
from castmark.catalog.schemas import Casting, CatalogDelta, ChaseEntry, Release
from castmark.schemas import ApiModel

VersionedModel = type[CastingRow | ReleaseRow | ChaseEntryRow]

_VERSION_QUERY = select(func.coalesce(func.max(CatalogVersionRow.version), 0))


def get_catalog_version(session: Session) -> int:
    """Return the latest catalog version, or 0 before the first import."""
    return session.scalars(_VERSION_QUERY).one()


def load_delta(session: Session, from_version: int) -> CatalogDelta:
    """Load the records changed after `from_version`, retired ones included. 0 loads everything."""
    return CatalogDelta.model_validate_json(load_delta_json(session, from_version))


def load_delta_json(session: Session, from_version: int) -> str:
    """Load the CatalogDelta after `from_version` as JSON.

    One statement reads all tables, so a concurrent import is in the result entirely or not at
    all. PostgreSQL serializes it, so the other threads of the server do not wait for the GIL.
    """
    delta = select(
        _VERSION_QUERY.scalar_subquery().label("version"),
        _select_changed_records(CastingRow, Casting, from_version).label("castings"),
        _select_changed_records(ReleaseRow, Release, from_version).label("releases"),
        _select_changed_records(ChaseEntryRow, ChaseEntry, from_version).label("chaseEntries"),
    ).subquery()
    return session.scalars(select(cast(func.row_to_json(delta.table_valued()), Text))).one()


def _select_changed_records(
    model: VersionedModel, schema: type[ApiModel], from_version: int
) -> ColumnElement[object]:
    """Select an array of the changed rows of `model`, with the JSON keys of `schema`."""
    columns = [
        getattr(model, name).label(field.alias) for name, field in schema.model_fields.items()
    ]
    records = (
        select(*columns)
        .where(model.version > from_version)
        .order_by(*model.__table__.primary_key)
        .subquery()
    )
    return func.array(select(records.table_valued()).scalar_subquery())


def lock_catalog(session: Session) -> None:
    """Block other imports until the transaction ends. Readers are not blocked."""
    session.execute(text(f"LOCK TABLE {CatalogVersionRow.__tablename__} IN EXCLUSIVE MODE"))


def save_version(session: Session, changes: CatalogDelta) -> None:
    """Insert or update the records of `changes` as version `changes.version`."""
    session.execute(insert(CatalogVersionRow).values(version=changes.version))
    _upsert_records(session, CastingRow, changes.castings, changes.version)
    _upsert_records(session, ReleaseRow, changes.releases, changes.version)
    _upsert_records(session, ChaseEntryRow, changes.chase_entries, changes.version)


def _upsert_records(
    session: Session, model: VersionedModel, records: Sequence[ApiModel], version: int
) -> None:
    """Upsert through COPY and a staging table, which is much faster than batches of INSERT."""
    if not records:
        return
    field_names = list(type(records[0]).model_fields)
    column_names = [*field_names, "version"]
    get_values = attrgetter(*field_names)
    session.execute(text(f"CREATE TEMPORARY TABLE staging (LIKE {model.__tablename__})"))
    cursor = session.connection().connection.cursor()
    with cursor.copy(f"COPY staging ({', '.join(column_names)}) FROM STDIN") as copy:
        for record in records:
            copy.write_row((*get_values(record), version))
    staging = table("staging", *map(column, column_names))
    statement = insert(model).from_select(column_names, select(staging))
    session.execute(
        statement.on_conflict_do_update(
            index_elements=list(model.__table__.primary_key), set_=dict(statement.excluded)
        )
    )
    session.execute(text("DROP TABLE staging"))
