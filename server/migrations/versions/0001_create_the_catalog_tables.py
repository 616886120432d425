"""Create the catalog tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "castings",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("first_year", sa.Integer(), nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("casting_numbers", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_castings")),
    )
    op.create_index(op.f("ix_castings_version"), "castings", ["version"], unique=False)
    op.create_table(
        "catalog_versions",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("version", name=op.f("pk_catalog_versions")),
    )
    op.create_table(
        "releases",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("casting_id", sa.String(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("toy_number", sa.String(), nullable=True),
        sa.Column("collector_number", sa.String(), nullable=True),
        sa.Column("series", sa.String(), nullable=True),
        sa.Column("line", sa.Text(), nullable=False),
        sa.Column("color", sa.String(), nullable=True),
        sa.Column("color_family", sa.Text(), nullable=False),
        sa.Column("wheel_type", sa.String(), nullable=True),
        sa.Column("base_codes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("image_url", sa.String(), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["casting_id"], ["castings.id"], name=op.f("fk_releases_casting_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_releases")),
    )
    op.create_index(op.f("ix_releases_casting_id"), "releases", ["casting_id"], unique=False)
    op.create_index(op.f("ix_releases_version"), "releases", ["version"], unique=False)
    op.create_table(
        "chase_entries",
        sa.Column("release_id", sa.String(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["release_id"], ["releases.id"], name=op.f("fk_chase_entries_release_id")
        ),
        sa.PrimaryKeyConstraint("release_id", name=op.f("pk_chase_entries")),
    )
    op.create_index(op.f("ix_chase_entries_version"), "chase_entries", ["version"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_chase_entries_version"), table_name="chase_entries")
    op.drop_table("chase_entries")
    op.drop_index(op.f("ix_releases_version"), table_name="releases")
    op.drop_index(op.f("ix_releases_casting_id"), table_name="releases")
    op.drop_table("releases")
    op.drop_table("catalog_versions")
    op.drop_index(op.f("ix_castings_version"), table_name="castings")
    op.drop_table("castings")
