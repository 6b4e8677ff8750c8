"""The PaymentGateway adapter for the HMAC-signed protocol of docs/card-protocol.md."""

import asyncio
import hmac
from collections.abc import Mapping
from typing import Literal, TypeVar
from uuid import UUID

import httpx
from pydantic import HttpUrl, ValidationError

from salpa.core.schemas import Schema
from salpa.integrations.payment_gateway import (
    CARD_CALLBACK_PATH,
    CardSessionRequest,
    CardSessionState,
    GatewayUnavailableError,
    InvalidCallbackError,
)

SIGNATURE_HEADER = "x-signature"
# A request makes at most two calls, which together stay within the app's 15-second timeout.
TIMEOUT_SECONDS = 6

Operation = Literal["create", "void", "query", "callback"]
MessageT = TypeVar("MessageT", bound=Schema)


class SessionCreation(CardSessionRequest):
    callback_url: str


class SessionPage(Schema):
    payment_url: HttpUrl


class SessionReference(Schema):
    session_id: UUID


def compute_signature(secret: str, operation: Operation, body: bytes) -> str:
    """Sign `operation` with `body`, so that a message is valid for one operation only."""
    return hmac.new(secret.encode(), f"{operation}.".encode() + body, "sha256").hexdigest()


def has_valid_signature(
    secret: str, operation: Operation, body: bytes, headers: Mapping[str, str]
) -> bool:
    expected_signature = compute_signature(secret, operation, body)
    signature = headers.get(SIGNATURE_HEADER, "")
    return hmac.compare_digest(signature.encode(), expected_signature.encode())


def sign_message(
    secret: str, operation: Operation, message: Schema
) -> tuple[bytes, dict[str, str]]:
    """Return the body and the headers of the HTTP request that carries `message`."""
    body = message.model_dump_json(by_alias=True).encode()
    signature = compute_signature(secret, operation, body)
    return body, {"content-type": "application/json", SIGNATURE_HEADER: signature}


class HostedPageGateway:
    def __init__(
        self,
        gateway_url: str,
        secret: str,
        public_url: str,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._secret = secret
        self._callback_url = public_url.rstrip("/") + CARD_CALLBACK_PATH
        # No idle connections: a worker runs each job in a new event loop, which cannot reuse them.
        self._client = httpx.AsyncClient(
            base_url=gateway_url,
            timeout=None,
            limits=httpx.Limits(max_keepalive_connections=0),
            transport=transport,
        )

    async def create_session(self, request: CardSessionRequest) -> str:
        creation = SessionCreation(**dict(request), callback_url=self._callback_url)
        page = await self._send_message("create", creation, SessionPage)
        return str(page.payment_url)

    async def void_session(self, session_id: UUID) -> CardSessionState:
        reference = SessionReference(session_id=session_id)
        return await self._send_message("void", reference, CardSessionState)

    async def query_session(self, session_id: UUID) -> CardSessionState:
        reference = SessionReference(session_id=session_id)
        return await self._send_message("query", reference, CardSessionState)

    def verify_callback(self, body: bytes, headers: Mapping[str, str]) -> CardSessionState:
        if not has_valid_signature(self._secret, "callback", body, headers):
            raise InvalidCallbackError(f"Header {SIGNATURE_HEADER} does not match the body")
        try:
            return CardSessionState.model_validate_json(body)
        except ValidationError as error:
            raise InvalidCallbackError("The body is not a valid session state") from error

    async def _send_message(
        self, operation: Operation, message: Schema, response_class: type[MessageT]
    ) -> MessageT:
        body, headers = sign_message(self._secret, operation, message)
        try:
            # The timeout of httpx applies to each read, not to the whole call.
            async with asyncio.timeout(TIMEOUT_SECONDS):
                response = await self._client.post(operation, content=body, headers=headers)
            return response_class.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            raise GatewayUnavailableError(f"Operation {operation} failed: {error!r}") from error
