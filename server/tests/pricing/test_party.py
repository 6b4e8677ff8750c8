from datetime import date

import pytest

from salpa.core.errors import ApiError
from salpa.pricing.party import Party, create_party, create_party_from_birth_dates
from salpa.pricing.totals import RateCounts

RETURN_DATE = date(2027, 8, 17)
ADULT_BIRTH_DATE = date(1985, 1, 1)


@pytest.mark.parametrize(
    ("age", "expected"),
    [
        (0, RateCounts(adult=1, child=0, infant=1)),
        (1, RateCounts(adult=1, child=0, infant=1)),
        (2, RateCounts(adult=1, child=1, infant=0)),
        (11, RateCounts(adult=1, child=1, infant=0)),
        (12, RateCounts(adult=2, child=0, infant=0)),
        (17, RateCounts(adult=2, child=0, infant=0)),
    ],
)
def test_age_selects_the_rate(age, expected):
    assert create_party(1, [age]).rate_counts == expected


def test_infant_counts_towards_occupancy_but_takes_no_seat():
    party = create_party(2, [1, 5])

    assert (party.traveller_count, party.seat_count) == (4, 3)


def test_nine_travellers_with_one_infant_per_adult_are_valid():
    assert create_party(4, [0, 0, 1, 1, 5]).traveller_count == 9


@pytest.mark.parametrize(
    ("adult_count", "child_ages", "message"),
    [
        (0, [15], "at least one adult"),
        (8, [0, 5], "the maximum is 9"),
        (1, [0, 1, 16], "more infants"),
        (1, [18], "between 0 and 17"),
        (1, [-1], "between 0 and 17"),
    ],
)
def test_invalid_party_names_the_broken_rule(adult_count, child_ages, message):
    with pytest.raises(ApiError, match=message):
        create_party(adult_count, child_ages)


@pytest.mark.parametrize(
    ("birth_date", "expected"),
    [
        (date(2025, 8, 18), Party(1, (1,))),
        (date(2025, 8, 17), Party(1, (2,))),
        (date(2009, 8, 18), Party(1, (17,))),
        (date(2009, 8, 17), Party(2)),
    ],
)
def test_age_is_counted_on_the_return_date(birth_date, expected):
    assert create_party_from_birth_dates([birth_date, ADULT_BIRTH_DATE], RETURN_DATE) == expected


def test_birth_date_after_the_return_date_is_refused():
    with pytest.raises(ApiError, match="birthDates"):
        create_party_from_birth_dates([ADULT_BIRTH_DATE, date(2027, 8, 18)], RETURN_DATE)
