import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from stdnum import iso11649

from salpa.integrations.payment_gateway import GatewayUnavailableError
from tests.fixtures.catalogue import get_error_fields
from tests.fixtures.payments import assert_fields, get_body, get_error


async def test_both_methods_are_offered_with_a_gateway(client):
    assert get_body(await client.get("/payment-methods")) == {"items": ["card", "transfer"]}


@pytest.mark.parametrize("payment_gateway", [None])
async def test_only_transfer_is_offered_without_a_gateway(client):
    assert get_body(await client.get("/payment-methods")) == {"items": ["transfer"]}


@pytest.mark.parametrize("payment_gateway", [None])
async def test_card_payment_is_refused_without_a_gateway(booking):
    assert get_error(await booking.post_payment("card")) == (409, "card_unavailable")


async def test_transfer_has_complete_instructions(booking, settings):
    instructions = (await booking.start_payment("transfer"))["bankTransferInstructions"]

    assert iso11649.is_valid(instructions["reference"])
    assert instructions["deadline"].startswith("2027-03-03T09:0")
    assert_fields(
        instructions,
        accountHolder=settings.bank_account_holder,
        iban=settings.bank_iban,
        amountCents=40_000,
        requiresInstantTransfer=False,
    )


async def test_other_amounts_than_the_next_or_the_remainder_are_refused(booking):
    responses = [await booking.post_payment("card", cents) for cents in (0, 39_999, 160_001)]

    assert set(map(get_error, responses)) == {(409, "invalid_payment_amount")}


async def test_paid_booking_takes_no_further_payment(booking):
    await booking.pay_by_card(160_000)

    assert get_error(await booking.post_payment("card")) == (409, "booking_already_paid")


async def test_three_instalments_pay_the_booking(create_booking):
    booking = await create_booking(plan="instalments")
    progress = []

    for amount_cents in (53_334, 53_333, 53_333):
        await booking.pay_by_card(amount_cents)
        detail = await booking.get_detail()
        progress.append((detail["status"], detail["nextDueCents"], detail["dueDate"]))

    assert progress == [
        ("confirmed", 53_333, "2027-03-31"),
        ("confirmed", 53_333, "2027-04-30"),
        ("paid", 0, None),
    ]


async def test_simultaneous_requests_from_two_phones_share_one_payment(booking, card_provider):
    payments = await asyncio.gather(
        *(booking.start_payment("card", key=key) for key in ("a", "a", "b", "b"))
    )

    assert payments == [payments[0]] * 4
    assert len(card_provider.sessions) == 1


async def test_double_tap_on_transfer_sends_one_email(booking, list_email_headings):
    await asyncio.gather(*(booking.start_payment("transfer", key="a") for _ in range(2)))

    assert await list_email_headings() == ["Istruzioni per il bonifico"]


async def test_repeated_key_does_not_start_an_equal_next_instalment(create_booking):
    booking = await create_booking(plan="instalments")
    await booking.pay_by_card(53_334)
    payment = await booking.pay_by_card(53_333, key="second")

    repeat = await booking.start_payment("card", 53_333, key="second")

    assert_fields(repeat, id=payment["id"], status="succeeded", paymentUrl=None)


async def test_key_cannot_pay_two_bookings(create_booking):
    bookings = [await create_booking() for _ in range(2)]

    responses = await asyncio.gather(*(item.post_payment("card", key="a") for item in bookings))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "idempotency_conflict")]


@pytest.mark.parametrize(("method", "amount_cents"), [("transfer", 40_000), ("card", 160_000)])
async def test_another_method_or_amount_voids_the_card_session(booking, method, amount_cents):
    replaced = await booking.start_payment("card")

    await booking.start_payment(method, amount_cents)

    payments = (await booking.get_detail())["payments"]
    assert [payment["status"] for payment in payments] == ["failed", "pending"]
    assert booking.get_card_state(replaced).status == "closed"


@pytest.mark.parametrize("minute_count", [0, 31])
async def test_replacing_a_session_that_was_paid_starts_no_payment(
    create_booking, clock, minute_count
):
    booking = await create_booking(plan="instalments")
    await booking.pay_by_card(53_334)
    booking.finish_card_session(await booking.start_payment("card", 53_333))
    clock.advance_time(timedelta(minutes=minute_count))

    response = await booking.post_payment("transfer", 53_333)

    assert get_error(response) == (409, "invalid_payment_amount")
    assert_fields(await booking.get_detail(), paidCents=106_667, pendingPayment=None)


async def test_retry_after_a_gateway_outage_opens_the_same_payment(booking, card_provider):
    card_provider.is_available = False
    refusal = await booking.post_payment("card", key="a")
    card_provider.is_available = True

    payment = await booking.start_payment("card", key="a")

    assert get_error(refusal) == (503, "gateway_unavailable")
    assert payment["paymentUrl"]
    assert len((await booking.get_detail())["payments"]) == 1


async def test_session_replaced_during_an_outage_is_voided_by_the_job(
    booking, card_provider, run_jobs_after
):
    replaced = await booking.start_payment("card")
    card_provider.is_available = False
    await booking.start_payment("transfer")
    card_provider.is_available = True

    await run_jobs_after(minutes=1)

    assert booking.get_card_state(replaced).status == "closed"


async def test_no_second_page_opens_until_the_first_is_voided(
    booking, payment_gateway, card_provider
):
    await booking.start_payment("card")
    payment_gateway.void_session = AsyncMock(side_effect=GatewayUnavailableError)

    response = await booking.post_payment("card", 160_000)

    assert get_error(response) == (503, "gateway_unavailable")
    assert len(card_provider.sessions) == 1


async def test_return_url_outside_the_allowlist_is_refused(booking):
    response = await booking.post_payment("card", returnUrl="other-app://return")

    assert get_error_fields(response) == ["returnUrl"]
