import pytest

from tests.fixtures.application import TODAY


async def get_options(client, **criteria):
    options = (await client.get("/departures/options", params=criteria)).json()
    return options["nights"], [airport["iata"] for airport in options["airports"]]


@pytest.mark.parametrize(
    ("criteria", "expected"),
    [
        ({"destinationId": "coral-bay"}, ([7, 14], ["MXP"])),
        ({"destinationId": "egypt"}, ([3, 7, 14], ["MXP", "FCO"])),
        ({}, ([3, 7, 14], ["MXP", "FCO"])),
        ({"region": "oman"}, ([], [])),
    ],
)
async def test_options_come_from_the_destination(client, catalogue, criteria, expected):
    await catalogue.add_departure(nights=14)
    await catalogue.add_departure(nights=7)
    await catalogue.add_property(id="city-hotel")
    await catalogue.add_departure(property_id="city-hotel", nights=3, airport_iata="FCO")

    assert await get_options(client, **criteria) == expected


async def test_options_omit_unbookable_departures(client, catalogue):
    await catalogue.add_departure(seat_allotment=1)
    await catalogue.add_departure(nights=3, airport_iata="FCO", date=TODAY)
    await catalogue.add_departure(nights=10, seat_allotment=0)
    await catalogue.withdraw_departure(await catalogue.add_departure(nights=14))

    assert await get_options(client) == ([7], ["MXP"])


async def test_airport_list_has_only_origins(client, catalogue):
    airports = (await client.get("/airports")).json()["items"]

    assert [airport["name"] for airport in airports] == ["Milano Malpensa", "Roma Fiumicino"]
