"""The travellers of one booking, and the rate that each of them pays."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta

from salpa.core.errors import ApiError, ErrorCode
from salpa.pricing.totals import RateCounts

MAX_PARTY_SIZE = 9
MAX_INFANT_AGE = 1
MAX_CHILD_RATE_AGE = 11
MAX_CHILD_AGE = 17


@dataclass(frozen=True)
class Party:
    adult_count: int
    child_ages: tuple[int, ...] = ()
    """Ages on the return date."""

    @property
    def traveller_count(self) -> int:
        """Everyone who counts towards the room's occupancy."""
        return self.adult_count + len(self.child_ages)

    @property
    def infant_count(self) -> int:
        return sum(age <= MAX_INFANT_AGE for age in self.child_ages)

    @property
    def seat_count(self) -> int:
        """The travellers who take a seat, and by whom the price per person divides."""
        return self.traveller_count - self.infant_count

    @property
    def rate_counts(self) -> RateCounts[int]:
        child_count = sum(MAX_INFANT_AGE < age <= MAX_CHILD_RATE_AGE for age in self.child_ages)
        return RateCounts(
            adult=self.seat_count - child_count, child=child_count, infant=self.infant_count
        )


def find_party_violation(party: Party) -> str | None:
    if party.adult_count < 1:
        return "A party requires at least one adult"
    if party.traveller_count > MAX_PARTY_SIZE:
        return f"The party has {party.traveller_count} travellers; the maximum is {MAX_PARTY_SIZE}"
    if any(not 0 <= age <= MAX_CHILD_AGE for age in party.child_ages):
        return f"childAges must be between 0 and {MAX_CHILD_AGE}"
    if party.infant_count > party.adult_count:
        return f"The party has more infants ({party.infant_count}) than adults"
    return None


def create_party(adult_count: int, child_ages: Iterable[int] = ()) -> Party:
    """Return the party, or raise `invalid_party`."""
    party = Party(adult_count, tuple(child_ages))
    if violation := find_party_violation(party):
        raise ApiError(ErrorCode.INVALID_PARTY, violation)
    return party


def compute_age(birth_date: date, on_date: date) -> int:
    return relativedelta(on_date, birth_date).years


def create_party_from_birth_dates(birth_dates: list[date], return_date: date) -> Party:
    """Return the party by age on `return_date`, or raise `invalid_party`."""
    if any(birth_date > return_date for birth_date in birth_dates):
        raise ApiError(ErrorCode.INVALID_PARTY, f"birthDates must not be after {return_date}")
    ages = [compute_age(birth_date, return_date) for birth_date in birth_dates]
    child_ages = [age for age in ages if age <= MAX_CHILD_AGE]
    return create_party(len(ages) - len(child_ages), child_ages)
