import asyncio

from tests.fixtures.payments import assert_fields, get_error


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
