import pytest

from tests.fixtures.catalogue import build_text
from tests.search.destinations import add_destinations, get_names


@pytest.fixture(autouse=True)
async def destinations(catalogue):
    await add_destinations(catalogue)


async def get_suggestions(client, query):
    response = await client.get("/destinations", params={"query": query})
    assert response.status_code == 200, response.text
    return response.json()["items"]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("  GRECIA ", "Grecia"),
        ("greece", "Grecia"),
        ("corfu'", "Corfù"),
        ("corfu\u0300", "Corfù"),
        ("kerk", "Corfù"),
        ("cre", "Creta"),
        ("sheikh", "Sharm el-Sheikh"),
        ("sharmelsheikh", "Sharm el-Sheikh"),
        ("Creta, Grecia", "Creta"),
        ("red sea", "Mar Rosso ed Egitto"),
        ("l'oasi", "L’Oasi di Sharm"),
        ("l’egitto", "Egitto"),
        ("hotel coral", "Coral Bay"),
        ("bay cor", "Coral Bay"),
        ("gercia", "Grecia"),
        ("egito", "Egitto"),
        ("sharm el shiekh", "Sharm el-Sheikh"),
        ("corral bay", "Coral Bay"),
        ("kreta grecia", "Creta"),
    ],
)
async def test_best_suggestion_comes_first(client, query, expected_name):
    assert get_names(await get_suggestions(client, query))[0] == expected_name


async def test_locality_precedes_resorts_named_after_it_and_then_resorts_in_it(client):
    suggestions = await get_suggestions(client, "sharm")

    assert [(item["destinationId"], item["level"], item["parentName"]) for item in suggestions] == [
        ("sharm-el-sheikh", "locality", "Egitto"),
        ("oasi", "resort", "Sharm el-Sheikh"),
        ("coral-bay", "resort", "Sharm el-Sheikh"),
    ]


@pytest.mark.parametrize("query", ["norvegia", "grxxia", "taba", "x\x00%_\\z"])
async def test_text_without_a_destination_that_has_properties_gives_nothing(client, query):
    assert await get_suggestions(client, query) == []


async def test_renamed_resort_is_suggested_at_once(client, catalogue):
    assert await get_suggestions(client, "palmeto") == []

    await catalogue.add_property(name="Il Palmeto")

    assert get_names(await get_suggestions(client, "palmeto")) == ["Il Palmeto"]


async def test_empty_query_suggests_the_largest_localities(client):
    assert get_names(await get_suggestions(client, "")) == ["Sharm el-Sheikh", "Corfù", "Creta"]


async def test_region_is_not_suggested_beside_its_namesake_country(client, catalogue):
    shared = {"region": "oman", "country_code": "OM"}
    await catalogue.add_destination(level="country", id="oman", name=build_text("Oman"), **shared)
    await catalogue.add_destination(id="salalah", parent_id="oman", **shared)
    await catalogue.add_property(id="dhofar", locality_id="salalah")

    levels = [item["level"] for item in await get_suggestions(client, "oman")]

    assert levels == ["country", "locality", "resort"]
