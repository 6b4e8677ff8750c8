from datetime import timedelta

import pytest
from sqlalchemy import event, func, select

from salpa.catalogue.departures import load_departure
from salpa.catalogue.models import Departure
from salpa.catalogue.publishing.departures import publish_departures
from salpa.core.errors import ApiError
from tests.fixtures.catalogue import (
    DEPARTURE_DATE,
    build_batch,
    build_departure_input,
    build_flight,
    build_room,
    get_error_fields,
)

OUTBOUND_FLIGHT, RETURN_FLIGHT = build_departure_input().flights
BASE_BOARD = {"board": "HB", "supplement_cents": 0}


def build_daily_departures(count):
    return [build_departure_input(DEPARTURE_DATE + timedelta(days=day)) for day in range(count)]


def replace_outbound_flight(depart, arrive):
    return {"flights": [build_flight("out", depart, arrive), RETURN_FLIGHT]}


async def get_refused_fields(catalogue, *inputs):
    with pytest.raises(ApiError) as refusal:
        await catalogue.add_departures(list(inputs))
    return [error.field for error in refusal.value.body.field_errors]


async def test_repeated_items_keep_their_ids(catalogue):
    inputs = build_daily_departures(3)
    first_id, second_id = await catalogue.add_departures(inputs[:2])

    result = await catalogue.run_service(publish_departures, inputs[::-1])

    assert result.departure_ids == [second_id + 1, second_id, first_id]
    assert (result.created_count, result.updated_count) == (1, 2)


async def test_republishing_replaces_prices_and_rooms(catalogue, session):
    departure_id = await catalogue.add_departure()

    await catalogue.add_departure(adult_cents=90_000, rooms=[build_room("family")])

    departure = await load_departure(session, departure_id)
    assert (departure.adult_cents, list(departure.rooms_by_code)) == (90_000, ["family"])


async def test_republishing_keeps_sold_seats_and_rooms(catalogue, session):
    departure_id = await catalogue.add_departure()
    await catalogue.reserve_room(departure_id)

    await catalogue.add_departure(rooms=[build_room(allotment=4)])

    departure = await load_departure(session, departure_id)
    assert (departure.sold_seat_count, departure.rooms[0].available_count) == (2, 3)


async def test_result_lists_only_the_departures_whose_flights_changed(catalogue):
    delayed_id = await catalogue.add_departure()
    await catalogue.add_departure(nights=14)
    inputs = [
        build_departure_input(**replace_outbound_flight("2027-05-30T10:00", "2027-05-30T15:10")),
        build_departure_input(nights=14, adult_cents=70_000),
        build_departure_input(nights=10),
    ]

    result = await catalogue.run_service(publish_departures, inputs)

    assert result.flight_changed_departure_ids == [delayed_id]


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"seat_allotment": 1}, "items.0.seatAllotment"),
        ({"rooms": [build_room("family"), build_room(allotment=0)]}, "items.0.rooms.1.allotment"),
        ({"rooms": [build_room("family")]}, "items.0.rooms"),
    ],
)
async def test_allotment_cannot_go_below_the_number_sold(catalogue, overrides, field):
    await catalogue.reserve_room(await catalogue.add_departure())

    assert await get_refused_fields(catalogue, build_departure_input(**overrides)) == [field]


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"property_id": "unknown"}, "propertyId"),
        ({"airport_iata": "XXX"}, "airportIata"),
        ({"arrival_airport_iata": "XXX"}, "arrivalAirportIata"),
        ({"arrival_airport_iata": "MXP"}, "arrivalAirportIata"),
        ({"rooms": [build_room("suite")]}, "rooms.0.code"),
        ({"rooms": [build_room(), build_room()]}, "rooms.1.code"),
        ({"boards": [BASE_BOARD, BASE_BOARD]}, "boards.1.board"),
        ({"boards": [{"board": "AI", "supplement_cents": 100}]}, "boards"),
        ({"flights": [RETURN_FLIGHT, OUTBOUND_FLIGHT]}, "flights"),
        ({"nights": 10, "flights": [OUTBOUND_FLIGHT, RETURN_FLIGHT]}, "flights.1.depart"),
        (replace_outbound_flight("2027-05-31T08:00", "2027-05-31T13:10"), "flights.0.depart"),
        (replace_outbound_flight("2027-05-30T08:00", "2027-05-30T08:30"), "flights.0.arrive"),
    ],
)
async def test_error_names_the_item_and_the_field(catalogue, overrides, field):
    inputs = [build_departure_input(nights=14), build_departure_input(**overrides)]

    assert await get_refused_fields(catalogue, *inputs) == [f"items.1.{field}"]


async def test_flight_without_a_time_of_day_is_refused(catalogue, staff_client):
    body = build_batch(build_departure_input())
    body["items"][0]["flights"][0]["depart"] = str(DEPARTURE_DATE)

    response = await staff_client.put("/staff/departures", json=body)

    assert get_error_fields(response) == ["items.0.flights.0.depart"]


async def test_batch_with_a_duplicate_publishes_nothing(catalogue, session):
    inputs = [*build_daily_departures(2), build_departure_input()]

    assert await get_refused_fields(catalogue, *inputs) == ["items.2"]
    assert await session.scalar(select(func.count(Departure.id))) == 0


async def test_statement_count_does_not_depend_on_the_batch_size(catalogue, session):
    statements = []
    event.listen(session.sync_session, "do_orm_execute", statements.append)
    await publish_departures(session, build_daily_departures(1))
    single_item_statement_count = len(statements)
    statements.clear()

    await publish_departures(session, build_daily_departures(1_000))

    assert len(statements) == single_item_statement_count
