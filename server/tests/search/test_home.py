from datetime import timedelta

import pytest

from tests.fixtures.application import TODAY

NEXT_WEEK = TODAY + timedelta(days=7)
BREAKFAST_ONLY = [{"board": "BB", "supplement_cents": 0}]


@pytest.fixture
async def offers(catalogue):
    await catalogue.add_departure(date=NEXT_WEEK, tags=["lastminute"])
    await catalogue.add_property(id="city-hotel", is_seaside=False)
    await catalogue.add_departure(
        property_id="city-hotel", date=NEXT_WEEK, tags=["lastminute", "deal"], boards=BREAKFAST_ONLY
    )
    await catalogue.add_property(id="club", italian_resort=True)
    await catalogue.add_departure(property_id="club", tags=["festive"], boards=BREAKFAST_ONLY)


async def test_each_section_has_its_own_offers(client, offers):
    sections = (await client.get("/home")).json()["sections"]

    assert {
        section["kind"]: [offer["property"]["id"] for offer in section["items"]]
        for section in sections
    } == {
        "deals": ["city-hotel"],
        "last_minute": ["coral-bay"],
        "festive": ["club"],
        "all_inclusive": ["coral-bay"],
        "italian_resorts": ["club"],
    }


async def test_each_section_equals_the_search_for_its_criteria(client, offers):
    home = (await client.get("/home", params={"adultCount": 1, "childAges": [1, 5]})).json()

    assert len(home["sections"]) == 5
    for section in home["sections"]:
        query = {name: value for name, value in section["criteria"].items() if value is not None}
        assert (query["adultCount"], query["childAges"]) == (1, [1, 5])
        assert section["items"] == (await client.get("/departures", params=query)).json()["items"]


async def test_home_without_departures_has_only_region_tiles(client, catalogue):
    home = (await client.get("/home")).json()

    assert (home["today"], home["sections"]) == (str(TODAY), [])
    assert [(tile["region"], tile["propertyCount"]) for tile in home["regions"]] == [
        ("red_sea_egypt", 1)
    ]
