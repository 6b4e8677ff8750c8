"""The structure of the TOML files under content/.

A record with `extra="allow"` passes its undeclared keys on to a staff input schema, which
validates them.
"""

from datetime import time
from typing import Annotated

from pydantic import BaseModel, Field

from dev.demo.dates import Weekday
from salpa.catalogue.enums import Board
from salpa.catalogue.field_types import LocalizedName, LocalizedText
from salpa.catalogue.staff_schemas import AirportInput, ExtraInput, RoomTypeInput, TermsInput


class DemoRecord(BaseModel, extra="allow"):
    id: str

    @property
    def staff_fields(self) -> dict[str, object]:
        return {"id": self.id, **(self.model_extra or {})}


class DemoDestination(DemoRecord):
    picture: str


class DemoReview(BaseModel, extra="forbid"):
    author_name: str
    score: float
    text: LocalizedText


class DemoProperty(DemoRecord):
    """A property. Its prices are for 7 nights at 100% of the season."""

    locality_id: str
    stars: int
    pictures: list[str]
    services: list[str]
    adult_price_euros: int
    board_supplement_euros: dict[Board, int]
    room_supplement_euros: dict[str, int]
    reviews: list[DemoReview]


class DemoExperience(DemoRecord):
    picture: str
    adult_price_euros: int
    closed_weekdays: frozenset[Weekday] = frozenset()
    closed_months: frozenset[int] = frozenset()


class DemoTour(DemoRecord):
    picture: str
    services: list[str]


class WeeklyFlight(BaseModel, extra="forbid"):
    """A round trip. Each time is local to the airport that the flight leaves from."""

    airport_iata: str
    weekday: Weekday
    out_time: time
    back_time: time
    duration_minutes: int
    night_counts: list[int]
    stops: int = 0


class Route(BaseModel, extra="forbid"):
    arrival_airport_iata: str
    carrier: str
    season: str
    flights: list[WeeklyFlight]


class DemoCatalogue(BaseModel, extra="forbid"):
    airports: list[AirportInput]
    destinations: list[DemoDestination]
    properties: list[DemoProperty]
    room_types: list[RoomTypeInput]
    services: dict[str, LocalizedName]
    extras: list[ExtraInput]
    terms: TermsInput
    experiences: list[DemoExperience]
    tours: list[DemoTour]
    seasons: dict[str, Annotated[list[int], Field(min_length=12, max_length=12)]]
    routes: dict[str, Route]
    """By locality id."""
