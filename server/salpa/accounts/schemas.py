"""Requests and responses of the accounts domain."""

from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from salpa.accounts.names import PersonName
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.core.schemas import SINGLE_LINE_PATTERN, BoundedDate, ResponseSchema, Schema

MAX_SAVED_TRAVELLER_COUNT = 20


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def validate_saved_traveller_count(items: object) -> object:
    """Raise `traveller_limit_reached` before `max_length` reports `validation_failed`."""
    if isinstance(items, list) and len(items) > MAX_SAVED_TRAVELLER_COUNT:
        raise ApiError(
            ErrorCode.TRAVELLER_LIMIT_REACHED,
            f"items has {len(items)} travellers; the limit is {MAX_SAVED_TRAVELLER_COUNT}",
        )
    return items


EmailInput = Annotated[str, StringConstraints(max_length=254)]
DocumentNumber = Annotated[str, StringConstraints(max_length=40, pattern=SINGLE_LINE_PATTERN)]


class Traveller(Schema):
    first_name: PersonName
    last_name: PersonName
    birth_date: BoundedDate
    document_no: Annotated[DocumentNumber | None, BeforeValidator(convert_blank_to_none)] = None


class SavedTravellers(Schema):
    items: Annotated[
        list[Traveller],
        Field(max_length=MAX_SAVED_TRAVELLER_COUNT),
        BeforeValidator(validate_saved_traveller_count),
    ]


class UserProfile(ResponseSchema):
    id: UUID
    email: str
    name: str | None
    language: Language
    """Language of the account's emails."""


class UserProfileUpdate(Schema):
    """An omitted field keeps its value."""

    name: Annotated[PersonName | None, BeforeValidator(convert_blank_to_none)] = None
    """Null or blank removes the name."""
    language: Language | None = None


class SignInCodeRequest(Schema):
    email: EmailInput


class SignInCodeReceipt(ResponseSchema):
    resend_delay_seconds: int
    expires_in_seconds: int


class SignInCodeVerification(Schema):
    email: EmailInput
    code: Annotated[str, StringConstraints(max_length=100)]
    """Characters other than digits are ignored."""


class SignInResult(ResponseSchema):
    token: str
    user: UserProfile
