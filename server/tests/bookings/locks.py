"""Lets a test act at the moment when a request waits for a row lock in the test's database."""

import asyncio

from sqlalchemy import func, select, text

from tests.fixtures.waiting import WAIT_TIMEOUT_SECONDS

SELECT_BLOCKED_BACKEND = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event = 'transactionid'"
)


async def wait_for_blocked_backend(context):
    """Return the process id of the PostgreSQL backend that waits."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS), context.read_session_factory() as session:
        while True:
            if process_id := await session.scalar(SELECT_BLOCKED_BACKEND):
                return process_id


async def terminate_blocked_backend(context):
    process_id = await wait_for_blocked_backend(context)
    async with context.read_session_factory() as session:
        await session.execute(select(func.pg_terminate_backend(process_id)))
