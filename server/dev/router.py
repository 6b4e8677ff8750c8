"""The /dev endpoints, which inspect and control the stand-ins."""

from datetime import UTC, datetime

from fastapi import APIRouter
from pydantic import AwareDatetime

from dev.clock import AdjustableClock
from dev.faults import FaultList
from dev.mailer import MemoryMailer
from salpa.accounts.users import normalize_email
from salpa.core.schemas import Schema
from salpa.integrations.mailer import Email


class Mailbox(Schema):
    items: list[Email]
    """Newest first."""


class ClockSetting(Schema):
    now: AwareDatetime | None
    """Null returns to the system time."""


def create_dev_router(clock: AdjustableClock, mailer: MemoryMailer, faults: FaultList) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["dev"])

    @router.get("/mailbox")
    async def read_mailbox(email: str) -> Mailbox:
        recipient = normalize_email(email)
        return Mailbox(items=[item for item in mailer.emails[::-1] if item.recipient == recipient])

    @router.put("/clock")
    async def set_clock(body: ClockSetting) -> ClockSetting:
        clock.set_now(body.now or datetime.now(UTC))
        return ClockSetting(now=clock.get_now())

    @router.put("/faults")
    async def replace_faults(body: FaultList) -> FaultList:
        """Replace the active faults. An empty list clears them."""
        faults.items = body.items
        return faults

    return router
