"""Feeds catalogue rows to the price formula."""

from collections.abc import Sequence

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Extra
from salpa.pricing.party import Party
from salpa.pricing.price_lines import StoredPriceLine, create_price_line
from salpa.pricing.totals import Charge, PriceLineKind, UnitPrices, compute_extra_charge
from salpa.quotes.offerings import DepartureOffering

TRAVELLER_LINE_KINDS = (PriceLineKind.ADULT, PriceLineKind.CHILD, PriceLineKind.INFANT)

SELECT_EXTRAS = (
    select(Extra)
    .where(
        Extra.is_active,
        or_(Extra.property_id.is_(None), Extra.property_id == bindparam("property_id")),
    )
    .order_by(Extra.price_cents, Extra.id)
)


async def load_offered_extras(
    session: AsyncSession, departure: DepartureOffering
) -> Sequence[Extra]:
    return (await session.scalars(SELECT_EXTRAS, {"property_id": departure.property_id})).all()


def get_unit_prices(
    departure: DepartureOffering, board_supplement_cents: int = 0, room_supplement_cents: int = 0
) -> UnitPrices[int]:
    return UnitPrices(
        adult_cents=departure.adult_cents,
        child_cents=departure.child_cents,
        infant_cents=departure.infant_cents,
        board_supplement_cents=board_supplement_cents,
        room_supplement_cents=room_supplement_cents,
    )


def price_extra(extra: Extra, party: Party) -> Charge[int]:
    return compute_extra_charge(party.traveller_count, extra.price_cents, extra.per)


def build_traveller_lines(charges: dict[PriceLineKind, Charge[int]]) -> list[StoredPriceLine]:
    return [
        create_price_line(kind, charges[kind])
        for kind in TRAVELLER_LINE_KINDS
        if charges[kind].quantity
    ]
