"""Single-statement questions about the offers that match some criteria."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import TypeVar

from sqlalchemy import SQLColumnExpression, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.assistant.place_catalogue import PlaceCatalogue
from salpa.catalogue.models import Departure, Property
from salpa.pricing.totals import compute_price_per_person_cents
from salpa.search.conditions import (
    build_total,
    list_departure_conditions,
    list_property_conditions,
    list_search_conditions,
)
from salpa.search.criteria import SearchCriteria
from salpa.search.filters import create_search_filter

Value = TypeVar("Value")


@dataclass(frozen=True)
class MatchProbe:
    session: AsyncSession
    catalogue: PlaceCatalogue
    today: date

    async def has_match(self, criteria: SearchCriteria) -> bool:
        search_filter = create_search_filter(criteria, self.today)
        statement = select(exists().where(*list_search_conditions(search_filter.key)))
        return bool(await self.session.scalar(statement, search_filter.parameters))

    async def list_departure_values(
        self, column: SQLColumnExpression[Value], criteria: SearchCriteria
    ) -> Sequence[Value]:
        """Return the distinct values of `column` among the matching departures, ascending."""
        search_filter = create_search_filter(criteria, self.today)
        conditions = list_search_conditions(search_filter.key)
        statement = select(column).where(*conditions).distinct().order_by(column)
        return (await self.session.scalars(statement, search_filter.parameters)).all()

    async def list_property_values(
        self, column: SQLColumnExpression[Value], criteria: SearchCriteria
    ) -> Sequence[Value]:
        """Return the value of `column` for each matching property."""
        search_filter = create_search_filter(criteria, self.today)
        has_departure = exists().where(
            Departure.property_key == Property.key, *list_departure_conditions(search_filter.key)
        )
        statement = select(column).where(
            *list_property_conditions(search_filter.key), has_departure
        )
        return (await self.session.scalars(statement, search_filter.parameters)).all()

    async def find_lowest_price_cents(self, criteria: SearchCriteria) -> int | None:
        search_filter = create_search_filter(criteria, self.today)
        lowest_total = select(func.min(build_total(search_filter.key)))
        total_cents = await self.session.scalar(
            lowest_total.where(*list_search_conditions(search_filter.key)), search_filter.parameters
        )
        if total_cents is None:
            return None
        return compute_price_per_person_cents(total_cents, search_filter.party.seat_count)
