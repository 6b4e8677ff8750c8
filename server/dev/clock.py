"""A clock that `PUT /dev/clock` can move."""

from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at the speed of the system clock, from the instant that was last set."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_now(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)
