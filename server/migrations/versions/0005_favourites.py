"""Create the favourites tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.schema import SchemaItem

revision = "0005"
down_revision = "0004"


def create_state_columns() -> list[SchemaItem]:
    user_reference = sa.ForeignKey("users.id", ondelete="CASCADE")
    return [
        sa.Column("user_id", sa.Uuid, user_reference, primary_key=True),
        sa.Column("departure_id", sa.Integer, sa.ForeignKey("departures.id"), primary_key=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "favourites",
        *create_state_columns(),
        sa.Column("adult_count", sa.Integer, nullable=False),
        sa.Column("child_ages", ARRAY(sa.SmallInteger), nullable=False),
        sa.Column("room_code", sa.Text, nullable=False),
        sa.Column("board", sa.String(40), nullable=False),
        sa.Column("saved_total_cents", sa.Integer, nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table("favourite_tombstones", *create_state_columns())


def downgrade() -> None:
    op.drop_table("favourite_tombstones")
    op.drop_table("favourites")
