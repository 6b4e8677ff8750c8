"""Creates, changes and erases accounts."""

from datetime import datetime
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.models import SignInRequest, User
from salpa.accounts.schemas import UserProfileUpdate
from salpa.accounts.sessions import revoke_all_sessions
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.notifications.outbox import delete_pending_emails


def normalize_email(value: str) -> str:
    """Return the stored form of the address `value`, or raise `invalid_email`."""
    # A mail header would decode it as an RFC 2047 encoded word, which may hold any character.
    if "=?" in value:
        raise ApiError(ErrorCode.INVALID_EMAIL, "email: must not contain '=?'")
    try:
        # Few providers have non-ASCII mailboxes: "niccolò@" is nearly always an autocorrection.
        email = validate_email(value.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as exception:
        raise ApiError(ErrorCode.INVALID_EMAIL, f"email: {exception}") from exception
    return email.normalized.lower()


async def get_or_create_user(
    session: AsyncSession, email: str, language: Language, now: datetime
) -> User:
    await session.execute(
        insert(User)
        .values(email=email, language=language, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return (await session.scalars(select(User).where(User.email == email))).one()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the account's row until commit, or raise `unauthorized` if the account was deleted."""
    # FOR NO KEY UPDATE does not block inserts of rows that reference the user.
    user = await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user.email is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"Account {user_id} was deleted")
    return user


async def update_user(session: AsyncSession, user_id: UUID, changes: UserProfileUpdate) -> User:
    user = await lock_user(session, user_id)
    if "name" in changes.model_fields_set:
        user.name = changes.name
    if changes.language:
        user.language = changes.language
    return user


async def erase_personal_data(session: AsyncSession, user_id: UUID) -> None:
    """Anonymize the account and revoke its sessions. Its address can then register afresh."""
    user = await lock_user(session, user_id)
    await session.execute(delete(SignInRequest).where(SignInRequest.email == user.email))
    await delete_pending_emails(session, user)
    await revoke_all_sessions(session, user_id)
    user.email = None
    user.name = None
    user.is_staff = False
    user.saved_travellers = []


async def grant_staff_role(session: AsyncSession, email: str, now: datetime) -> None:
    user = await get_or_create_user(session, normalize_email(email), Language.IT, now)
    user.is_staff = True


async def revoke_staff_role(session: AsyncSession, email: str) -> None:
    user = await session.scalar(select(User).where(User.email == normalize_email(email)))
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No account has the email {email}")
    user.is_staff = False
