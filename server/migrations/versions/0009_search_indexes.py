"""Add the boards of each property, and indexes for search."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

FILL_BOARDS = """
    UPDATE properties SET boards = offered.boards
    FROM (
        SELECT property_key, array_agg(DISTINCT board) AS boards
        FROM departures,
            unnest(ARRAY['RO', 'BB', 'HB', 'FB', 'AI'], supplement_cents_by_board)
                AS supplements (board, cents)
        WHERE cents IS NOT NULL
        GROUP BY property_key
    ) AS offered
    WHERE key = property_key
"""
FILTER_COLUMNS = ["key", "stars", "amenities", "italian_resort", "is_seaside"]


def replace_rating_index(included_columns: list[str]) -> None:
    op.drop_index("ix_properties_rating")
    op.create_index(
        "ix_properties_rating", "properties", ["rating"], postgresql_include=included_columns
    )


def upgrade() -> None:
    op.add_column(
        "properties", sa.Column("boards", sa.ARRAY(sa.Text), nullable=False, server_default="{}")
    )
    op.execute(FILL_BOARDS)
    op.create_index("ix_destinations_parent_id", "destinations", ["parent_id"])
    replace_rating_index([*FILTER_COLUMNS, "boards"])
    op.create_index(
        "ix_departures_search_by_nights_rate",
        "departures",
        ["property_key", "nights", "adult_cents"],
        postgresql_include=[
            "id",
            "date",
            "airport_iata",
            "child_cents",
            "infant_cents",
            "available_seat_count",
            "room_supplement_cents_by_party_size",
            "supplement_cents_by_board",
            "tags",
        ],
        postgresql_where=sa.text("is_bookable"),
    )


def downgrade() -> None:
    op.drop_index("ix_departures_search_by_nights_rate")
    replace_rating_index(FILTER_COLUMNS)
    op.drop_index("ix_destinations_parent_id")
    op.drop_column("properties", "boards")
