"""Tables of the bookings domain."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, WriteOnlyMapped, mapped_column, relationship

from salpa.bookings.enums import (
    ActorRole,
    BookingAction,
    BookingStatus,
    CancellationReason,
    DocumentKind,
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
)
from salpa.bookings.schemas import BookedTraveller
from salpa.catalogue.enums import Board
from salpa.catalogue.models import Translations
from salpa.core.column_types import JsonList
from salpa.core.database import Base
from salpa.pricing.plans import PaymentPlan, ScheduleEntry
from salpa.pricing.price_lines import StoredPriceLine


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "status", "next_due_date"),
        # Covers the staff filters, so that they scan no table rows.
        Index(
            None,
            "created_at",
            "id",
            postgresql_include=["status", "next_due_date", "has_refund_due", "folded_names"],
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    departure_id: Mapped[int] = mapped_column(ForeignKey("departures.id"), index=True)
    departure_date: Mapped[date]
    return_date: Mapped[date]
    room_code: Mapped[str]
    room_name: Mapped[Translations]
    board: Mapped[Board]
    seat_count: Mapped[int]
    travellers: Mapped[list[BookedTraveller]] = mapped_column(JsonList(list[BookedTraveller]))
    contact_phone: Mapped[str | None]
    price_lines: Mapped[list[StoredPriceLine]] = mapped_column(JsonList(list[StoredPriceLine]))
    total_cents: Mapped[int]
    plan: Mapped[PaymentPlan]
    schedule: Mapped[list[ScheduleEntry]] = mapped_column(JsonList(list[ScheduleEntry]))
    terms_version: Mapped[int] = mapped_column(ForeignKey("terms.version"))
    created_at: Mapped[datetime]
    reserved_at: Mapped[datetime]
    """The instant from which deadlines count: the creation, unless staff restarted them."""
    payment_deadline: Mapped[datetime]
    """When the booking expires if its first scheduled amount is not covered."""
    cancelled_at: Mapped[datetime | None]
    cancellation_reason: Mapped[CancellationReason | None]
    cancellation_fee_cents: Mapped[int]
    reminded_due_date: Mapped[date | None]
    overdue_notified_due_date: Mapped[date | None]

    # Derived values, stored for the filters of jobs and staff. Only `record_change` writes them.
    status: Mapped[BookingStatus]
    next_due_date: Mapped[date | None]
    has_refund_due: Mapped[bool]
    folded_names: Mapped[str] = mapped_column(server_default="")

    payments: Mapped[list["Payment"]] = relationship(lazy="selectin", order_by="Payment.created_at")
    refunds: Mapped[list["Refund"]] = relationship(lazy="selectin", order_by="Refund.created_at")
    documents: Mapped[list["Document"]] = relationship(
        lazy="selectin", order_by="Document.issued_at", cascade="all, delete-orphan"
    )
    events: WriteOnlyMapped["BookingEvent"] = relationship()


class Payment(Base):
    """One attempt to pay. The id of a card payment is also its session id at the gateway."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount_cents"),
        Index(
            "uq_payments_pending_booking_id",
            "booking_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "uq_payments_succeeded_bank_transaction_id",
            "bank_transaction_id",
            unique=True,
            postgresql_where=text("status = 'succeeded'"),
        ),
        Index("ix_payments_open_session", "booking_id", postgresql_where=text("is_session_open")),
        Index(None, "method", "created_at", "id", postgresql_include=["status", "booking_id"]),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    failure_reason: Mapped[PaymentFailureReason | None]
    amount_cents: Mapped[int]
    """The amount requested, replaced by the amount received when the payment succeeds."""
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    bank_transaction_id: Mapped[str | None]
    payment_url: Mapped[str | None]
    session_expires_at: Mapped[datetime | None]
    is_session_open: Mapped[bool]
    """True until the gateway reports a final state, whatever `status` is: money may arrive."""


class Refund(Base):
    __tablename__ = "refunds"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount_cents"),
        UniqueConstraint("booking_id", "transaction_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    amount_cents: Mapped[int]
    transaction_id: Mapped[str]
    created_at: Mapped[datetime]


class Document(Base):
    __tablename__ = "documents"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    name: Mapped[str]
    kind: Mapped[DocumentKind]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    issued_at: Mapped[datetime]

    @property
    def url(self) -> str:
        return f"/documents/{self.id}"


class BookingEvent(Base):
    """One entry of a booking's history."""

    __tablename__ = "booking_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    action: Mapped[BookingAction]
    status: Mapped[BookingStatus]
    """The booking's status after the action."""
    actor_role: Mapped[ActorRole]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    details: Mapped[str]
    """Ids, amounts and reasons. It holds no personal data, so it outlives the account."""
    created_at: Mapped[datetime]


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    operation: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    resource_id: Mapped[UUID]
