from datetime import timedelta

from tests.favourites.builders import add_departures, build_favourite
from tests.fixtures.application import NOW, TODAY
from tests.fixtures.catalogue import build_room, build_text
from tests.fixtures.database_activity import record_statements


async def price_favourites(client, favourites):
    response = await client.post("/favourites/prices", json={"items": list(favourites)})
    assert response.status_code == 200, response.text
    return response.json()


async def price_favourite(client, departure_id, **overrides):
    result = await price_favourites(client, [build_favourite(departure_id, **overrides)])
    return result["items"][0]


async def test_guest_gets_the_prices_of_the_saved_party_room_and_board(client, catalogue):
    departure_id = await catalogue.add_departure()

    item = await price_favourite(
        client, departure_id, childAges=[1, 5], roomCode="family", board="AI"
    )

    assert item["totalCents"] == 244_000
    assert item["pricePerPersonCents"] == 81_334
    assert item["depositCents"] == 61_000
    assert item["unbookableReason"] is None


async def test_favourite_repeats_the_search_offer(client, catalogue):
    item = await price_favourite(client, await catalogue.add_departure(tags=["deal"]))

    [offer] = (await client.get("/departures")).json()["items"]

    assert {name: item[name] for name in offer} == offer


async def test_favourite_has_the_rows_of_the_comparison(client, catalogue):
    await catalogue.add_property(beach=build_text("Sabbia fine.", "Fine sand."))

    item = await price_favourite(client, await catalogue.add_departure())

    assert (item["beach"], item["amenities"]) == ("Sabbia fine.", ["pool", "wifi"])
    assert [flight["toAirport"]["iata"] for flight in item["flights"]] == ["SSH", "MXP"]


async def test_price_change_appears(client, catalogue):
    departure_id = await catalogue.add_departure()
    await price_favourite(client, departure_id)
    await catalogue.add_departure(adult_cents=74_000)

    assert (await price_favourite(client, departure_id))["totalCents"] == 148_000


async def test_sell_out_appears_with_its_reason(client, catalogue):
    departure_id = await catalogue.add_departure(rooms=[build_room(allotment=1)])
    await catalogue.reserve_room(departure_id)

    item = await price_favourite(client, departure_id)

    assert (item["unbookableReason"], item["availableRoomCount"]) == ("hotel_sold_out", 0)


async def test_sold_out_room_with_an_alternative_is_not_a_sold_out_hotel(client, catalogue):
    rooms = [build_room(allotment=0), build_room("family")]

    item = await price_favourite(client, await catalogue.add_departure(rooms=rooms))

    assert item["unbookableReason"] == "option_unavailable"


async def test_departed_favourite_stays_with_its_reason(client, catalogue, clock):
    departure_id = await catalogue.add_departure()
    clock.set_now(NOW + timedelta(days=100))

    assert (await price_favourite(client, departure_id))["unbookableReason"] == "sales_closed"


async def test_board_that_is_no_longer_offered_has_no_price(client, catalogue):
    item = await price_favourite(client, await catalogue.add_departure(), board="FB")

    assert (item["unbookableReason"], item["totalCents"]) == ("option_unavailable", None)


async def test_departure_under_30_days_away_has_no_deposit(client, catalogue):
    departure_id = await catalogue.add_departure(date=TODAY + timedelta(days=29))

    assert (await price_favourite(client, departure_id))["depositCents"] is None


async def test_unknown_departure_does_not_fail_the_rest(client, catalogue):
    known_id = await catalogue.add_departure()

    result = await price_favourites(client, map(build_favourite, [known_id + 1, known_id]))

    assert [item["departureId"] for item in result["items"]] == [known_id]
    assert result["unknownDepartureIds"] == [known_id + 1]


async def test_200_favourites_take_as_many_statements_as_one(client, catalogue, context):
    favourites = [build_favourite(key) for key in await add_departures(catalogue, 200)]
    statements = record_statements(context)
    await price_favourites(client, favourites[:1])
    expected_count = len(statements)
    statements.clear()

    result = await price_favourites(client, favourites)

    assert len(result["items"]) == 200
    assert len(statements) == expected_count > 0
