import pytest

from salpa.catalogue.enums import Region
from salpa.search.regions import TEXT_BY_REGION
from tests.fixtures.catalogue import build_text


async def add_country(catalogue, country_id, name, country_code, localities):
    """Add a Mediterranean country, and one property in each of `localities`."""
    shared = {"region": "mediterranean", "country_code": country_code}
    await catalogue.add_destination(level="country", id=country_id, name=name, **shared)
    for locality in localities:
        await catalogue.add_destination(parent_id=country_id, **locality, **shared)
        await catalogue.add_property(
            id=f"{locality['id']}-inn", locality_id=locality["id"], name="Locanda", area="Porto"
        )


@pytest.fixture(autouse=True)
async def destinations(catalogue):
    await catalogue.add_property(id="oasi", name="L’Oasi di Sharm", area="Àl Hadaba")
    await catalogue.add_destination(id="taba", name=build_text("Taba"))
    greek_localities = [
        {
            "id": "corfu",
            "name": build_text("Corfù", "Corfu"),
            "aliases": ["Kerkyra", "Creek of Kassiopi"],
        },
        {"id": "crete", "name": build_text("Creta", "Crete")},
    ]
    await add_country(catalogue, "greece", build_text("Grecia", "Greece"), "GR", greek_localities)


async def get_suggestions(client, query):
    response = await client.get("/destinations", params={"query": query})
    assert response.status_code == 200, response.text
    return response.json()["items"]


def get_names(destinations):
    return [destination["name"] for destination in destinations]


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


async def test_country_page_lists_its_localities_and_areas(client):
    page = (await client.get("/destinations/egypt", headers={"Accept-Language": "en"})).json()

    assert (page["introduction"], page["propertyCount"]) == ("Sea all year round.", 2)
    assert page["countries"] == [{"id": "egypt", "code": "EG", "name": "Egypt"}]
    assert get_names(page["children"]) == ["Sharm el-Sheikh"]
    assert page["areas"] == ["Àl Hadaba", "Naama Bay"]


async def test_resort_page_names_its_locality_and_country(client):
    page = (await client.get("/destinations/coral-bay")).json()

    assert (page["level"], page["parentName"]) == ("resort", "Sharm el-Sheikh")
    assert get_names(page["countries"]) == ["Egitto"]


async def test_region_with_one_country_lists_localities(client):
    page = (await client.get("/regions/mediterranean")).json()

    assert (page["name"], page["areas"]) == ("Mediterraneo", ["Porto"])
    assert get_names(page["children"]) == ["Corfù", "Creta"]


async def test_region_with_several_countries_lists_countries(client, catalogue):
    localities = [{"id": "gozo", "name": build_text("Gozo")}]
    await add_country(catalogue, "malta", build_text("Malta"), "MT", localities)

    page = (await client.get("/regions/mediterranean")).json()

    assert get_names(page["children"]) == ["Grecia", "Malta"]


@pytest.mark.parametrize("path", ["/destinations/atlantis", "/regions/caribbean"])
async def test_page_without_a_destination_is_not_found(client, path):
    assert (await client.get(path)).json()["code"] == "not_found"


def test_every_region_has_a_text():
    assert set(TEXT_BY_REGION) == set(Region)
