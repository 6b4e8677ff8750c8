"""Create the bookings tables."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"

INSTANT = sa.DateTime(timezone=True)
ENUM = sa.String(40)


def create_booking_id_column(*, index: bool = True) -> sa.Column[UUID]:
    return sa.Column(
        "booking_id", sa.Uuid, sa.ForeignKey("bookings.id"), nullable=False, index=index
    )


def create_bookings_table() -> None:
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("code", sa.Text, nullable=False, unique=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column(
            "departure_id", sa.Integer, sa.ForeignKey("departures.id"), nullable=False, index=True
        ),
        sa.Column("departure_date", sa.Date, nullable=False),
        sa.Column("return_date", sa.Date, nullable=False),
        sa.Column("room_code", sa.Text, nullable=False),
        sa.Column("room_name", JSONB, nullable=False),
        sa.Column("board", ENUM, nullable=False),
        sa.Column("seat_count", sa.Integer, nullable=False),
        sa.Column("travellers", JSONB, nullable=False),
        sa.Column("contact_phone", sa.Text),
        sa.Column("price_lines", JSONB, nullable=False),
        sa.Column("total_cents", sa.Integer, nullable=False),
        sa.Column("plan", ENUM, nullable=False),
        sa.Column("schedule", JSONB, nullable=False),
        sa.Column("terms_version", sa.Integer, sa.ForeignKey("terms.version"), nullable=False),
        sa.Column("created_at", INSTANT, nullable=False, index=True),
        sa.Column("reserved_at", INSTANT, nullable=False),
        sa.Column("payment_deadline", INSTANT, nullable=False),
        sa.Column("cancelled_at", INSTANT),
        sa.Column("cancellation_reason", ENUM),
        sa.Column("cancellation_fee_cents", sa.Integer, nullable=False),
        sa.Column("reminded_due_date", sa.Date),
        sa.Column("overdue_notified_due_date", sa.Date),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("next_due_date", sa.Date),
        sa.Column("has_refund_due", sa.Boolean, nullable=False),
        sa.Index("ix_bookings_status_next_due_date", "status", "next_due_date"),
    )


def create_payments_table() -> None:
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_booking_id_column(),
        sa.Column("method", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("failure_reason", ENUM),
        sa.Column("amount_cents", sa.Integer, nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.Column("paid_at", INSTANT),
        sa.Column("bank_transaction_id", sa.Text),
        sa.Column("payment_url", sa.Text),
        sa.Column("session_expires_at", INSTANT),
        sa.Column("is_session_open", sa.Boolean, nullable=False),
        sa.CheckConstraint("amount_cents > 0", name="amount_cents"),
        sa.Index(
            "uq_payments_pending_booking_id",
            "booking_id",
            unique=True,
            postgresql_where=sa.text("status = 'pending'"),
        ),
        sa.Index(
            "uq_payments_succeeded_bank_transaction_id",
            "bank_transaction_id",
            unique=True,
            postgresql_where=sa.text("status = 'succeeded'"),
        ),
        sa.Index(
            "ix_payments_open_session", "booking_id", postgresql_where=sa.text("is_session_open")
        ),
    )


def upgrade() -> None:
    create_bookings_table()
    create_payments_table()
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_booking_id_column(index=False),
        sa.Column("amount_cents", sa.Integer, nullable=False),
        sa.Column("transaction_id", sa.Text, nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.CheckConstraint("amount_cents > 0", name="amount_cents"),
        sa.UniqueConstraint("booking_id", "transaction_id"),
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_booking_id_column(),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("content_type", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("issued_at", INSTANT, nullable=False),
    )
    op.create_table(
        "booking_events",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        create_booking_id_column(),
        sa.Column("action", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("actor_role", ENUM, nullable=False),
        sa.Column("actor_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("details", sa.Text, nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("operation", sa.Text, primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("request_hash", sa.Text, nullable=False),
        sa.Column("resource_id", sa.Uuid, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("idempotency_records")
    op.drop_table("booking_events")
    op.drop_table("documents")
    op.drop_table("refunds")
    op.drop_table("payments")
    op.drop_table("bookings")
