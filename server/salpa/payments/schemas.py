"""Requests and responses of the traveller's payment endpoints."""

from typing import Annotated

from pydantic import StringConstraints

from salpa.bookings.enums import PaymentMethod
from salpa.core.schemas import Cents, ResponseSchema, Schema

ReturnUrl = Annotated[str, StringConstraints(max_length=500, pattern=r"^[!-~]+$")]


class PaymentRequest(Schema):
    method: PaymentMethod
    amount_cents: Cents
    """The booking's `nextDueCents` or `remainingCents`."""
    return_url: ReturnUrl | None = None
    """Where the card page redirects. It must start with a prefix that the server allows."""


class PaymentMethodList(ResponseSchema):
    items: list[PaymentMethod]
