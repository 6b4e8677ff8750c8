"""Tables of the accounts domain."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from salpa.core.database import Base
from salpa.core.language import Language


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    """Lower case. None once the account is deleted: the row stays for its payment records."""
    name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.IT)
    is_staff: Mapped[bool] = mapped_column(default=False)
    saved_travellers: Mapped[list[JsonValue]] = mapped_column(
        JSONB, default=list, deferred=True, deferred_raiseload=True
    )
    created_at: Mapped[datetime]


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class SignInRequest(Base):
    """One emailed code. The rows of the last hour are also the rate limiter's state."""

    __tablename__ = "sign_in_requests"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    client_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    remaining_attempt_count: Mapped[int]
    created_at: Mapped[datetime]
