from datetime import UTC, datetime, timedelta

import pytest

from tests.fixtures.application import TODAY
from tests.fixtures.catalogue import DEPARTURE_DATE, build_room


async def search_offers(client, **criteria):
    response = await client.get("/departures", params=criteria)
    assert response.status_code == 200, response.text
    return response.json()["items"]


async def search_property_ids(client, **criteria):
    return [offer["property"]["id"] for offer in await search_offers(client, **criteria)]


async def add_offer(catalogue, property_id, adult_cents=80_000, **property_fields):
    await catalogue.add_property(id=property_id, **property_fields)
    await catalogue.add_departure(property_id=property_id, adult_cents=adult_cents)


async def test_offer_has_the_fields_of_a_card_in_the_requested_language(client, catalogue):
    departure_id = await catalogue.add_departure(tags=["deal"])
    await catalogue.reserve_room(departure_id)
    client.headers["Accept-Language"] = "en"

    [offer] = await search_offers(client)

    summary = offer.pop("property")
    assert (summary["name"], summary["countryName"]) == ("Coral Bay", "Egypt")
    assert offer == {
        "departureId": departure_id,
        "date": str(DEPARTURE_DATE),
        "nights": 7,
        "airportIata": "MXP",
        "airportShortName": "Malpensa",
        "roomCode": "standard",
        "roomName": "Standard room",
        "board": "HB",
        "tags": ["deal"],
        "availableRoomCount": 9,
        "pricePerPersonCents": 80_000,
        "totalCents": 160_000,
    }


async def test_property_appears_once_with_its_cheapest_departure(client, catalogue):
    await catalogue.add_departure()
    cheapest_id = await catalogue.add_departure(airport_iata="FCO", adult_cents=70_000)

    assert [offer["departureId"] for offer in await search_offers(client)] == [cheapest_id]


async def test_sold_out_room_is_replaced_by_the_next_cheapest(client, catalogue):
    rooms = [build_room(allotment=1), build_room("family", 14_000)]
    await catalogue.reserve_room(await catalogue.add_departure(rooms=rooms))

    [offer] = await search_offers(client)

    assert (offer["roomCode"], offer["totalCents"]) == ("family", 174_000)


async def test_republished_price_shows_in_the_next_search(client, catalogue):
    await catalogue.add_departure()
    await search_offers(client)
    await catalogue.add_departure(adult_cents=75_000)

    assert (await search_offers(client))[0]["totalCents"] == 150_000


@pytest.mark.parametrize(
    ("criteria", "expected_count"),
    [
        ({"maxPricePerPersonCents": 71_334}, 1),
        ({"maxPricePerPersonCents": 71_333}, 0),
        ({"minPricePerPersonCents": 71_334}, 1),
        ({"minPricePerPersonCents": 71_335}, 0),
    ],
)
async def test_price_limits_apply_to_the_rounded_price(client, catalogue, criteria, expected_count):
    await catalogue.add_departure()

    assert len(await search_offers(client, childAges=[11], **criteria)) == expected_count


@pytest.mark.parametrize(("utc_hour", "expected_count"), [(22, 1), (23, 0)])
async def test_sales_close_at_midnight_in_rome(client, catalogue, clock, utc_hour, expected_count):
    await catalogue.add_departure(date=TODAY + timedelta(days=1))
    clock.set_now(datetime(TODAY.year, TODAY.month, TODAY.day, utc_hour, 30, tzinfo=UTC))

    assert len(await search_offers(client)) == expected_count


async def test_rating_sort_breaks_ties_by_price(client, catalogue):
    await add_offer(catalogue, "good", 50_000, rating=8)
    await add_offer(catalogue, "best-expensive", 90_000, rating=9)
    await add_offer(catalogue, "best-cheap", 70_000, rating=9)

    property_ids = await search_property_ids(client, sort="rating")

    assert property_ids == ["best-cheap", "best-expensive", "good"]


async def test_pages_of_tied_offers_neither_repeat_nor_skip(client, catalogue):
    expected_ids = [f"hotel-{index}" for index in range(5)]
    for property_id in expected_ids:
        await add_offer(catalogue, property_id)

    pages = [await search_property_ids(client, limit=2, offset=offset) for offset in (0, 2, 4)]

    assert [property_id for page in pages for property_id in page] == expected_ids


async def test_page_past_the_end_keeps_the_total_count(client, catalogue):
    await catalogue.add_departure()

    response = await client.get("/departures", params={"offset": 20})

    assert response.json() == {"totalCount": 1, "items": []}


async def test_airport_codes_ignore_case(client, catalogue):
    await catalogue.add_departure()

    assert await search_property_ids(client, airports=["mxp"]) == ["coral-bay"]


@pytest.mark.parametrize(
    ("criteria", "expected_code"),
    [
        ({"adultCount": 1, "childAges": [0, 1]}, "invalid_party"),
        ({"adultCount": 8, "childAges": [5, 6]}, "invalid_party"),
        ({"adultCount": 0}, "validation_failed"),
        ({"dateFrom": "2027-06-10", "dateTo": "2027-06-09"}, "validation_failed"),
        ({"dateFrom": "2027-02-30"}, "validation_failed"),
        ({"limit": 51}, "validation_failed"),
        ({"minRating": "nan"}, "validation_failed"),
        ({"area": "a\x00b"}, "validation_failed"),
        ({"nights": 10**12}, "validation_failed"),
    ],
)
async def test_invalid_criteria_are_refused(client, criteria, expected_code):
    response = await client.get("/departures", params=criteria)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_property_departures_list_each_airport_and_night_count_of_a_date(client, catalogue):
    await catalogue.add_departure(nights=14, adult_cents=120_000)
    await catalogue.add_departure(airport_iata="FCO", adult_cents=85_000)
    await catalogue.add_departure(date=DEPARTURE_DATE + timedelta(days=1))
    await add_offer(catalogue, "other-hotel")

    response = await client.get(
        "/properties/coral-bay/departures", params={"date": str(DEPARTURE_DATE), "adultCount": 1}
    )

    assert [
        (offer["airportIata"], offer["nights"], offer["totalCents"])
        for offer in response.json()["items"]
    ] == [("FCO", 7, 85_000), ("MXP", 14, 120_000)]
