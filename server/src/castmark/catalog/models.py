"""Catalog tables. Each row's `version` is the catalog version that last changed it."""

from datetime import datetime

from sqlalchemy import ARRAY, DateTime, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from castmark.catalog.types import ChaseKind, ColorFamily, Line
from castmark.database import Base


class CatalogVersionRow(Base):
    __tablename__ = "catalog_versions"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())


class CastingRow(Base):
    __tablename__ = "castings"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    first_year: Mapped[int]
    # Wiki redirects and the names printed on cards.
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The numbers cast into the base, which identify the casting and not a release.
    casting_numbers: Mapped[list[str]] = mapped_column(ARRAY(Text))
    version: Mapped[int] = mapped_column(index=True)


class ReleaseRow(Base):
    __tablename__ = "releases"

    id: Mapped[str] = mapped_column(primary_key=True)
    casting_id: Mapped[str] = mapped_column(ForeignKey("castings.id"), index=True)
    year: Mapped[int]
    toy_number: Mapped[str | None]
    collector_number: Mapped[str | None]
    series: Mapped[str | None]
    line: Mapped[Line] = mapped_column(Text)
    color: Mapped[str | None]
    color_family: Mapped[ColorFamily] = mapped_column(Text)
    wheel_type: Mapped[str | None]
    base_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    image_url: Mapped[str | None]
    # A release that left the wiki stays stored, because garages and sales refer to its id.
    is_retired: Mapped[bool]
    version: Mapped[int] = mapped_column(index=True)


class ChaseEntryRow(Base):
    __tablename__ = "chase_entries"

    release_id: Mapped[str] = mapped_column(ForeignKey("releases.id"), primary_key=True)
    year: Mapped[int]
    kind: Mapped[ChaseKind] = mapped_column(Text)
    # A retired entry tells the clients of a delta to delete their copy.
    is_retired: Mapped[bool]
    version: Mapped[int] = mapped_column(index=True)
