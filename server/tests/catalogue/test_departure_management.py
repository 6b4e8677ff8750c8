from datetime import date

import pytest

from salpa.catalogue.departures import load_departure
from tests.fixtures.catalogue import get_error_fields


@pytest.fixture
async def departure_id(catalogue):
    return await catalogue.add_departure()


@pytest.fixture
def change_prices(staff_client, departure_id):
    return lambda body: staff_client.patch(f"/staff/departures/{departure_id}/prices", json=body)


async def test_price_change_leaves_omitted_prices(change_prices, staff_client, departure_id):
    await change_prices({"infantCents": 0, "boards": [{"board": "AI", "supplementCents": 5_000}]})

    departure = (await staff_client.get(f"/staff/departures/{departure_id}")).json()
    assert (departure["adultCents"], departure["infantCents"]) == (80_000, 0)
    assert [board["supplementCents"] for board in departure["boards"]] == [0, 5_000]


async def test_room_price_change_updates_the_search_columns(change_prices, session, departure_id):
    await change_prices({"rooms": [{"code": "standard", "supplementCents": 20_000}]})

    departure = await load_departure(session, departure_id)
    assert departure.room_supplement_cents_by_party_size == [14_000] * 5


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"adultPrice": 70_000}, "adultPrice"),
        ({"boards": [{"board": "RO", "supplementCents": 0}]}, "boards.0.board"),
        ({"boards": [{"board": "HB", "supplementCents": 100}]}, "boards"),
        ({"rooms": [{"code": "suite", "supplementCents": 0}]}, "rooms.0.code"),
    ],
)
async def test_invalid_price_change_names_the_field(change_prices, body, field):
    assert get_error_fields(await change_prices(body)) == [field]


async def test_restored_departure_is_on_sale_again(catalogue, staff_client, session, departure_id):
    await catalogue.withdraw_departure(departure_id)
    assert not (await load_departure(session, departure_id)).is_bookable

    await staff_client.delete(f"/staff/departures/{departure_id}/withdrawal")

    assert (await load_departure(session, departure_id)).is_bookable


async def test_list_shows_ids_and_sold_counts(catalogue, staff_client, departure_id):
    await catalogue.reserve_room(departure_id, "family", 3)

    [departure] = (await staff_client.get("/staff/departures")).json()["items"]

    assert (departure["id"], departure["soldSeatCount"]) == (departure_id, 3)
    assert [room["soldCount"] for room in departure["rooms"]] == [0, 1]


@pytest.mark.parametrize(
    ("params", "expected_dates"),
    [
        ({}, ["2027-04-01", "2027-05-30"]),
        ({"propertyId": "other"}, ["2027-04-01"]),
        ({"airportIata": "mxp"}, ["2027-05-30"]),
        ({"dateFrom": "2027-05-30"}, ["2027-05-30"]),
        ({"dateTo": "2027-04-01"}, ["2027-04-01"]),
        ({"isWithdrawn": True}, ["2027-05-30"]),
        ({"isWithdrawn": False}, ["2027-04-01"]),
        ({"limit": 1, "offset": 1}, ["2027-05-30"]),
    ],
)
async def test_list_applies_filters(catalogue, staff_client, departure_id, params, expected_dates):
    await catalogue.withdraw_departure(departure_id)
    await catalogue.add_property(id="other")
    await catalogue.add_departure(property_id="other", airport_iata="FCO", date=date(2027, 4, 1))

    page = (await staff_client.get("/staff/departures", params=params)).json()

    assert [item["date"] for item in page["items"]] == expected_dates


@pytest.mark.parametrize("euros", [850, 8500.00])
async def test_price_typed_in_euros_is_refused(change_prices, euros):
    assert get_error_fields(await change_prices({"adultCents": euros})) == ["adultCents"]
