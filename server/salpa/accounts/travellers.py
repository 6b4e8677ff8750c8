"""The travellers that an account saves to prefill its bookings."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.models import User
from salpa.accounts.names import get_name_key
from salpa.accounts.schemas import MAX_SAVED_TRAVELLER_COUNT, Traveller
from salpa.accounts.users import lock_user
from salpa.core.errors import FieldError, create_validation_error


def check_birth_dates(travellers: Sequence[Traveller], today: date, field_name: str) -> None:
    """Refuse future birth dates. `field_name` is the request field that holds `travellers`."""
    field_errors = [
        FieldError(field=f"{field_name}.{index}.birthDate", message=f"must not be after {today}")
        for index, traveller in enumerate(travellers)
        if traveller.birth_date > today
    ]
    if field_errors:
        raise create_validation_error(field_errors)


def get_traveller_key(traveller: Traveller) -> tuple[str, str, date]:
    return (
        get_name_key(traveller.first_name),
        get_name_key(traveller.last_name),
        traveller.birth_date,
    )


def merge_travellers(saved: Sequence[Traveller], booked: Sequence[Traveller]) -> list[Traveller]:
    """Put `booked` first, without duplicates. A saved traveller is never dropped for a new one."""
    saved_by_key = {get_traveller_key(traveller): traveller for traveller in saved}
    booked_by_key = {get_traveller_key(traveller): traveller for traveller in booked}
    merged: list[Traveller] = []
    for key, traveller in booked_by_key.items():
        if saved_traveller := saved_by_key.pop(key, None):
            document_no = traveller.document_no or saved_traveller.document_no
            merged.append(traveller.model_copy(update={"document_no": document_no}))
        elif len(merged) + len(saved_by_key) < MAX_SAVED_TRAVELLER_COUNT:
            merged.append(traveller)
    return [*merged, *saved_by_key.values()]


async def load_saved_travellers(session: AsyncSession, user_id: UUID) -> list[Traveller]:
    result = await session.execute(select(User.saved_travellers).where(User.id == user_id))
    return [Traveller.model_validate(item) for item in result.scalar_one()]


async def write_saved_travellers(
    session: AsyncSession, user_id: UUID, travellers: Sequence[Traveller]
) -> None:
    items = [traveller.model_dump(mode="json") for traveller in travellers]
    await session.execute(update(User).where(User.id == user_id).values(saved_travellers=items))


async def merge_saved_travellers(
    session: AsyncSession, user_id: UUID, travellers: Sequence[Traveller]
) -> None:
    """Add a booking's `travellers` to the account's saved ones. The account must be locked."""
    saved = await load_saved_travellers(session, user_id)
    await write_saved_travellers(session, user_id, merge_travellers(saved, travellers))


async def overwrite_saved_travellers(
    session: AsyncSession, user_id: UUID, travellers: Sequence[Traveller], today: date
) -> None:
    check_birth_dates(travellers, today, field_name="items")
    await lock_user(session, user_id)
    await write_saved_travellers(session, user_id, travellers)
