from datetime import timedelta

import pytest

from tests.fixtures.application import TODAY
from tests.fixtures.catalogue import DEPARTURE_DATE


async def test_calendar_has_the_lowest_price_of_each_date(client, catalogue):
    later_date = DEPARTURE_DATE + timedelta(days=3)
    await catalogue.add_departure(date=later_date, adult_cents=90_000)
    await catalogue.add_departure()
    await catalogue.add_departure(airport_iata="FCO", adult_cents=70_000)

    response = await client.get("/departures/calendar")

    assert response.json() == {
        "today": str(TODAY),
        "items": [
            {"date": str(DEPARTURE_DATE), "pricePerPersonCents": 70_000},
            {"date": str(later_date), "pricePerPersonCents": 90_000},
        ],
        "emptyReason": None,
    }


@pytest.mark.parametrize(
    ("criteria", "expected_reason"),
    [
        ({"region": "oman", "airports": "FCO"}, "no_departures"),
        ({"destinationId": "unknown"}, "no_departures"),
        ({"adultCount": 6, "airports": "MXP"}, "party"),
        ({"airports": "FCO", "nights": 7}, "airports"),
        ({"airports": "MXP", "nights": 14}, "nights"),
        ({"boards": "RO"}, "filters"),
        ({"minStars": 5}, "filters"),
        ({"maxPricePerPersonCents": 100}, "filters"),
        ({"destinationId": "egypt", "dateTo": str(TODAY + timedelta(days=5))}, "dates"),
    ],
)
async def test_empty_calendar_names_the_cause(client, catalogue, criteria, expected_reason):
    await catalogue.add_departure()

    calendar = (await client.get("/departures/calendar", params=criteria)).json()

    assert (calendar["items"], calendar["emptyReason"]) == ([], expected_reason)
