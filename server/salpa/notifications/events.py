"""Live events, published to every server process through PostgreSQL NOTIFY."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.core.schemas import Schema

NOTIFY_CHANNEL = "live_events"


class Event(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class ReadyEvent(Event):
    """Events are delivered from now on. Earlier ones may have been missed: refetch."""

    type: Literal["ready"] = "ready"


class BookingChangedEvent(Event):
    type: Literal["booking_changed"] = "booking_changed"
    booking_id: UUID


class SupportMessageEvent(Event):
    type: Literal["support_message"] = "support_message"


class FavouritesChangedEvent(Event):
    type: Literal["favourites_changed"] = "favourites_changed"


class HeartbeatEvent(Event):
    """Sent on an idle connection, so that a client can detect a dead one."""

    type: Literal["heartbeat"] = "heartbeat"


class SessionRevokedEvent(Event):
    """Internal: makes each WebSocket of the account check its session again."""

    type: Literal["session_revoked"] = "session_revoked"


ClientEvent = ReadyEvent | BookingChangedEvent | SupportMessageEvent | FavouritesChangedEvent
AccountEvent = Annotated[ClientEvent | SessionRevokedEvent, Field(discriminator="type")]


class LiveEvent(RootModel[ClientEvent | HeartbeatEvent]):
    """A message from the server on the WebSocket at /live."""


class Notification(Schema):
    user_id: UUID
    event: AccountEvent


async def publish_event(session: AsyncSession, user_id: UUID, event: AccountEvent) -> None:
    """Send `event` to the account's connected devices when `session` commits."""
    payload = Notification(user_id=user_id, event=event).model_dump_json()
    await session.execute(select(func.pg_notify(NOTIFY_CHANNEL, payload)))
