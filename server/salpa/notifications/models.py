"""Tables of the notifications domain."""

from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from salpa.core.database import Base


class OutboxEmail(Base):
    """An email that the mail server has not accepted yet. Delivery deletes the row."""

    __tablename__ = "outbox_emails"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    html: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime | None]
    """None before the first attempt."""
