"""A transactional outbox: an email is stored with the change it reports, and sent afterwards."""

import logging
from datetime import datetime, timedelta
from typing import Protocol

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from salpa.context import ServerContext
from salpa.core.language import Language
from salpa.integrations.mailer import Email, MailTimeoutError
from salpa.notifications.content import EmailContent
from salpa.notifications.models import OutboxEmail
from salpa.notifications.rendering import render_email

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 3600
# About five days of retries, as RFC 5321 advises for a mail queue.
MAX_ATTEMPT_COUNT = 128
# About six hours, so that a message refused for its content does not block the others for days.
MAX_BLOCKING_ATTEMPT_COUNT = 13

EarlierEmail = aliased(OutboxEmail)
IS_BLOCKED_BY_EARLIER_EMAIL = exists().where(
    EarlierEmail.recipient == OutboxEmail.recipient,
    EarlierEmail.id < OutboxEmail.id,
    EarlierEmail.attempt_count < MAX_BLOCKING_ATTEMPT_COUNT,
)


class Recipient(Protocol):
    @property
    def email(self) -> str | None:
        """None for a deleted account."""

    @property
    def language(self) -> Language: ...


def enqueue_email(session: AsyncSession, recipient: Recipient, content: EmailContent) -> None:
    """Add an email to the transaction of `session`. A deleted account gets none."""
    if recipient.email is None:
        return
    email = render_email(recipient.email, recipient.language, content)
    session.add(
        OutboxEmail(
            recipient=email.recipient, subject=email.subject, text=email.text, html=email.html
        )
    )


async def delete_pending_emails(session: AsyncSession, recipient: Recipient) -> None:
    await session.execute(delete(OutboxEmail).where(OutboxEmail.recipient == recipient.email))


def get_retry_delay(attempt_count: int) -> timedelta:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))


def schedule_retry(row: OutboxEmail, exception: Exception, now: datetime) -> None:
    row.attempt_count += 1
    row.retry_at = now + get_retry_delay(row.attempt_count)
    logger.error("Outbox email %d failed attempt %d: %r", row.id, row.attempt_count, exception)


async def send_pending_emails(context: ServerContext) -> None:
    """Attempt each due email once, oldest first. Concurrent workers skip each other's rows."""
    next_email_statement = (
        select(OutboxEmail)
        .where(
            OutboxEmail.attempt_count < MAX_ATTEMPT_COUNT,
            OutboxEmail.retry_at.is_(None) | (OutboxEmail.retry_at <= context.get_now()),
            ~IS_BLOCKED_BY_EARLIER_EMAIL,
        )
        .order_by(OutboxEmail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with context.session_factory.begin() as session:
            row = await session.scalar(next_email_statement)
            if row is None:
                return
            email = Email(row.recipient, row.subject, row.text, row.html)
            try:
                await context.services.mailer.send_email(email)
            except MailTimeoutError as exception:
                schedule_retry(row, exception, context.get_now())
                # One timeout per queued email would keep the workers from the payment jobs.
                return
            except Exception as exception:
                schedule_retry(row, exception, context.get_now())
            else:
                await session.delete(row)
