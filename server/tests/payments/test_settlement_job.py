"""`settle_payments` while the gateway does not answer."""

import asyncio
from datetime import timedelta

import pytest

from salpa.core.tasks import run_in_background
from salpa.payments import jobs
from tests.fixtures.payments import assert_fields
from tests.fixtures.waiting import wait_until


@pytest.fixture
async def blocked_session_ids(create_booking, payment_gateway):
    """Open two card sessions whose `void` call never returns, and collect the ids called."""
    for _ in range(2):
        await (await create_booking()).start_payment("card")
    session_ids = []

    async def block_forever(session_id):
        session_ids.append(session_id)
        await asyncio.Event().wait()

    payment_gateway.void_session = block_forever
    return session_ids


async def test_gateway_calls_run_concurrently(blocked_session_ids, context, clock):
    clock.advance_time(timedelta(minutes=31))

    async with run_in_background(jobs.settle_payments(context)):
        await wait_until(lambda: len(blocked_session_ids) > 1)

    assert len(set(blocked_session_ids)) == 2


async def test_booking_without_a_card_session_expires_before_any_gateway_call(
    blocked_session_ids, booking, context, clock, monkeypatch
):
    monkeypatch.setattr(jobs, "MAX_CONCURRENT_BOOKING_COUNT", 1)
    clock.advance_time(timedelta(minutes=31))

    async with run_in_background(jobs.settle_payments(context)):
        await wait_until(lambda: blocked_session_ids)

    assert_fields(await booking.get_detail(), cancellationReason="expired")
