from datetime import timedelta

import pytest

from tests.fixtures.application import TODAY


def format_day(offset):
    return str(TODAY + timedelta(offset))


def create_dates(first_offset, last_offset):
    return {"dateFrom": format_day(first_offset), "dateTo": format_day(last_offset)}


async def fetch_suggestion(client, criteria):
    response = await client.post("/assistant/suggestion", json=criteria)
    return response.raise_for_status().json()["suggestion"]


@pytest.fixture(autouse=True)
async def departure(catalogue):
    """90 days out, from MXP, for 7 nights at 800.00 a person with half board."""
    await catalogue.add_property(stars=4, rating=8.4, amenities=["pool"], italian_resort=False)
    await catalogue.add_departure()


@pytest.mark.parametrize(
    ("criteria", "changed_field", "expected_values"),
    [
        (create_dates(80, 85), "dates", create_dates(90, 90)),
        ({"dateFrom": format_day(100)}, "dates", create_dates(90, 90)),
        ({"nights": [9, 10]}, "nights", {"nights": [7]}),
        ({"airports": ["FCO"]}, "airports", {"airports": ["MXP"]}),
        ({"boards": ["RO"]}, "boards", {"boards": []}),
        ({"amenities": ["spa", "pool"]}, "amenities", {"amenities": ["pool"]}),
        ({"minStars": 5}, "minStars", {"minStars": 4}),
        ({"minRating": 9}, "minRating", {"minRating": 8.4}),
        ({"italianResort": True}, "italianResort", {"italianResort": None}),
        ({"tags": ["festive"]}, "tags", {"tags": []}),
        ({"region": "caribbean"}, "destination", {"region": None}),
        ({"destinationId": "unknown"}, "destination", {"destinationId": None}),
        (
            {"excludedDestinationIds": ["egypt"]},
            "excludedDestinationIds",
            {"excludedDestinationIds": []},
        ),
        (
            {"maxPricePerPersonCents": 75_000},
            "maxPricePerPersonCents",
            {"maxPricePerPersonCents": 80_000},
        ),
    ],
)
async def test_conflicting_criterion_gets_the_nearest_value_with_a_match(
    client, criteria, changed_field, expected_values
):
    suggestion = await fetch_suggestion(client, criteria)

    assert suggestion["changedFields"] == [changed_field]
    assert {name: suggestion["criteria"][name] for name in expected_values} == expected_values


async def test_nearest_date_may_precede_the_window(client, catalogue):
    await catalogue.add_departure(date=TODAY + timedelta(100))

    suggestion = await fetch_suggestion(client, create_dates(92, 95))

    assert suggestion["criteria"]["dateFrom"] == format_day(90)


async def test_resort_without_departures_widens_to_its_locality(client, catalogue):
    await catalogue.add_property(id="closed-resort")

    suggestion = await fetch_suggestion(client, {"destinationId": "closed-resort"})

    assert suggestion["destination"]["destinationId"] == "sharm-el-sheikh"


async def test_minor_date_shift_is_preferred_to_halving_the_stay(client, catalogue):
    await catalogue.add_departure(date=TODAY + timedelta(92), nights=14)

    suggestion = await fetch_suggestion(client, {**create_dates(90, 90), "nights": [14]})

    assert suggestion["changedFields"] == ["dates"]


async def test_several_conflicts_change_only_the_conflicting_criteria(client):
    criteria = {"destinationId": "egypt", "airports": ["FCO"], "nights": [14], "boards": ["AI"]}

    suggestion = await fetch_suggestion(client, criteria)

    assert suggestion["changedFields"] == ["airports", "nights"]


async def test_match_count_is_the_total_count_of_the_search(client, catalogue, search_offers):
    await catalogue.add_departure(date=TODAY + timedelta(97))
    await catalogue.add_property(id="second-resort")
    await catalogue.add_departure(property_id="second-resort")

    suggestion = await fetch_suggestion(client, {"nights": [8]})

    page = await search_offers(suggestion["criteria"])
    assert suggestion["matchCount"] == page["totalCount"] == 2


async def test_criteria_with_a_match_get_no_suggestion(client):
    assert await fetch_suggestion(client, {"nights": [7]}) is None


async def test_party_that_fits_no_room_gets_no_suggestion(client):
    assert await fetch_suggestion(client, {"adultCount": 9, "nights": [7]}) is None
