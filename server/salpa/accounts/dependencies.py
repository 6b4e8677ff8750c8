"""Authentication dependencies of the endpoints."""

from salpa.core.errors import ApiError, ErrorCode


async def get_staff_user() -> None:
    raise ApiError(ErrorCode.FORBIDDEN, "The account does not have the staff role")
