"""Forces failures on chosen requests, to try the app's error states."""

import asyncio
from contextlib import suppress
from enum import StrEnum, auto
from http import HTTPMethod

from fastapi import Request
from pydantic import ValidationError
from starlette.types import ASGIApp, Receive, Scope, Send

from salpa.core.error_handlers import create_error_response
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.schemas import Schema

PRICE_INCREASE_CENTS = 5000
# Longer than the app's 15-second timeout.
RESPONSE_DELAY_SECONDS = 20


class FaultKind(StrEnum):
    UNAUTHORIZED = auto()
    PRICE_CHANGED = auto()
    TIMEOUT = auto()


class Fault(Schema):
    kind: FaultKind
    path_prefix: str
    method: HTTPMethod | None = None
    """None matches every method."""


class FaultList(Schema):
    items: list[Fault]

    def find_fault(self, method: str, path: str) -> Fault | None:
        for fault in self.items:
            if path.startswith(fault.path_prefix) and fault.method in (None, method):
                return fault
        return None


class BookingTotal(Schema):
    expected_total_cents: int


async def read_expected_total(request: Request) -> int:
    """Return `expectedTotalCents` of the body, or 0 for a request without one."""
    try:
        return BookingTotal.model_validate_json(await request.body()).expected_total_cents
    except ValidationError:
        return 0


async def delay_response(request: Request) -> None:
    with suppress(TimeoutError):
        async with asyncio.timeout(RESPONSE_DELAY_SECONDS):
            while (await request.receive())["type"] != "http.disconnect":
                pass


async def produce_error(kind: FaultKind, request: Request) -> ApiError:
    message = f"Fault {kind} is set through PUT /dev/faults"
    match kind:
        case FaultKind.UNAUTHORIZED:
            return ApiError(ErrorCode.UNAUTHORIZED, message)
        case FaultKind.PRICE_CHANGED:
            total_cents = await read_expected_total(request)
            return ApiError(
                ErrorCode.PRICE_CHANGED,
                message,
                old_total_cents=total_cents,
                new_total_cents=total_cents + PRICE_INCREASE_CENTS,
            )
        case FaultKind.TIMEOUT:
            await delay_response(request)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)


class FaultMiddleware:
    def __init__(self, app: ASGIApp, faults: FaultList) -> None:
        self._app = app
        self._faults = faults

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_api_request = scope["type"] == "http" and not scope["path"].startswith("/dev/")
        if is_api_request and (fault := self._faults.find_fault(scope["method"], scope["path"])):
            error = await produce_error(fault.kind, Request(scope, receive))
            await create_error_response(error)(scope, receive, send)
        else:
            await self._app(scope, receive, send)
