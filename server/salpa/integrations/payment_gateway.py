"""The interface of a card provider with a hosted payment page."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol, Self
from uuid import UUID

from pydantic import model_validator

from salpa.core.language import Language
from salpa.core.schemas import Cents, Schema

CARD_CALLBACK_PATH = "/payments/card-callback"


class CardSessionRequest(Schema):
    session_id: UUID
    """The payment's id. The server chooses it, so a repeated request opens no second session."""
    amount_cents: Cents
    booking_code: str
    booking_total_cents: Cents
    description: str
    language: Language
    expires_at: datetime
    return_url: str


class CardSessionStatus(StrEnum):
    OPEN = auto()
    SUCCEEDED = auto()
    DECLINED = auto()
    CLOSED = auto()
    """Voided, expired or unknown to the provider. Nothing was captured."""


class CardSessionState(Schema):
    session_id: UUID
    status: CardSessionStatus
    captured_cents: Cents

    @model_validator(mode="after")
    def check_captured_amount(self) -> Self:
        if (self.captured_cents > 0) != (self.status is CardSessionStatus.SUCCEEDED):
            raise ValueError("capturedCents must be positive exactly when status is succeeded")
        return self


class GatewayUnavailableError(Exception):
    """The provider gave no valid response, so the outcome of the call is unknown."""


class InvalidCallbackError(Exception):
    """A callback has a wrong signature or a malformed body."""


class PaymentGateway(Protocol):
    """Hosted-page card payments. Each async method may raise GatewayUnavailableError."""

    async def create_session(self, request: CardSessionRequest) -> str:
        """Open the session, once per `request.session_id`, and return the URL of its page."""

    async def void_session(self, session_id: UUID) -> CardSessionState:
        """Close the session if it is open, and return its final state."""

    async def query_session(self, session_id: UUID) -> CardSessionState: ...

    def verify_callback(self, body: bytes, headers: Mapping[str, str]) -> CardSessionState:
        """Return the state that a callback reports, or raise InvalidCallbackError."""
