"""Ties a background task's lifetime to a block."""

import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager


@asynccontextmanager
async def run_in_background(coroutine: Coroutine[object, object, None]) -> AsyncIterator[None]:
    """Run `coroutine` during the block, and cancel it on exit."""
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(coroutine)
        yield
        task.cancel()
