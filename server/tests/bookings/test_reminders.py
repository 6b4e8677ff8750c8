import asyncio
from datetime import timedelta

from salpa.bookings.reminders import send_payment_reminders
from tests.fixtures.payments import assert_fields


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


async def test_reminder_names_the_instalment_and_its_remainder(
    create_booking, run_jobs_after, deliver_emails
):
    await (await create_booking(plan="instalments")).confirm_transfer(60_000)

    await run_jobs_after(days=23)

    assert (
        "Seconda rata\n466,67\u00a0€\nEntro il 31 marzo 2027" in (await deliver_emails())[-1].text
    )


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
