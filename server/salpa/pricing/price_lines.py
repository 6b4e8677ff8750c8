"""The breakdown of a total, as it is stored and as travellers receive it."""

from salpa.core.language import Language
from salpa.core.schemas import ResponseSchema
from salpa.pricing.totals import Charge, PriceLineKind


class PriceLineBase(ResponseSchema):
    kind: PriceLineKind
    code: str | None
    """The board, the room's code or the extra's id."""
    quantity: int
    unit_cents: int
    amount_cents: int


class PriceLine(PriceLineBase):
    name: str | None
    """The name of the room or the extra."""


class StoredPriceLine(PriceLineBase):
    """A price line with its name in every language."""

    name: dict[str, str] | None


def create_price_line(
    kind: PriceLineKind,
    charge: Charge[int],
    code: str | None = None,
    name: dict[str, str] | None = None,
) -> StoredPriceLine:
    return StoredPriceLine(
        kind=kind,
        code=code,
        name=name,
        quantity=charge.quantity,
        unit_cents=charge.unit_cents,
        amount_cents=charge.amount_cents,
    )


def localize_price_line(line: StoredPriceLine, language: Language) -> PriceLine:
    return PriceLine(
        kind=line.kind,
        code=line.code,
        name=line.name[language] if line.name else None,
        quantity=line.quantity,
        unit_cents=line.unit_cents,
        amount_cents=line.amount_cents,
    )
