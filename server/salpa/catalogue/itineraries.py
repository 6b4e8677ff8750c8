"""Reads properties and flights for long lists as plain rows, several times faster than objects."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from salpa.catalogue.departures import HAS_REQUESTED_ID
from salpa.catalogue.models import Airport, Departure, Destination, Property

ArrivalAirport = aliased(Airport, name="arrival_airports")
Country = aliased(Destination, name="countries")

# The attributes that build_property_summary reads.
PROPERTY_SUMMARY_COLUMNS: tuple[Any, ...] = (
    Property.id,
    Property.name,
    Property.stars,
    Property.rating,
    Property.review_count,
    Property.area,
    Property.address,
    Property.latitude,
    Property.longitude,
    Property.italian_resort,
    Property.photo_ids[1:1].label("photo_ids"),
    Property.locality_id,
    Destination.name.label("locality_name"),
    Destination.region,
    Country.id.label("country_id"),
    Country.name.label("country_name"),
    Country.country_code,
)


def join_property_summary(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Join the tables of PROPERTY_SUMMARY_COLUMNS to `statement`, which reads departures."""
    return (
        statement.join(Departure.property)
        .join(Property.locality)
        .join(Destination.parent.of_type(Country))
    )


def create_airport_bundle(name: str, airport: type[Airport]) -> Bundle[Any]:
    return Bundle(
        name, airport.iata, airport.name, airport.short_name, airport.city, airport.time_zone
    )


SELECT_ITINERARIES = join_property_summary(
    select(
        Departure.id,
        Departure.nights,
        Departure.flights,
        Bundle("property", *PROPERTY_SUMMARY_COLUMNS, Property.beach, Property.amenities),
        create_airport_bundle("airport", Airport),
        create_airport_bundle("arrival_airport", ArrivalAirport),
    )
    .join(Departure.airport)
    .join(Departure.arrival_airport.of_type(ArrivalAirport))
    .where(HAS_REQUESTED_ID)
)


async def load_itineraries(session: AsyncSession, departure_ids: Iterable[int]) -> dict[int, Any]:
    """Return rows, by id, with the Departure attributes that describe the hotel and flights."""
    rows = await session.execute(SELECT_ITINERARIES, {"departure_ids": list(departure_ids)})
    return {row.id: row for row in rows}
