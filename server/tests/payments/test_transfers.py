import asyncio

import pytest

from tests.fixtures.catalogue import get_error_fields
from tests.fixtures.payments import assert_fields, get_body, get_error


async def list_transfers(staff_client, **filters):
    return get_body(await staff_client.get("/staff/transfers", params=filters))


async def test_staff_find_a_pending_transfer_by_its_typed_reference(create_booking, staff_client):
    await (await create_booking()).start_payment("transfer")
    payment = await (await create_booking()).start_payment("transfer")
    typed_reference = " ".join(payment["bankTransferInstructions"]["reference"].lower())

    page = await list_transfers(staff_client, status="pending", reference=typed_reference)

    assert page["totalCount"] == 1
    assert_fields(page["items"][0], id=payment["id"], amountCents=40_000)


async def test_confirmation_settles_the_pending_transfer(booking):
    payment = await booking.start_payment("transfer")
    reference = payment["bankTransferInstructions"]["reference"]

    transfer = get_body(await booking.confirm_transfer(reference=reference))

    assert_fields(transfer, id=payment["id"], status="succeeded")
    assert_fields(await booking.get_detail(), status="confirmed", paidCents=40_000)


async def test_unknown_reference_is_refused(booking):
    assert get_error(await booking.confirm_transfer(reference="RF00 È")) == (404, "not_found")


async def test_simultaneous_confirmations_of_one_transaction_count_once(booking):
    responses = await asyncio.gather(
        *(booking.confirm_transfer(40_000, typed_id) for typed_id in ("TRN1", "trn 1", "TRN1"))
    )

    assert len({get_body(response)["id"] for response in responses}) == 1
    assert_fields(await booking.get_detail(), paidCents=40_000)


async def test_transaction_cannot_be_confirmed_with_another_amount(booking):
    await booking.confirm_transfer(40_000, "TRN1")

    assert get_error(await booking.confirm_transfer(50_000, "TRN1")) == (409, "state_conflict")
    assert_fields(await booking.get_detail(), paidCents=40_000)


async def test_transaction_cannot_pay_two_bookings(create_booking):
    bookings = [await create_booking() for _ in range(2)]

    responses = await asyncio.gather(*(item.confirm_transfer(40_000, "TRN1") for item in bookings))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_shortfall_stays_due_by_the_same_deadline(booking):
    await booking.start_payment("transfer")
    deadline = (await booking.get_detail())["paymentDeadline"]

    await booking.confirm_transfer(39_750)

    assert_fields(
        await booking.get_detail(),
        status="pending_payment",
        nextDueCents=250,
        paymentDeadline=deadline,
        canCancel=False,
    )


async def test_shortfall_is_a_refund_due_after_expiry(booking, run_jobs_after):
    await booking.start_payment("transfer")
    await booking.confirm_transfer(39_750)

    await run_jobs_after(hours=49)

    assert_fields(await booking.get_detail(), status="cancelled", refundDueCents=39_750)


async def test_excess_over_the_deposit_reduces_the_balance(booking):
    await booking.confirm_transfer(50_000)

    assert_fields(await booking.get_detail(), nextDueCents=110_000, refundDueCents=0)


async def test_excess_over_the_total_is_a_refund_due(booking):
    await booking.confirm_transfer(160_500)

    assert_fields(await booking.get_detail(), status="paid", remainingCents=0, refundDueCents=500)


async def test_money_after_expiry_is_a_refund_due_for_both_sides(booking, run_jobs_after):
    await booking.start_payment("transfer")
    await run_jobs_after(hours=49)

    await booking.confirm_transfer()

    for detail in (await booking.get_detail(), await booking.get_staff_detail()):
        assert_fields(detail, status="cancelled", refundDueCents=40_000)


async def test_arriving_transfer_voids_an_open_card_session(booking):
    card_payment = await booking.start_payment("card")

    await booking.confirm_transfer()

    assert booking.get_card_state(card_payment).status == "closed"


async def test_reversal_restarts_the_payment_deadline(booking, run_jobs_after):
    transfer = get_body(await booking.confirm_transfer())
    await run_jobs_after(days=5)

    await booking.reverse_transfer(transfer)
    await run_jobs_after(hours=47)

    assert_fields(await booking.get_detail(), status="pending_payment", paidCents=0)


async def test_reversed_transaction_can_be_confirmed_again(booking):
    mistaken_transfer = get_body(await booking.confirm_transfer(400_000, "TRN1"))
    await booking.reverse_transfer(mistaken_transfer)

    await booking.confirm_transfer(40_000, "TRN1")
    repeated_reversal = await booking.reverse_transfer(mistaken_transfer)

    assert_fields(get_body(repeated_reversal), failureReason="reversed")
    assert_fields(await booking.get_detail(), status="confirmed", paidCents=40_000)


async def test_unconfirmed_transfer_cannot_be_reversed(booking):
    transfer = await booking.start_payment("transfer")

    assert get_error(await booking.reverse_transfer(transfer)) == (409, "state_conflict")


async def test_reversal_during_the_trip_does_not_expire_the_booking(booking, run_jobs_after):
    mistaken_transfer = get_body(await booking.confirm_transfer(161_000, "TRN1"))
    await run_jobs_after(days=92)
    await booking.reverse_transfer(mistaken_transfer)
    await run_jobs_after(minutes=5)

    await booking.confirm_transfer(160_000, "TRN1")

    assert_fields(await booking.get_detail(), status="paid")


@pytest.mark.parametrize("pasted_id", ["\ufeffTRN1", "TRN1\u200b", "\u202aTRN1\u202c"])
async def test_transaction_id_with_invisible_characters_counts_once(booking, pasted_id):
    await booking.confirm_transfer(40_000, "TRN1")

    await booking.confirm_transfer(40_000, pasted_id)

    assert_fields(await booking.get_detail(), paidCents=40_000)


async def test_transaction_id_without_a_visible_character_is_refused(booking):
    response = await booking.confirm_transfer(40_000, "\ufeff")

    assert get_error_fields(response) == ["bankTransactionId"]


@pytest.mark.parametrize("typed_amount", [400.00, "40.000"])
async def test_amount_with_a_decimal_or_thousands_separator_is_refused(booking, typed_amount):
    assert get_error_fields(await booking.confirm_transfer(typed_amount)) == ["amountCents"]
