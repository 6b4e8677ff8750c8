import asyncio

from tests.fixtures.catalogue import build_room
from tests.fixtures.payments import assert_fields, get_error


async def test_reinstatement_applies_a_late_payment(booking, run_jobs_after):
    await run_jobs_after(hours=1)
    await booking.confirm_transfer()

    await booking.reinstate_booking()

    assert_fields(await booking.get_detail(), status="confirmed", refundDueCents=0)


async def test_simultaneous_reinstatements_reserve_inventory_once(booking, get_sold_counts):
    await booking.cancel_as_traveller()

    await asyncio.gather(booking.reinstate_booking(), booking.reinstate_booking())

    assert await get_sold_counts() == {"seats": 2, "rooms": 1}


async def test_reinstatement_on_the_departure_date_is_refused(booking, run_jobs_after):
    await run_jobs_after(days=90)

    assert get_error(await booking.reinstate_booking()) == (409, "sales_closed")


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


async def test_reinstatement_restarts_a_deadline_that_has_not_passed(booking, run_jobs_after):
    await booking.cancel_as_traveller()
    await run_jobs_after(minutes=29)

    await booking.reinstate_booking()

    await run_jobs_after(hours=47)
    assert_fields(await booking.get_detail(), status="pending_payment")
