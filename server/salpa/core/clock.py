"""The server's time source, and the time zone of every business date."""

from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Rome")


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current instant as an aware datetime."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_business_date(instant: datetime) -> date:
    """Return the calendar date of `instant` in Europe/Rome."""
    return instant.astimezone(BUSINESS_TIME_ZONE).date()
