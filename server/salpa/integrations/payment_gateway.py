"""The card provider."""

from typing import Protocol


class PaymentGateway(Protocol):
    """Hosted-page card payments."""
