from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from salpa.context import ReadSession
from salpa.core.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"]


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def check_health(session: ReadSession) -> Health:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")
