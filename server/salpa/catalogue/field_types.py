"""The base class and the bounded field types of catalogue inputs."""

from datetime import datetime
from functools import cache
from typing import Annotated, TypeVar
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    NaiveDatetime,
    StrictInt,
    StringConstraints,
)

from salpa.core.schemas import (
    MAX_CENTS,
    MAX_PAGE_SIZE,
    LongText,
    PageOffset,
    PageSize,
    Schema,
    ShortText,
)
from salpa.pricing.party import MAX_CHILD_AGE, MAX_PARTY_SIZE

MAX_BATCH_SIZE = 1_000
MAX_NIGHT_COUNT = 60
MAX_LIST_LENGTH = 50
# A lower adult rate is a price typed in euros: 850 would sell the holiday for 8.50.
MIN_ADULT_RATE_CENTS = 5_000
# Nine travellers at this rate and supplement still have a total below MAX_CENTS.
MAX_UNIT_PRICE_CENTS = 5_000_000

Item = TypeVar("Item")

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError(f"{name!r} is not an IANA time zone, such as 'Europe/Rome'")
    return name


def require_time_of_day(value: object) -> object:
    """Refuse a date alone, which Pydantic would read as midnight."""
    if isinstance(value, str) and ":" not in value:
        raise ValueError("must be a date and a time, such as '2027-06-12T07:10'")
    return value


class StaffInput(Schema):
    model_config = ConfigDict(extra="forbid")


class StaffFilter(StaffInput):
    """The query of a staff list. Ignoring a misspelled filter would return every row."""

    limit: PageSize = MAX_PAGE_SIZE
    offset: PageOffset = 0


class LocalizedName(StaffInput):
    it: ShortText
    en: ShortText


class LocalizedText(StaffInput):
    it: LongText
    en: LongText


BatchItems = Annotated[list[Item], Field(min_length=1, max_length=MAX_BATCH_SIZE)]
ShortList = Annotated[list[Item], Field(max_length=MAX_LIST_LENGTH)]
RequiredShortList = Annotated[list[Item], Field(min_length=1, max_length=MAX_LIST_LENGTH)]

AdultCount = Annotated[int, Field(ge=1, le=MAX_PARTY_SIZE)]
ChildAges = Annotated[
    list[Annotated[int, Field(ge=0, le=MAX_CHILD_AGE)]], Field(max_length=MAX_PARTY_SIZE - 1)
]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
IataCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
LocalDateTime = Annotated[
    NaiveDatetime,
    Field(ge=datetime.fromisoformat("2000-01-01"), le=datetime.fromisoformat("2101-01-01")),
    BeforeValidator(require_time_of_day),
]
Longitude = Annotated[float, Field(ge=-180, le=180)]
NightCount = Annotated[int, Field(ge=1, le=MAX_NIGHT_COUNT)]
PictureId = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]
RoomCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,40}$")]
Score = Annotated[float, Field(ge=0, le=10)]
TimeZoneName = Annotated[ShortText, AfterValidator(validate_time_zone)]

# A lax integer would read 850.00 (euros) as 850 cents, and the Italian 1.000 as 1.
Allotment = Annotated[StrictInt, Field(ge=0, le=100_000)]
ReviewCount = Annotated[StrictInt, Field(ge=0, le=1_000_000)]
UnitCents = Annotated[StrictInt, Field(ge=0, le=MAX_UNIT_PRICE_CENTS)]
AdultRateCents = Annotated[StrictInt, Field(ge=MIN_ADULT_RATE_CENTS, le=MAX_UNIT_PRICE_CENTS)]
StaffCents = Annotated[StrictInt, Field(ge=0, le=MAX_CENTS)]
