"""Tables of the support domain."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, column
from sqlalchemy.orm import Mapped, mapped_column

from salpa.core.database import Base


class SupportSender(StrEnum):
    USER = auto()
    STAFF = auto()


class SupportMessage(Base):
    """A message in the single thread between an account and staff."""

    __tablename__ = "support_messages"
    __table_args__ = (
        Index("ix_support_messages_open", "user_id", postgresql_where=column("is_open")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    """Chosen by the sender, and so unique only within a thread."""
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    sender: Mapped[SupportSender]
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
    text: Mapped[str]
    sent_at: Mapped[datetime]
    is_open: Mapped[bool]
    """A traveller's message that staff have neither answered nor closed."""
    is_unread: Mapped[bool]
    """A reply that the traveller has not seen."""
