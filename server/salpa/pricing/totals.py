"""The price formula.

It uses only + and *, so it computes a quote from integers and builds the search's SQL
expression from columns and bind parameters.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import reduce
from operator import add, attrgetter
from typing import Generic, TypeVar

from sqlalchemy import SQLColumnExpression

Operand = TypeVar("Operand", int, SQLColumnExpression[int])


class PriceLineKind(StrEnum):
    ADULT = auto()
    CHILD = auto()
    INFANT = auto()
    BOARD = auto()
    ROOM = auto()
    EXTRA = auto()


class ExtraUnit(StrEnum):
    PERSON = auto()
    BOOKING = auto()


@dataclass(frozen=True)
class RateCounts(Generic[Operand]):
    """The number of travellers who pay each rate."""

    adult: Operand
    child: Operand
    infant: Operand


@dataclass(frozen=True)
class UnitPrices(Generic[Operand]):
    adult_cents: Operand
    child_cents: Operand
    infant_cents: Operand
    board_supplement_cents: Operand
    room_supplement_cents: Operand


@dataclass(frozen=True)
class Charge(Generic[Operand]):
    quantity: Operand | int
    unit_cents: Operand

    @property
    def amount_cents(self) -> Operand:
        return self.unit_cents * self.quantity


def compute_package_charges(
    counts: RateCounts[Operand], prices: UnitPrices[Operand]
) -> dict[PriceLineKind, Charge[Operand]]:
    """Return the compulsory charges, which are everything but the extras."""
    return {
        PriceLineKind.ADULT: Charge(counts.adult, prices.adult_cents),
        PriceLineKind.CHILD: Charge(counts.child, prices.child_cents),
        PriceLineKind.INFANT: Charge(counts.infant, prices.infant_cents),
        PriceLineKind.BOARD: Charge(counts.adult + counts.child, prices.board_supplement_cents),
        PriceLineKind.ROOM: Charge(1, prices.room_supplement_cents),
    }


def compute_extra_charge(traveller_count: int, price_cents: int, per: ExtraUnit) -> Charge[int]:
    return Charge(traveller_count if per is ExtraUnit.PERSON else 1, price_cents)


def compute_total_cents(
    counts: RateCounts[Operand],
    prices: UnitPrices[Operand],
    extra_charges: Iterable[Charge[Operand]] = (),
) -> Operand:
    charges = [*compute_package_charges(counts, prices).values(), *extra_charges]
    total_cents: Operand = reduce(add, map(attrgetter("amount_cents"), charges))
    return total_cents


def divide_rounding_up(dividend: int, divisor: int) -> int:
    return -(-dividend // divisor)


def compute_price_per_person_cents(total_without_extras_cents: int, seat_count: int) -> int:
    return divide_rounding_up(total_without_extras_cents, seat_count)
