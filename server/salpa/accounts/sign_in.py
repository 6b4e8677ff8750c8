"""Sign-in by a single-use code sent by email."""

import hmac
import logging
import re
import secrets
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.emails import build_sign_in_content
from salpa.accounts.models import SignInRequest
from salpa.accounts.rate_limits import check_rate_limits, get_client_key
from salpa.accounts.schemas import SignInResult, UserProfile
from salpa.accounts.sessions import issue_session_token
from salpa.accounts.users import get_or_create_user
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.integrations.mailer import MailDeliveryError
from salpa.notifications.rendering import render_email

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def compute_keyed_hash(context: ServerContext, *parts: str) -> str:
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\n".join(parts).encode(), "sha256").hex()


async def store_sign_in_request(
    context: ServerContext, email: str, client_address: str, code: str
) -> SignInRequest:
    sign_in_request = SignInRequest(
        email=email,
        client_hash=compute_keyed_hash(context, "client", get_client_key(client_address)),
        code_hash=compute_keyed_hash(context, "code", email, code),
        # 0 until the code is sent: a failed send is not rate-limited, so it must allow no guess.
        remaining_attempt_count=0,
        created_at=context.get_now(),
    )
    # Committed before sending, so that a slow mail server holds no connection or lock.
    async with context.session_factory.begin() as session:
        await check_rate_limits(session, context, email, sign_in_request.client_hash)
        session.add(sign_in_request)
    return sign_in_request


async def send_sign_in_code(
    context: ServerContext, email: str, client_address: str, language: Language
) -> None:
    code = generate_code()
    sign_in_request = await store_sign_in_request(context, email, client_address, code)
    content = build_sign_in_content(code, CODE_LIFETIME, language)
    try:
        await context.services.mailer.send_email(render_email(email, language, content))
    except MailDeliveryError as exception:
        logger.error("Sign-in code not sent: %s", exception)
        # An unsent code neither replaces the previous one nor counts towards the rate limits.
        async with context.session_factory.begin() as session:
            await session.delete(sign_in_request)
        raise ApiError(
            ErrorCode.MAIL_UNAVAILABLE, "The mail server did not accept the sign-in code"
        ) from exception
    async with context.session_factory.begin() as session:
        await session.execute(
            update(SignInRequest)
            .where(SignInRequest.id == sign_in_request.id)
            .values(remaining_attempt_count=MAX_ATTEMPT_COUNT)
        )


async def record_code_attempt(
    session: AsyncSession, context: ServerContext, email: str, code: str
) -> bool:
    """Count an attempt on the newest code of `email`, and return whether `code` matches it."""
    sign_in_request = await session.scalar(
        select(SignInRequest)
        .where(SignInRequest.email == email)
        .order_by(SignInRequest.id.desc())
        .limit(1)
        .with_for_update()
    )
    if (
        sign_in_request is None
        or sign_in_request.remaining_attempt_count == 0
        or sign_in_request.created_at + CODE_LIFETIME <= context.get_now()
    ):
        return False
    code_hash = compute_keyed_hash(context, "code", email, re.sub(r"\D", "", code))
    if hmac.compare_digest(code_hash, sign_in_request.code_hash):
        sign_in_request.remaining_attempt_count = 0
        return True
    sign_in_request.remaining_attempt_count -= 1
    return False


async def exchange_code_for_token(
    context: ServerContext, email: str, code: str, language: Language
) -> SignInResult:
    async with context.session_factory.begin() as session:
        if await record_code_attempt(session, context, email, code):
            user = await get_or_create_user(session, email, language, context.get_now())
            token = issue_session_token(session, context, user.id)
            return SignInResult(token=token, user=UserProfile.model_validate(user))
    # Raised after the commit, so that the failed attempt stays counted.
    raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")
