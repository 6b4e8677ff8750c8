"""The error codes of the API and the exception that carries one."""

from enum import StrEnum, auto
from http import HTTPStatus

from salpa.core.schemas import ResponseSchema


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    INVALID_CODE = auto()
    INVALID_SIGNATURE = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    VALIDATION_FAILED = auto()
    INVALID_EMAIL = auto()
    INVALID_PARTY = auto()
    INVALID_DATE = auto()
    TEXT_NOT_UNDERSTOOD = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    GATEWAY_UNAVAILABLE = auto()
    FLIGHT_SOLD_OUT = auto()
    HOTEL_SOLD_OUT = auto()
    PARTY_TOO_LARGE = auto()
    SALES_CLOSED = auto()
    WITHDRAWN = auto()
    OPTION_UNAVAILABLE = auto()
    PRICE_CHANGED = auto()
    PLAN_CHANGED = auto()
    TERMS_CHANGED = auto()
    TERMS_UNAVAILABLE = auto()
    IDEMPOTENCY_CONFLICT = auto()
    UNPAID_BOOKING_LIMIT_REACHED = auto()
    BOOKING_CANCELLED = auto()
    BOOKING_ALREADY_PAID = auto()
    CANCELLATION_REQUIRES_SUPPORT = auto()
    INVALID_PAYMENT_AMOUNT = auto()
    CARD_UNAVAILABLE = auto()
    ACCOUNT_HAS_OPEN_BOOKING = auto()
    ACCOUNT_HAS_REFUND_DUE = auto()
    TRAVELLER_LIMIT_REACHED = auto()
    STATE_CONFLICT = auto()


# Every other code is a conflict with the current state: 409.
STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_SIGNATURE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_FILE_TYPE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_EMAIL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_PARTY: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_DATE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TEXT_NOT_UNDERSTOOD: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.GATEWAY_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class FieldError(ResponseSchema):
    field: str
    """Dotted path of the field in the request, such as `travellers.0.firstName`."""
    message: str


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str
    """Technical description. The app shows its own translation of `code`."""
    field_errors: list[FieldError] | None = None
    old_total_cents: int | None = None
    new_total_cents: int | None = None


class ApiError(Exception):
    """A refusal that the API returns as `{code, message}`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: list[FieldError] | None = None,
        old_total_cents: int | None = None,
        new_total_cents: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.status = STATUS_BY_CODE.get(code, HTTPStatus.CONFLICT)
        self.body = ErrorResponse(
            code=code,
            message=message,
            field_errors=field_errors,
            old_total_cents=old_total_cents,
            new_total_cents=new_total_cents,
        )


def create_validation_error(field_errors: list[FieldError]) -> ApiError:
    """Build a `validation_failed` error whose message names the first of `field_errors`."""
    first_error = field_errors[0]
    return ApiError(
        ErrorCode.VALIDATION_FAILED,
        f"{first_error.field}: {first_error.message}",
        field_errors=field_errors,
    )
