"""The periodic jobs. Each is idempotent and keeps its state in PostgreSQL."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from salpa.accounts.rate_limits import delete_old_sign_in_requests
from salpa.accounts.sessions import delete_expired_sessions
from salpa.bookings.reminders import send_payment_reminders
from salpa.context import ServerContext
from salpa.notifications.outbox import send_pending_emails
from salpa.payments.jobs import settle_payments


@dataclass(frozen=True)
class Job:
    function: Callable[[ServerContext], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.function.__name__


JOBS = (
    Job(send_pending_emails, timedelta(seconds=5)),
    Job(settle_payments, timedelta(seconds=30)),
    Job(send_payment_reminders, timedelta(hours=1)),
    Job(delete_old_sign_in_requests, timedelta(hours=1)),
    Job(delete_expired_sessions, timedelta(hours=1)),
)
