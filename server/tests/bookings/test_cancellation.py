import asyncio

import pytest

from tests.fixtures.catalogue import build_room, get_error_fields
from tests.fixtures.payments import assert_fields, get_body, get_error


async def test_traveller_cancels_an_unpaid_booking_and_its_card_session(booking):
    payment = await booking.start_payment("card")

    detail = get_body(await booking.cancel_as_traveller())

    assert_fields(detail, status="cancelled", cancellationReason="by_traveller", nextDueCents=0)
    assert booking.get_card_state(payment).status == "closed"


async def test_simultaneous_cancellations_release_inventory_once(create_booking, get_sold_counts):
    await create_booking()
    booking = await create_booking()

    responses = await asyncio.gather(
        booking.cancel_as_traveller(), booking.cancel_as_traveller(), booking.cancel_as_staff()
    )

    assert all(response.is_success for response in responses)
    assert await get_sold_counts() == {"seats": 2, "rooms": 1}


async def test_traveller_cannot_cancel_after_a_payment_whose_callback_was_lost(booking):
    booking.finish_card_session(await booking.start_payment("card"))

    assert get_error(await booking.cancel_as_traveller()) == (409, "cancellation_requires_support")


@pytest.mark.parametrize(
    ("fee_cents", "expected"),
    [
        (15_000, {"refundDueCents": 25_000, "remainingCents": 0}),
        (50_000, {"refundDueCents": 0, "remainingCents": 10_000}),
    ],
)
async def test_cancellation_fee_replaces_the_amount_owed(booking, fee_cents, expected):
    await booking.confirm_transfer(40_000)

    await booking.cancel_as_staff(fee_cents)

    assert_fields(await booking.get_detail(), cancellationFeeCents=fee_cents, **expected)


async def test_staff_correct_a_fee_by_cancelling_again(booking):
    await booking.confirm_transfer(40_000)
    await booking.cancel_as_staff(15_000)

    assert_fields(get_body(await booking.cancel_as_staff(1_500)), refundDueCents=38_500)


async def test_fee_above_the_total_is_refused(booking):
    assert get_error_fields(await booking.cancel_as_staff(160_001)) == ["feeCents"]


async def test_simultaneous_repeats_of_a_refund_count_once(booking):
    await booking.confirm_transfer(40_000)
    await booking.cancel_as_staff()

    responses = await asyncio.gather(*(booking.record_refund(10_000, "R1") for _ in range(3)))

    assert all(response.is_success for response in responses)
    assert_fields(await booking.get_detail(), refundedCents=10_000, refundDueCents=30_000)


async def test_refund_id_with_another_amount_is_refused(booking):
    await booking.confirm_transfer(160_500)
    await booking.record_refund(100, "R1")

    assert get_error(await booking.record_refund(200, "R1")) == (409, "state_conflict")


async def test_refund_above_the_refund_due_is_refused(booking):
    await booking.confirm_transfer(160_500)

    assert get_error(await booking.record_refund(501)) == (409, "invalid_payment_amount")


async def test_reinstatement_applies_late_money_and_reserves_once(
    booking, run_jobs_after, get_sold_counts
):
    await run_jobs_after(hours=1)
    await booking.confirm_transfer()

    await asyncio.gather(booking.reinstate_booking(), booking.reinstate_booking())

    assert_fields(await booking.get_detail(), status="confirmed", refundDueCents=0)
    assert await get_sold_counts() == {"seats": 2, "rooms": 1}


async def test_refunded_money_is_due_again_after_reinstatement(booking, run_jobs_after):
    await booking.confirm_transfer(40_000)
    await booking.cancel_as_staff()
    await booking.record_refund(40_000)
    await run_jobs_after(days=5)

    await booking.reinstate_booking()
    await run_jobs_after(hours=47)

    assert_fields(await booking.get_detail(), status="pending_payment", remainingCents=160_000)


async def test_reinstatement_without_a_room_changes_nothing(booking, catalogue, get_sold_counts):
    await booking.cancel_as_traveller()
    await catalogue.add_departure(rooms=[build_room(allotment=0)])

    assert get_error(await booking.reinstate_booking()) == (409, "hotel_sold_out")
    assert_fields(await booking.get_detail(), status="cancelled")
    assert await get_sold_counts() == {"seats": 0, "rooms": 0}


async def test_reinstatement_just_before_the_old_deadline_leaves_time_to_pay(
    booking, run_jobs_after
):
    await booking.cancel_as_traveller()
    await run_jobs_after(minutes=29)

    await booking.reinstate_booking()

    await run_jobs_after(hours=47)
    assert_fields(await booking.get_detail(), status="pending_payment")
