import asyncio
from datetime import timedelta
from string import Formatter

from salpa.bookings.emails import english, italian
from salpa.bookings.reminders import send_payment_reminders
from salpa.core.language import Language
from tests.fixtures.catalogue import build_text
from tests.fixtures.payments import assert_fields, get_body


def get_placeholders(texts):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in texts.items()
    }


def list_missing_parts(email, *expected_parts):
    text = email.text.replace("\u00a0", " ")
    return [part for part in expected_parts if part not in text]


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
        "A document is ready",
        "Booking cancelled",
        "Payment received after cancellation",
        "Refund sent",
        "Booking reinstated",
    ]


async def test_confirmation_lists_the_price_lines(create_booking, deliver_emails):
    booking = await create_booking(extraIds=["insurance"], board="AI")

    await booking.pay_by_card(45_500)

    [email] = await deliver_emails()
    assert not list_missing_parts(
        email,
        "Quota adulto (2 × 800,00 €): 1.600,00 €",
        "All inclusive (2 × 70,00 €): 140,00 €",
        "Assicurazione (2 × 40,00 €): 80,00 €",
        "Totale, tasse incluse: 1.820,00 €",
    )


async def test_confirmation_has_the_accepted_terms(booking, catalogue, deliver_emails):
    await catalogue.add_terms(cancellation_fees=build_text("Nuove penali."))

    await booking.pay_by_card()

    [email] = await deliver_emails()
    assert not list_missing_parts(email, "Penali di annullamento.", "Serve il passaporto.")
    assert "Nuove penali." not in email.text


async def test_transfer_email_repeats_the_instructions(booking, deliver_emails):
    reference = (await booking.start_payment("transfer"))["bankTransferInstructions"]["reference"]

    [email] = await deliver_emails()

    assert not list_missing_parts(email, reference, "IT60 X054", "400,00 €", "3 marzo 2027, 10:0")


async def test_confirmation_is_sent_after_a_mail_outage(
    booking, mailer, clock, list_email_headings
):
    mailer.is_available = False
    await booking.pay_by_card()
    assert await list_email_headings() == []

    mailer.is_available = True
    clock.advance_time(timedelta(minutes=5))

    assert await list_email_headings() == ["Prenotazione confermata"]


async def test_each_instalment_gets_one_reminder_and_one_overdue_notice(
    create_booking, run_jobs_after, list_email_headings, mailer
):
    await (await create_booking(plan="instalments")).pay_by_card(53_334)
    emails = []

    for day in range(1, 64):
        await run_jobs_after(days=1)
        emails += [(day, heading) for heading in await list_email_headings()]
        mailer.emails.clear()

    assert emails[1:] == [
        (23, "Pagamento in scadenza"),
        (31, "Pagamento scaduto"),
        (53, "Pagamento in scadenza"),
        (61, "Pagamento scaduto"),
    ]


async def test_simultaneous_jobs_send_one_reminder(booking, context, clock, list_email_headings):
    await booking.confirm_transfer()
    clock.advance_time(timedelta(days=55))

    await asyncio.gather(*(send_payment_reminders(context) for _ in range(3)))

    assert (await list_email_headings()).count("Pagamento in scadenza") == 1


async def test_overdue_balance_is_shown_and_cancels_nothing(booking, run_jobs_after):
    await booking.confirm_transfer()

    await run_jobs_after(days=61)

    detail = await booking.get_detail()
    assert_fields(detail, status="confirmed", isOverdue=True, nextDueCents=120_000)
    assert [entry["state"] for entry in detail["schedule"]] == ["paid", "overdue"]
