"""Authentication dependencies of the endpoints."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from salpa.accounts.models import User
from salpa.accounts.sessions import decode_session_id, load_session_user
from salpa.context import Context
from salpa.core.errors import ApiError, ErrorCode

bearer_scheme = HTTPBearer(
    scheme_name="SessionToken", bearerFormat="JWT", description="The token of POST /auth/verify"
)


async def get_session_id(
    context: Context, credentials: Annotated[HTTPAuthorizationCredentials, Depends(bearer_scheme)]
) -> UUID:
    return decode_session_id(context, credentials.credentials)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_current_user(context: Context, session_id: SessionId) -> User:
    return await load_session_user(context, session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_staff_user(user: CurrentUser) -> User:
    if not user.is_staff:
        raise ApiError(ErrorCode.FORBIDDEN, "The account does not have the staff role")
    return user


StaffUser = Annotated[User, Depends(get_staff_user)]
