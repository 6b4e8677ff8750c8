"""Issues, checks and revokes session tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.models import User, UserSession
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.notifications.events import SessionRevokedEvent, publish_event

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"

SESSION_USER_STATEMENT = (
    select(User)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


def load_signing_key(context: ServerContext) -> jwt.Key:
    return jwt.Key.from_secret(context.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_session_token(session: AsyncSession, context: ServerContext, user_id: UUID) -> str:
    user_session = UserSession(
        id=uuid4(), user_id=user_id, expires_at=context.get_now() + SESSION_LIFETIME
    )
    session.add(user_session)
    claims = {"sub": str(user_id), "jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, load_signing_key(context), TOKEN_ALGORITHM)


def decode_session_id(context: ServerContext, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(context),
            algorithms=[TOKEN_ALGORITHM],
            # load_session_user checks the expiry, against the injected clock.
            options={"require": ["jti"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as exception:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session token is invalid") from exception
    return UUID(claims["jti"])


async def load_session_user(context: ServerContext, session_id: UUID) -> User:
    """Return the detached user of `session_id`. The connection is back in the pool on return."""
    async with context.read_session_factory() as session:
        user = await session.scalar(
            SESSION_USER_STATEMENT, {"session_id": session_id, "now": context.get_now()}
        )
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session has expired or was revoked")
    return user


async def revoke_session(session: AsyncSession, user_id: UUID, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
    await publish_event(session, user_id, SessionRevokedEvent())


async def revoke_all_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    await publish_event(session, user_id, SessionRevokedEvent())


async def delete_expired_sessions(context: ServerContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(UserSession).where(UserSession.expires_at <= context.get_now())
        )
