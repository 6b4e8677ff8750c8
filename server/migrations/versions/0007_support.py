"""Create the support tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "support_messages",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("sequence_number", sa.BigInteger, sa.Identity(), nullable=False),
        sa.Column("sender", sa.String(40), nullable=False),
        sa.Column("booking_id", sa.Uuid, sa.ForeignKey("bookings.id")),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_open", sa.Boolean, nullable=False),
        sa.Column("is_unread", sa.Boolean, nullable=False),
        sa.Index("ix_support_messages_open", "user_id", postgresql_where=sa.text("is_open")),
    )


def downgrade() -> None:
    op.drop_table("support_messages")
