"""Outgoing email."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """The mail server did not accept a message."""


class MailTimeoutError(MailDeliveryError):
    """The mail server did not answer in time."""


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Send `email`, or raise MailDeliveryError."""
