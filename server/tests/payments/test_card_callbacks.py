import asyncio
from uuid import uuid4

import pytest

from dev.card_provider.provider import CARD_PROVIDER_SECRET
from salpa.integrations.hosted_page_gateway import sign_message
from salpa.integrations.payment_gateway import (
    CARD_CALLBACK_PATH,
    CardSessionState,
    CardSessionStatus,
)
from tests.fixtures.payments import assert_fields, get_body, get_error


def build_state(payment, status, captured_cents=0):
    return CardSessionState(session_id=payment["id"], status=status, captured_cents=captured_cents)


async def post_callback(client, state, secret=CARD_PROVIDER_SECRET, operation="callback"):
    body, headers = sign_message(secret, operation, state)
    return await client.post(CARD_CALLBACK_PATH, content=body, headers=headers)


async def test_paid_deposit_confirms_the_booking(booking):
    await booking.pay_by_card()

    detail = await booking.get_detail()
    assert_fields(
        detail,
        status="confirmed",
        paidCents=40_000,
        remainingCents=120_000,
        nextDueCents=120_000,
        dueDate="2027-04-30",
        paymentDeadline=None,
        pendingPayment=None,
    )
    assert_fields(detail["schedule"][0], kind="deposit", state="paid", paymentMethod="card")


async def test_declined_first_payment_cancels_the_booking(booking, get_sold_counts):
    await booking.pay_by_card(status=CardSessionStatus.DECLINED)

    detail = await booking.get_detail()
    assert_fields(detail, status="cancelled", cancellationReason="card_declined", remainingCents=0)
    assert await get_sold_counts() == {"seats": 0, "rooms": 0}


async def test_declined_later_payment_cancels_nothing(booking):
    await booking.pay_by_card()

    await booking.pay_by_card(120_000, CardSessionStatus.DECLINED)

    detail = await booking.get_detail()
    assert_fields(detail, status="confirmed", remainingCents=120_000)
    assert_fields(detail["payments"][-1], status="failed", failureReason="declined")


async def test_repeated_callbacks_racing_status_queries_count_once(
    booking, client, list_email_headings
):
    state = booking.finish_card_session(await booking.start_payment("card"))

    responses = await asyncio.gather(
        *(post_callback(client, state) for _ in range(4)),
        *(booking.refresh_payments() for _ in range(4)),
    )

    assert all(response.is_success for response in responses)
    assert_fields(await booking.get_detail(), paidCents=40_000)
    assert await list_email_headings() == ["Prenotazione confermata"]


async def test_failure_callback_after_success_is_ignored(booking, card_provider):
    payment = await booking.pay_by_card()

    await card_provider.send_callback(build_state(payment, "declined"))

    assert_fields(await booking.get_detail(), status="confirmed", paidCents=40_000)


async def test_failure_of_a_replaced_card_attempt_keeps_the_booking(booking, card_provider):
    card_payment = await booking.start_payment("card")
    transfer = await booking.start_payment("transfer")

    await card_provider.send_callback(build_state(card_payment, "declined"))

    assert_fields(await booking.get_detail(), status="pending_payment", pendingPayment=transfer)


@pytest.mark.parametrize("signing", [{"secret": "another-secret"}, {"operation": "query"}])
async def test_callback_with_a_wrong_signature_changes_nothing(booking, client, signing):
    payment = await booking.start_payment("card")

    response = await post_callback(client, build_state(payment, "succeeded", 40_000), **signing)

    assert get_error(response) == (401, "invalid_signature")
    assert_fields(await booking.get_detail(), paidCents=0, pendingPayment=payment)


async def test_callback_for_an_unknown_session_is_refused(client):
    response = await post_callback(client, build_state({"id": uuid4()}, "declined"))

    assert get_error(response) == (404, "not_found")


async def test_callback_cannot_settle_a_transfer(booking, client):
    transfer = await booking.start_payment("transfer")

    response = await post_callback(client, build_state(transfer, "succeeded", 40_000))

    assert get_error(response) == (404, "not_found")


async def test_captured_amount_is_recorded_when_it_differs(booking, card_provider):
    payment = await booking.start_payment("card")

    await card_provider.send_callback(build_state(payment, "succeeded", 39_000))

    detail = await booking.get_detail()
    assert_fields(detail, status="pending_payment", paidCents=39_000, nextDueCents=1_000)


async def test_capture_after_cancellation_is_a_refund_due(booking, card_provider):
    payment = await booking.start_payment("card")
    await booking.cancel_as_traveller()

    await card_provider.send_callback(build_state(payment, "succeeded", 40_000))

    assert_fields(await booking.get_detail(), status="cancelled", refundDueCents=40_000)


async def test_refresh_settles_a_payment_whose_callback_was_lost(booking):
    booking.finish_card_session(await booking.start_payment("card"))

    assert_fields(get_body(await booking.refresh_payments()), status="confirmed")


async def test_refresh_leaves_an_unfinished_payment_pending(booking):
    payment = await booking.start_payment("card")

    assert_fields(get_body(await booking.refresh_payments()), pendingPayment=payment)
