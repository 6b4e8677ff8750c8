"""The lists of bookings and favourites have their own tests, in their domains."""

import pytest

from tests.fixtures.catalogue import build_room, build_room_type
from tests.fixtures.database_activity import count_statements


async def add_resort(catalogue, size):
    """Add a resort with `size` room types, reviews and extras, and return its departure's id."""
    property_id, locality_id = f"hotel-{size}", f"bay-{size}"
    item_ids = list_item_ids(size)
    await catalogue.add_destination(id=locality_id)
    await catalogue.add_property(
        id=property_id,
        locality_id=locality_id,
        room_types=[build_room_type(code, 2) for code in item_ids],
    )
    for item_id in item_ids:
        await catalogue.add_review(id=item_id, property_id=property_id)
        await catalogue.add_extra(id=item_id, property_id=property_id)
    rooms = [build_room(code) for code in item_ids]
    return await catalogue.add_departure(
        property_id=property_id, nights=size, rooms=rooms, tags=["deal"]
    )


def list_item_ids(size):
    return [f"item-{size}-{index}" for index in range(size)]


@pytest.fixture
def count_at_two_sizes(catalogue, context):
    async def count_request_statements(send_request):
        return [
            await count_statements(context, send_request(size, await add_resort(catalogue, size)))
            for size in (1, 3)
        ]

    return count_request_statements


@pytest.mark.parametrize(
    "url",
    [
        "/departures",
        "/departures/calendar",
        "/departures/options",
        "/departures/{departure_id}",
        "/properties/hotel-{size}",
        "/home",
        "/destinations?query=coral",
        "/destinations/egypt",
        "/regions/red_sea_egypt",
    ],
)
async def test_read_has_a_constant_statement_count(client, count_at_two_sizes, url):
    small_count, large_count = await count_at_two_sizes(
        lambda size, departure_id: client.get(url.format(size=size, departure_id=departure_id))
    )

    assert small_count == large_count > 0


async def test_quote_has_a_constant_statement_count(client, count_at_two_sizes):
    def request_quote(size, departure_id):
        item_ids = list_item_ids(size)
        selection = {"roomCode": item_ids[0], "board": "HB", "extraIds": item_ids, "adultCount": 2}
        return client.post("/quotes", json={"departureId": departure_id, **selection})

    small_count, large_count = await count_at_two_sizes(request_quote)

    assert small_count == large_count > 0


async def test_assistant_has_a_constant_statement_count(client, count_at_two_sizes):
    small_count, large_count = await count_at_two_sizes(
        lambda *_: client.post("/assistant", json={"text": "Coral Bay a maggio da Milano"})
    )

    assert small_count == large_count > 0
