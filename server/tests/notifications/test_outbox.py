import asyncio
from datetime import timedelta
from types import SimpleNamespace
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import update

from salpa.core.language import Language
from salpa.integrations.mailer import MailTimeoutError
from salpa.notifications.content import EmailContent
from salpa.notifications.models import OutboxEmail
from salpa.notifications.outbox import (
    MAX_ATTEMPT_COUNT,
    MAX_BLOCKING_ATTEMPT_COUNT,
    enqueue_email,
    get_retry_delay,
)

RECIPIENT = SimpleNamespace(email="giulia@example.com", language=Language.IT)
OTHER_RECIPIENT = SimpleNamespace(email="marco@example.com", language=Language.IT)


async def commit_emails(session, *subjects, recipient=RECIPIENT):
    for subject in subjects:
        enqueue_email(session, recipient, EmailContent(subject, "Titolo", []))
    await session.commit()


def get_subjects(emails):
    return [email.subject for email in emails]


async def test_emails_are_sent_once_in_order(session, deliver_emails):
    await commit_emails(session, "first", "second")

    await deliver_emails()

    assert get_subjects(await deliver_emails()) == ["first", "second"]


async def test_rolled_back_email_is_not_sent(session, deliver_emails):
    enqueue_email(session, RECIPIENT, EmailContent("Oggetto", "Titolo", []))
    await session.flush()
    await session.rollback()

    assert await deliver_emails() == []


async def test_concurrent_workers_send_each_email_once_in_order(session, deliver_emails, mailer):
    subjects = [f"{index:02}" for index in range(20)]
    await commit_emails(session, *subjects)

    await asyncio.gather(*(deliver_emails() for _ in range(4)))

    assert get_subjects(mailer.emails) == subjects


async def test_failed_email_is_retried_after_its_delay(session, deliver_emails, mailer, clock):
    await commit_emails(session, "receipt")
    mailer.is_available = False
    await deliver_emails()
    mailer.is_available = True

    assert await deliver_emails() == []
    clock.advance_time(get_retry_delay(1))
    assert get_subjects(await deliver_emails()) == ["receipt"]


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 30), (2, 60), (8, 3600), (MAX_ATTEMPT_COUNT, 3600)]
)
def test_retry_delay_doubles_up_to_an_hour(attempt_count, expected_seconds):
    assert get_retry_delay(attempt_count) == timedelta(seconds=expected_seconds)


async def test_emails_of_one_recipient_keep_their_order_after_an_outage(
    session, deliver_emails, mailer, clock
):
    await commit_emails(session, "transfer instructions")
    mailer.is_available = False
    await deliver_emails()
    mailer.is_available = True
    await commit_emails(session, "cancellation")

    await deliver_emails()
    clock.advance_time(get_retry_delay(1))

    assert get_subjects(await deliver_emails()) == ["transfer instructions", "cancellation"]


async def test_repeatedly_refused_email_stops_blocking_the_next(session, deliver_emails, mailer):
    await commit_emails(session, "invalid")
    await session.execute(update(OutboxEmail).values(attempt_count=MAX_BLOCKING_ATTEMPT_COUNT - 1))
    await commit_emails(session, "valid")
    mailer.send_email = AsyncMock(side_effect=[ValueError("Invalid header"), None])

    await deliver_emails()

    assert mailer.send_email.call_args.args[0].subject == "valid"


async def test_timeout_defers_the_next_email_to_the_next_run(session, deliver_emails, mailer):
    await commit_emails(session, "first")
    await commit_emails(session, "second", recipient=OTHER_RECIPIENT)
    mailer.send_email = AsyncMock(side_effect=[MailTimeoutError(), None])

    await deliver_emails()
    assert mailer.send_email.await_count == 1
    await deliver_emails()
    assert mailer.send_email.await_args.args[0].subject == "second"


async def test_retries_stop_at_the_attempt_limit(session, deliver_emails):
    await commit_emails(session, "undeliverable")
    await session.execute(update(OutboxEmail).values(attempt_count=MAX_ATTEMPT_COUNT))
    await session.commit()

    assert await deliver_emails() == []
