"""The actor of a booking operation, for access control and the history."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from salpa.accounts.dependencies import CurrentUser, StaffUser
from salpa.bookings.enums import ActorRole


@dataclass(frozen=True)
class Actor:
    role: ActorRole
    user_id: UUID | None = None


GATEWAY_ACTOR = Actor(ActorRole.GATEWAY)
SYSTEM_ACTOR = Actor(ActorRole.SYSTEM)


async def get_traveller_actor(user: CurrentUser) -> Actor:
    return Actor(ActorRole.TRAVELLER, user.id)


async def get_staff_actor(user: StaffUser) -> Actor:
    return Actor(ActorRole.STAFF, user.id)


TravellerActor = Annotated[Actor, Depends(get_traveller_actor)]
StaffActor = Annotated[Actor, Depends(get_staff_actor)]
