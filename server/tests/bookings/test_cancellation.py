import asyncio

import pytest

from tests.fixtures.catalogue import get_error_fields
from tests.fixtures.payments import assert_fields, get_body, get_error


async def test_traveller_cancels_an_unpaid_booking(booking):
    detail = get_body(await booking.cancel_as_traveller())

    assert_fields(detail, status="cancelled", cancellationReason="by_traveller", nextDueCents=0)


async def test_cancellation_voids_the_card_session(booking):
    payment = await booking.start_payment("card")

    await booking.cancel_as_traveller()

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


async def test_fee_cannot_be_added_to_a_cancellation_by_the_traveller(booking):
    await booking.cancel_as_traveller()

    assert get_error(await booking.cancel_as_staff(1_500)) == (409, "booking_cancelled")
