"""Converts every exception into a `{code, message}` response."""

import logging
from http import HTTPStatus
from json import JSONDecodeError

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from salpa.core.errors import ApiError, ErrorCode, FieldError, create_validation_error
from salpa.core.schemas import MESSAGE_BY_PATTERN

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 100
CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def create_error_response(error: ApiError) -> JSONResponse:
    content = error.body.model_dump(mode="json", by_alias=True, exclude_none=True)
    headers = {"WWW-Authenticate": "Bearer"} if error.code is ErrorCode.UNAUTHORIZED else None
    return JSONResponse(content, status_code=error.status, headers=headers)


def build_field_error(error: ErrorDetails) -> FieldError:
    # The first element of `loc` is the request part: "body", "query", "path" or "header".
    field = ".".join(map(str, error["loc"][1:] or error["loc"]))
    pattern = error.get("ctx", {}).get("pattern", "")
    message = MESSAGE_BY_PATTERN.get(pattern, error["msg"].removeprefix("Value error, "))
    return FieldError(field=field, message=message)


def get_field_errors(exception: RequestValidationError) -> list[FieldError]:
    if isinstance(exception.__cause__, JSONDecodeError):
        return [FieldError(field="body", message=f"Invalid JSON: {exception.__cause__}")]
    return [build_field_error(error) for error in exception.errors()[:MAX_FIELD_ERROR_COUNT]]


def is_transient_failure(exception: Exception) -> bool:
    if isinstance(exception, DBAPIError):
        return exception.connection_invalidated or isinstance(exception, OperationalError)
    return isinstance(exception, OSError | PoolTimeoutError)


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return create_validation_error(get_field_errors(exception))
    if isinstance(exception, HTTPException):
        code = CODE_BY_STATUS.get(exception.status_code, ErrorCode.VALIDATION_FAILED)
        return ApiError(code, exception.detail)
    logger.error("Request failed", exc_info=exception)
    if is_transient_failure(exception):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "A backing service is unavailable; retry")
    return ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error")


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    return create_error_response(convert_exception(exception))


def add_error_handlers(app: FastAPI) -> None:
    # Starlette re-raises after the handler for Exception, so expected types are listed too.
    for exception_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        DBAPIError,
        PoolTimeoutError,
        OSError,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)
