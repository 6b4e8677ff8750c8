import pytest

from salpa.catalogue.enums import Region
from salpa.search.regions import TEXT_BY_REGION
from tests.fixtures.catalogue import build_text
from tests.search.destinations import add_country, add_destinations, get_names


@pytest.fixture(autouse=True)
async def destinations(catalogue):
    await add_destinations(catalogue)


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
