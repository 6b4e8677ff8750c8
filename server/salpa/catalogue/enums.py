"""The closed sets of the catalogue."""

from enum import StrEnum, auto


class Region(StrEnum):
    RED_SEA_EGYPT = auto()
    INDIAN_OCEAN = auto()
    CARIBBEAN = auto()
    CAPE_VERDE = auto()
    CANARIES_BALEARICS = auto()
    MEDITERRANEAN = auto()
    MOROCCO = auto()
    TUNISIA = auto()
    OMAN = auto()
    DUBAI = auto()
    ITALY = auto()


class DestinationLevel(StrEnum):
    COUNTRY = auto()
    LOCALITY = auto()
    RESORT = auto()


class Board(StrEnum):
    """Board types. The order defines the indexes of a departure's supplement array."""

    RO = "RO"
    BB = "BB"
    HB = "HB"
    FB = "FB"
    AI = "AI"


class Amenity(StrEnum):
    POOL = auto()
    PRIVATE_BEACH = auto()
    WIFI = auto()
    SPA = auto()
    KIDS_CLUB = auto()
    ENTERTAINMENT = auto()
    GYM = auto()
    DIVING = auto()
    WATER_SPORTS = auto()
    WATER_PARK = auto()
    AIR_CONDITIONING = auto()
    ACCESSIBLE = auto()


class Tag(StrEnum):
    DEAL = auto()
    LASTMINUTE = auto()
    FESTIVE = auto()


class FlightDirection(StrEnum):
    OUT = auto()
    BACK = auto()


class UnbookableReason(StrEnum):
    """Why an offer cannot be booked. Each value is also an error code."""

    FLIGHT_SOLD_OUT = auto()
    HOTEL_SOLD_OUT = auto()
    PARTY_TOO_LARGE = auto()
    SALES_CLOSED = auto()
    WITHDRAWN = auto()
    OPTION_UNAVAILABLE = auto()
