"""The WebSocket that sends an account its live events."""

import asyncio
from contextlib import suppress
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from salpa.accounts.sessions import decode_session_id, load_session_user
from salpa.context import Context, ServerContext
from salpa.core.error_handlers import convert_exception
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.schemas import Schema
from salpa.core.tasks import run_in_background
from salpa.notifications.event_hub import EventHub
from salpa.notifications.events import HeartbeatEvent, LiveEvent, SessionRevokedEvent

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A JavaScript client cannot observe the protocol's own ping frames.
HEARTBEAT_INTERVAL_SECONDS = 20
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter(tags=["live"])


class LiveCredentials(Schema):
    token: str


async def forward_events(websocket: WebSocket, context: ServerContext, session_id: UUID) -> None:
    event_hub: EventHub = websocket.app.state.event_hub
    user = await load_session_user(context, session_id)
    with event_hub.subscribe_user(user.id) as queue:
        while True:
            try:
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    event = await queue.get()
            except TimeoutError:
                await websocket.send_text(HeartbeatEvent().model_dump_json())
                continue
            # Raises once the session is revoked or expired.
            await load_session_user(context, session_id)
            if not isinstance(event, SessionRevokedEvent):
                await websocket.send_text(event.model_dump_json(by_alias=True))


async def serve_session(websocket: WebSocket, context: ServerContext, token: str) -> None:
    try:
        await forward_events(websocket, context, decode_session_id(context, token))
    except WebSocketDisconnect:
        return
    except Exception as exception:
        error_code = convert_exception(exception).code
        is_unauthorized = error_code is ErrorCode.UNAUTHORIZED
        close_code = UNAUTHORIZED_CLOSE_CODE if is_unauthorized else status.WS_1011_INTERNAL_ERROR
        # A client that signs out closes its side at the same moment.
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code, error_code)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            return
        credentials = LiveCredentials.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION, 'Send {"token": "..."} first')
        return
    async with run_in_background(serve_session(websocket, context, credentials.token)):
        await wait_for_disconnect(websocket)


@router.get("/live", responses={HTTPStatus.SWITCHING_PROTOCOLS.value: {"description": "WebSocket"}})
async def open_live_connection() -> LiveEvent:
    """A WebSocket; the response schema is that of its messages. A plain GET is refused.

    Send `{"token": "<session token>"}` as the first message. Close code 4401 means that the
    session is not valid; reconnect after any other.
    """
    raise ApiError(ErrorCode.METHOD_NOT_ALLOWED, "/live requires a WebSocket upgrade")
