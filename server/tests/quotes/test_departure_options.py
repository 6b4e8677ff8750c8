from datetime import UTC, date, datetime

import pytest

from tests.fixtures.application import TODAY
from tests.fixtures.catalogue import build_flight, build_room


@pytest.fixture
def get_detail(client, catalogue):
    async def publish_and_get_departure(child_ages=(), **overrides):
        departure_id = await catalogue.add_departure(**overrides)
        params = {"adultCount": 2, "childAges": child_ages}
        return (await client.get(f"/departures/{departure_id}", params=params)).json()

    return publish_and_get_departure


def get_amounts(options, key):
    return {option[key]: option["amountCents"] for option in options}


async def test_every_option_is_priced_for_the_party(get_detail):
    detail = await get_detail(child_ages=[1, 5])

    assert get_amounts(detail["travellerLines"], "kind") == {
        "adult": 160_000,
        "child": 40_000,
        "infant": 9_000,
    }
    assert get_amounts(detail["boards"], "board") == {"HB": 0, "AI": 21_000}
    assert get_amounts(detail["rooms"], "code") == {"standard": 0, "family": 14_000}
    assert get_amounts(detail["extras"], "id") == {"insurance": 16_000}
    assert detail["payingTravellerCount"] == 3


@pytest.mark.parametrize(("child_ages", "room_code"), [([], "standard"), ([0], "family")])
async def test_defaults_are_the_cheapest_options_that_fit(get_detail, child_ages, room_code):
    detail = await get_detail(child_ages)

    assert (detail["defaultRoomCode"], detail["defaultBoard"]) == (room_code, "HB")


async def test_each_room_states_its_own_availability(get_detail):
    detail = await get_detail(rooms=[build_room(allotment=0), build_room("family", 14_000, 2)])

    rooms = [(room["availableCount"], room["unbookableReason"]) for room in detail["rooms"]]
    assert rooms == [(0, "hotel_sold_out"), (2, None)]
    assert detail["unbookableReason"] is None


async def test_extras_are_the_active_global_ones_and_those_of_the_property(get_detail, catalogue):
    await catalogue.add_property(id="other")
    await catalogue.add_extra(id="diving", property_id="coral-bay")
    await catalogue.add_extra(id="golf", property_id="other")
    await catalogue.add_extra(id="lounge", is_active=False)

    assert {extra["id"] for extra in (await get_detail())["extras"]} == {"diving", "insurance"}


@pytest.mark.parametrize(
    ("arguments", "reason"),
    [
        ({"seat_allotment": 1}, "flight_sold_out"),
        ({"seat_allotment": 2, "child_ages": [1]}, None),
        ({"rooms": [build_room(allotment=0)]}, "hotel_sold_out"),
        (
            {"rooms": [build_room(), build_room("family", 0, 0)], "child_ages": [5]},
            "hotel_sold_out",
        ),
        ({"child_ages": [3, 5, 7, 9]}, "party_too_large"),
        ({"date": TODAY}, "sales_closed"),
    ],
)
async def test_departure_states_why_the_party_cannot_book(get_detail, arguments, reason):
    assert (await get_detail(**arguments))["unbookableReason"] == reason


async def test_withdrawn_departure_still_shows_its_dates_and_flights(get_detail, catalogue):
    await catalogue.withdraw_departure(await catalogue.add_departure())

    detail = await get_detail()

    assert detail["unbookableReason"] == "withdrawn"
    assert (detail["date"], detail["returnDate"]) == ("2027-05-30", "2027-06-06")
    assert [leg["fromAirport"]["iata"] for leg in detail["flights"]] == ["MXP", "SSH"]


@pytest.mark.parametrize(("utc_hour", "reason"), [(21, None), (22, "sales_closed")])
async def test_sales_close_at_midnight_in_rome(get_detail, clock, utc_hour, reason):
    clock.set_now(datetime(2027, 5, 29, utc_hour, 30, tzinfo=UTC))

    assert (await get_detail())["unbookableReason"] == reason


async def test_flight_times_are_local_and_durations_cross_time_zones(get_detail):
    # Italy changes to summer time during the return flight; Egypt does not.
    flights = [
        build_flight("out", "2027-03-20T08:00", "2027-03-20T13:10"),
        build_flight("back", "2027-03-27T23:30", "2027-03-28T04:00"),
    ]

    legs = (await get_detail(date=date(2027, 3, 20), flights=flights))["flights"]

    assert [(leg["arrive"], leg["arrivalDayOffset"], leg["durationMinutes"]) for leg in legs] == [
        ("2027-03-20T13:10:00", 0, 250),
        ("2027-03-28T04:00:00", 1, 270),
    ]


async def test_party_with_more_infants_than_adults_is_refused(get_detail):
    assert (await get_detail(child_ages=[0, 0, 1]))["code"] == "invalid_party"
