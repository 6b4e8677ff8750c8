"""Makes a repeated request return the resource that the first one produced."""

from dataclasses import asdict, dataclass
from hashlib import sha256
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Header
from pydantic_core import to_json
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.bookings.models import IdempotencyRecord
from salpa.core.errors import ApiError, ErrorCode

IdempotencyKeyHeader = Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,200}$")]
Operation = Literal["booking", "payment"]

INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)


@dataclass(frozen=True)
class RequestFingerprint:
    user_id: UUID
    operation: Operation
    key: str
    request_hash: str


def create_fingerprint(
    user_id: UUID, operation: Operation, key: str, *request_parts: object
) -> RequestFingerprint:
    return RequestFingerprint(user_id, operation, key, sha256(to_json(request_parts)).hexdigest())


def create_conflict_error(fingerprint: RequestFingerprint) -> ApiError:
    message = f"Idempotency-Key {fingerprint.key} was used with a different request"
    return ApiError(ErrorCode.IDEMPOTENCY_CONFLICT, message)


async def find_resource_id(session: AsyncSession, fingerprint: RequestFingerprint) -> UUID | None:
    """Return the id that an earlier, equal request produced, or raise `idempotency_conflict`."""
    primary_key = (fingerprint.user_id, fingerprint.operation, fingerprint.key)
    record = await session.get(IdempotencyRecord, primary_key)
    if record is None:
        return None
    if record.request_hash != fingerprint.request_hash:
        raise create_conflict_error(fingerprint)
    return record.resource_id


async def save_resource_id(
    session: AsyncSession, fingerprint: RequestFingerprint, resource_id: UUID
) -> None:
    # Equal requests wait for the same row lock, so only a different one can hold the key here.
    if not await session.scalar(INSERT_RECORD, {**asdict(fingerprint), "resource_id": resource_id}):
        raise create_conflict_error(fingerprint)
