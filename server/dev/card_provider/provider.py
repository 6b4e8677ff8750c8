"""The sessions of a stand-in card provider, held in memory."""

from dataclasses import dataclass
from uuid import UUID

import httpx

from salpa.core.clock import Clock
from salpa.integrations.hosted_page_gateway import SessionCreation, sign_message
from salpa.integrations.payment_gateway import CardSessionState, CardSessionStatus

CARD_PROVIDER_SECRET = "salpa-development-card-secret-91d4e07b"


@dataclass
class CardSession:
    creation: SessionCreation
    status: CardSessionStatus = CardSessionStatus.OPEN
    captured_cents: int = 0


class CardProvider:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.sessions: dict[UUID, CardSession] = {}
        self.is_available = True
        self.callback_transport: httpx.AsyncBaseTransport | None = None
        """Carries callbacks to the API. With None, they are lost."""

    def create_session(self, creation: SessionCreation) -> None:
        self.sessions.setdefault(creation.session_id, CardSession(creation))

    def get_state(self, session_id: UUID) -> CardSessionState:
        session = self.sessions.get(session_id)
        if session is None or self._is_expired(session):
            return CardSessionState(
                session_id=session_id, status=CardSessionStatus.CLOSED, captured_cents=0
            )
        return CardSessionState(
            session_id=session_id, status=session.status, captured_cents=session.captured_cents
        )

    def finish_session(self, session_id: UUID, status: CardSessionStatus) -> None:
        """Give an open session its final `status`. Any other session keeps its own."""
        if self.get_state(session_id).status is not CardSessionStatus.OPEN:
            return
        session = self.sessions[session_id]
        session.status = status
        if status is CardSessionStatus.SUCCEEDED:
            session.captured_cents = session.creation.amount_cents

    async def send_callback(self, state: CardSessionState) -> None:
        if self.callback_transport is None:
            return
        callback_url = self.sessions[state.session_id].creation.callback_url
        body, headers = sign_message(CARD_PROVIDER_SECRET, "callback", state)
        async with httpx.AsyncClient(transport=self.callback_transport) as client:
            await client.post(callback_url, content=body, headers=headers)

    def _is_expired(self, session: CardSession) -> bool:
        is_open = session.status is CardSessionStatus.OPEN
        return is_open and session.creation.expires_at <= self._clock.get_now()
