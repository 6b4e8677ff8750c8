import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from salpa.bookings.actors import SYSTEM_ACTOR
from salpa.bookings.payment_records import settle_transfer
from salpa.bookings.transactions import lock_booking
from salpa.payments.jobs import settle_payments
from tests.fixtures.application import TODAY
from tests.fixtures.locks import wait_for_blocked_backend
from tests.fixtures.payments import assert_fields, get_error


@pytest.fixture
def assert_expiry_within(booking, run_jobs_after):
    async def assert_expiry_in_last_minute(minutes):
        await run_jobs_after(minutes=minutes - 1)
        assert_fields(await booking.get_detail(), status="pending_payment")
        await run_jobs_after(minutes=1)
        assert_fields(await booking.get_detail(), cancellationReason="expired", pendingPayment=None)

    return assert_expiry_in_last_minute


async def test_booking_without_a_payment_expires_after_30_minutes(assert_expiry_within):
    await assert_expiry_within(minutes=30)


async def test_card_retries_do_not_extend_the_deadline(booking, clock, assert_expiry_within):
    await booking.start_payment("card")
    clock.advance_time(timedelta(minutes=20))
    await booking.start_payment("card", 160_000)

    await assert_expiry_within(minutes=10)


async def test_transfer_has_48_hours_from_creation(booking, clock, assert_expiry_within):
    await booking.start_payment("transfer")
    clock.advance_time(timedelta(hours=40))
    await booking.start_payment("transfer", 160_000)

    await assert_expiry_within(minutes=8 * 60)


async def test_gateway_outage_at_the_start_gives_48_hours(
    booking, card_provider, assert_expiry_within
):
    card_provider.is_available = False
    await booking.post_payment("card")

    await assert_expiry_within(minutes=48 * 60)


async def test_gateway_outage_at_the_deadline_gives_48_hours(
    booking, card_provider, assert_expiry_within
):
    await booking.start_payment("card")
    card_provider.is_available = False

    await assert_expiry_within(minutes=48 * 60)


@pytest.mark.parametrize(
    ("day_count", "expected_deadline", "expects_instant_transfer"),
    [(1, "2027-03-01T22:59:59Z", True), (3, "2027-03-03T09", True), (4, "2027-03-03T09", False)],
)
async def test_transfer_near_the_departure(
    catalogue, create_booking, day_count, expected_deadline, expects_instant_transfer
):
    departure_id = await catalogue.add_departure(date=TODAY + timedelta(days=day_count))
    booking = await create_booking(departure_id=departure_id, plan="full")

    instructions = (await booking.start_payment("transfer", 160_000))["bankTransferInstructions"]

    assert instructions["deadline"].startswith(expected_deadline)
    assert instructions["requiresInstantTransfer"] is expects_instant_transfer


async def test_payment_after_the_deadline_is_refused_before_the_job_runs(booking, clock):
    clock.advance_time(timedelta(minutes=31))

    assert get_error(await booking.post_payment("transfer")) == (409, "booking_cancelled")


async def test_expired_card_page_is_replaced_before_the_job_runs(booking, clock):
    await booking.pay_by_card()
    await booking.start_payment("card", 120_000)
    clock.advance_time(timedelta(minutes=31))

    payment = await booking.start_payment("card", 120_000)

    assert booking.get_card_state(payment).status == "open"


@pytest.mark.parametrize("minutes", [1, 31])
async def test_job_settles_a_payment_whose_callback_was_lost(booking, run_jobs_after, minutes):
    booking.finish_card_session(await booking.start_payment("card"))

    await run_jobs_after(minutes=minutes)

    assert_fields(await booking.get_detail(), status="confirmed", paidCents=40_000)


async def test_expiry_that_waits_for_a_payment_keeps_the_booking(booking, context, clock):
    clock.advance_time(timedelta(minutes=31))

    async with lock_booking(context, UUID(booking.id), SYSTEM_ACTOR) as transaction:
        expiry = asyncio.create_task(settle_payments(context))
        await wait_for_blocked_backend(context)
        await settle_transfer(transaction, 40_000, "TRN-1")
    await expiry

    assert_fields(await booking.get_detail(), status="confirmed")


async def test_simultaneous_expiry_jobs_release_inventory_once(
    create_booking, context, clock, get_sold_counts
):
    await create_booking()
    await (await create_booking()).pay_by_card()
    clock.advance_time(timedelta(minutes=31))

    await asyncio.gather(*(settle_payments(context) for _ in range(3)))

    assert await get_sold_counts() == {"seats": 2, "rooms": 1}


async def test_expiry_of_a_later_card_payment_keeps_the_booking(booking, run_jobs_after):
    await booking.pay_by_card()
    await booking.start_payment("card", 120_000)

    await run_jobs_after(minutes=31)

    assert_fields(await booking.get_detail(), status="confirmed", pendingPayment=None)


async def test_card_payment_without_a_session_expires(booking, card_provider, run_jobs_after):
    await booking.confirm_transfer()
    card_provider.is_available = False
    await booking.post_payment("card", 120_000)

    await run_jobs_after(minutes=31)

    assert_fields(await booking.get_detail(), status="confirmed", pendingPayment=None)
