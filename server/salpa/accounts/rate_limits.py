"""Rate limits of sign-in requests. PostgreSQL holds the state, so every process shares it."""

from datetime import timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.models import SignInRequest
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode

RATE_LIMIT_WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key(client_address: str) -> str:
    """Identify a client by IPv4 address or by IPv6 prefix, since one subscriber owns a /64."""
    try:
        address = IPv6Address(client_address)
    except AddressValueError:
        return client_address
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def check_rate_limits(
    session: AsyncSession, context: ServerContext, email: str, client_hash: str
) -> None:
    """Raise `rate_limited` at a limit. Both keys stay locked until the caller commits."""
    for key in (email, client_hash):
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
    settings = context.settings
    now = context.get_now()
    has_email = SignInRequest.email == email
    has_client = SignInRequest.client_hash == client_hash
    is_within_resend_delay = SignInRequest.created_at.between(
        now - timedelta(seconds=settings.sign_in_resend_delay_seconds), now
    )
    result = await session.execute(
        select(
            func.count().filter(has_email, is_within_resend_delay),
            func.count().filter(has_email),
            func.count().filter(has_client),
        ).where(has_email | has_client, SignInRequest.created_at > now - RATE_LIMIT_WINDOW)
    )
    recent_count, email_count, client_count = result.one()
    if recent_count > 0:
        message = f"email got a code in the last {settings.sign_in_resend_delay_seconds} seconds"
        raise ApiError(ErrorCode.RATE_LIMITED, message)
    if email_count >= settings.sign_in_hourly_limit_per_email:
        raise ApiError(ErrorCode.RATE_LIMITED, f"email got {email_count} codes in the last hour")
    if client_count >= settings.sign_in_hourly_limit_per_client:
        message = f"The client address requested {client_count} codes in the last hour"
        raise ApiError(ErrorCode.RATE_LIMITED, message)


async def delete_old_sign_in_requests(context: ServerContext) -> None:
    window_start = context.get_now() - RATE_LIMIT_WINDOW
    async with context.session_factory.begin() as session:
        await session.execute(delete(SignInRequest).where(SignInRequest.created_at <= window_start))
