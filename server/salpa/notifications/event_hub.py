"""Distributes PostgreSQL notifications to the subscribers of one server process."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from itertools import chain
from uuid import UUID

import asyncpg

from salpa.core.database import CONNECT_TIMEOUT_SECONDS
from salpa.notifications.events import NOTIFY_CHANNEL, AccountEvent, Notification, ReadyEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 30

EventQueue = asyncio.Queue[AccountEvent]


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_user_id: dict[UUID, set[EventQueue]] = {}
        self._is_listening = False

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[EventQueue]:
        """Yield a queue of the account's events, with a ReadyEvent each time listening starts."""
        queue = EventQueue()
        if self._is_listening:
            queue.put_nowait(ReadyEvent())
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as exception:
                logger.warning("Event listener disconnected: %r", exception)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self._database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _connection: disconnected.set())
        try:
            await connection.add_listener(NOTIFY_CHANNEL, self._dispatch_notification)
            self._is_listening = True
            for queue in chain.from_iterable(self._queues_by_user_id.values()):
                queue.put_nowait(ReadyEvent())
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(disconnected.wait(), PING_INTERVAL_SECONDS)
                # Raises on a closed connection, and times out on a half-open one.
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            self._is_listening = False
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        notification = Notification.model_validate_json(payload)
        for queue in self._queues_by_user_id.get(notification.user_id, ()):
            queue.put_nowait(notification.event)
