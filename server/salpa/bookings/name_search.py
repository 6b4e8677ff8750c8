"""Matches travellers' names without case, accents, apostrophes, hyphens or spaces."""

import re
import unicodedata

from sqlalchemy import ColumnElement, and_, func

from salpa.bookings.models import Booking

ACCENTS_AND_SEPARATORS_PATTERN = re.compile("[\u0300-\u036f'’ -]")
# An index entry holds at most 2,704 bytes, and a character takes up to 4.
MAX_FOLDED_NAMES_LENGTH = 600


def fold_name(name: str) -> str:
    return ACCENTS_AND_SEPARATORS_PATTERN.sub("", unicodedata.normalize("NFD", name)).lower()


def fold_traveller_names(booking: Booking) -> str:
    names = [name for item in booking.travellers for name in (item.first_name, item.last_name)]
    return " ".join(map(fold_name, names))[:MAX_FOLDED_NAMES_LENGTH]


def build_name_condition(name: str) -> ColumnElement[bool]:
    """Match the bookings whose travellers' names contain every word of `name`."""
    return and_(*(func.strpos(Booking.folded_names, fold_name(word)) > 0 for word in name.split()))
