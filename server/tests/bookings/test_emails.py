from datetime import timedelta
from string import Formatter

import pytest

from salpa.bookings.emails import english, italian
from salpa.core.language import Language
from tests.fixtures.catalogue import build_departure_input, build_text
from tests.fixtures.payments import get_body


def get_placeholders(texts):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in texts.items()
    }


def assert_text_contains(email, *expected_substrings):
    for substring in expected_substrings:
        assert substring in email.text.replace("\u00a0", " ")


def test_both_languages_have_the_same_texts_and_placeholders():
    assert get_placeholders(italian.TEXTS) == get_placeholders(english.TEXTS)


async def test_each_step_sends_one_email_in_the_language_of_the_account(
    create_booking, create_user_client, list_email_headings
):
    booking = await create_booking(await create_user_client(language=Language.EN))

    await booking.start_payment("transfer")
    await booking.confirm_transfer()
    await booking.reverse_transfer(get_body(await booking.confirm_transfer(120_000)))
    await booking.upload_document()
    await booking.cancel_as_staff()
    await booking.confirm_transfer(1_000)
    await booking.record_refund(41_000)
    await booking.reinstate_booking()

    assert await list_email_headings() == [
        "Bank transfer instructions",
        "Booking confirmed",
        "Payment received",
        "Payment correction",
        "You have a new document",
        "Booking cancelled",
        "Payment received after cancellation",
        "Refund sent",
        "Booking reinstated",
    ]


async def test_confirmation_lists_the_price_lines(create_booking, deliver_emails):
    booking = await create_booking(extraIds=["insurance"], board="AI")

    await booking.pay_by_card(45_500)

    [email] = await deliver_emails()
    assert_text_contains(
        email,
        "Quota adulto: 1.600,00 € (2 × 800,00 €)",
        "All inclusive: 140,00 € (2 × 70,00 €)",
        "Assicurazione: 80,00 € (2 × 40,00 €)",
        "Totale, tasse incluse: 1.820,00 €",
    )


@pytest.mark.parametrize(
    ("stop_count", "expected"), [(0, "Diretto"), (1, "1 scalo"), (2, "2 scali")]
)
async def test_confirmation_lists_the_stops_of_a_flight(
    booking, catalogue, deliver_emails, stop_count, expected
):
    departure = build_departure_input()
    departure.flights[0].stops = stop_count
    await catalogue.add_departures([departure])

    await booking.confirm_transfer()

    [email] = await deliver_emails()
    assert_text_contains(email, f"13:10 Sharm el-Sheikh (Aria Blu · {expected})")


async def test_confirmation_has_the_accepted_terms(booking, catalogue, deliver_emails):
    await catalogue.add_terms(cancellation_fees=build_text("Nuove penali."))

    await booking.pay_by_card()

    [email] = await deliver_emails()
    assert_text_contains(email, "Penali di annullamento.", "Serve il passaporto.")
    assert "Nuove penali." not in email.text


async def test_transfer_email_repeats_the_instructions(booking, deliver_emails):
    reference = (await booking.start_payment("transfer"))["bankTransferInstructions"]["reference"]

    [email] = await deliver_emails()

    assert_text_contains(email, reference, "IT60 X054", "400,00 €", "3 marzo 2027 alle 10:00")


@pytest.mark.parametrize(
    ("day_count", "amount_cents", "expected"),
    [
        (0, 20_000, "Prossimo pagamento: 1.000,00 € entro il 30 aprile 2027."),
        (61, 20_000, "Il pagamento di 1.000,00 € scadeva il 30 aprile 2027"),
        (0, 120_000, "La vacanza è saldata"),
        (0, 120_500, "Al rimborso pensiamo noi"),
    ],
)
async def test_receipt_states_the_next_step(
    booking, clock, deliver_emails, day_count, amount_cents, expected
):
    await booking.confirm_transfer()
    clock.advance_time(timedelta(days=day_count))

    await booking.confirm_transfer(amount_cents)

    assert_text_contains((await deliver_emails())[-1], expected)


@pytest.mark.parametrize(
    ("fee_cents", "expected"),
    [(0, "puoi prenotare di nuovo"), (10_000, "concordare il pagamento della penale")],
)
async def test_cancellation_notice_states_the_next_step(
    booking, deliver_emails, fee_cents, expected
):
    await booking.cancel_as_staff(fee_cents)

    [email] = await deliver_emails()
    assert_text_contains(email, expected)


async def test_payment_of_a_cancellation_fee_gets_an_ordinary_receipt(booking, list_email_headings):
    await booking.cancel_as_staff(10_000)

    await booking.confirm_transfer(10_000)

    assert await list_email_headings() == ["Prenotazione annullata", "Pagamento ricevuto"]


async def test_fee_correction_does_not_repeat_the_cancellation_notice(booking, list_email_headings):
    await booking.cancel_as_staff(10_000)

    await booking.cancel_as_staff(1_000)

    assert await list_email_headings() == ["Prenotazione annullata", "Penale aggiornata"]


async def test_confirmation_is_sent_after_a_mail_outage(
    booking, mailer, clock, list_email_headings
):
    mailer.is_available = False
    await booking.pay_by_card()
    assert await list_email_headings() == []

    mailer.is_available = True
    clock.advance_time(timedelta(minutes=5))

    assert await list_email_headings() == ["Prenotazione confermata"]
