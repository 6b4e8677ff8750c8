import pytest

from tests.fixtures.catalogue import (
    build_airport_input,
    build_batch,
    build_destination_input,
    build_extra_input,
    build_property_input,
    build_review_input,
    build_room_type,
    build_text,
    get_error_fields,
)

pytestmark = pytest.mark.usefixtures("catalogue")

UNKNOWN_PICTURE_ID = "0" * 32


@pytest.fixture
def publish_items(staff_client):
    return lambda name, *items: staff_client.put(f"/staff/{name}", json=build_batch(*items))


async def test_locality_may_precede_its_country_in_a_batch(publish_items, client):
    await publish_items(
        "destinations",
        build_destination_input(id="crete", parent_id="greece", country_code="GR"),
        build_destination_input(level="country", id="greece", country_code="GR"),
    )
    await publish_items("properties", build_property_input(id="minos", locality_id="crete"))

    assert (await client.get("/properties/minos")).json()["countryId"] == "greece"


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"id": "coral-bay"}, "id"),
        ({"id": "egypt"}, "level"),
        ({"parent_id": None}, "parentId"),
        ({"id": "nabq", "parent_id": "sharm-el-sheikh"}, "parentId"),
        ({"country_code": "GR"}, "countryCode"),
        ({"picture_id": UNKNOWN_PICTURE_ID}, "pictureId"),
        ({"entry_requirements": build_text("Visto.")}, "entryRequirements"),
        ({"level": "country", "entry_requirements": None}, "entryRequirements"),
        ({"level": "country", "parent_id": "africa"}, "parentId"),
        (
            {"level": "country", "id": "sinai", "entry_requirements": build_text("Visto.")},
            "entryRequirements",
        ),
        ({"level": "country", "country_code": "GR"}, "countryCode"),
    ],
)
async def test_invalid_destination_names_the_field(publish_items, overrides, field):
    response = await publish_items("destinations", build_destination_input(**overrides))

    assert get_error_fields(response) == [f"items.0.{field}"]


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"id": "egypt"}, "id"),
        ({"id": "valid"}, "id"),
        ({"locality_id": "egypt"}, "localityId"),
        ({"photo_ids": [UNKNOWN_PICTURE_ID]}, "photoIds.0"),
        ({"room_types": [build_room_type("suite", 2)] * 2}, "roomTypes.1.code"),
    ],
)
async def test_invalid_property_refuses_the_whole_batch(publish_items, client, overrides, field):
    items = [build_property_input(id="valid"), build_property_input(**overrides)]

    response = await publish_items("properties", *items)

    assert get_error_fields(response) == [f"items.1.{field}"]
    assert (await client.get("/properties/valid")).status_code == 404


async def test_republished_property_replaces_its_unused_room_types(publish_items, client):
    await publish_items(
        "properties", build_property_input(room_types=[build_room_type("suite", 4)])
    )

    room_types = (await client.get("/properties/coral-bay")).json()["roomTypes"]
    assert [room_type["code"] for room_type in room_types] == ["suite"]


async def test_room_type_that_a_departure_offers_cannot_be_removed(publish_items, catalogue):
    await catalogue.add_departure()
    item = build_property_input(room_types=[build_room_type("standard", 2)])

    assert get_error_fields(await publish_items("properties", item)) == ["items.0.roomTypes"]


async def test_text_is_stored_as_written(publish_items, client):
    name = 'L’Étoile d\'Or "100%" \\ :mare {blu} 海'

    await publish_items("properties", build_property_input(name=name))

    assert (await client.get("/properties/coral-bay")).json()["name"] == name


@pytest.mark.parametrize(
    ("name", "build_input"), [("reviews", build_review_input), ("extras", build_extra_input)]
)
async def test_record_of_an_unknown_property_is_refused(publish_items, name, build_input):
    response = await publish_items(name, build_input(property_id="unknown"))

    assert get_error_fields(response) == ["items.0.propertyId"]


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"timeZone": "Europe/Milan"}, "timeZone"),
        ({"iata": "MILANO"}, "iata"),
        ({"city": {"it": "Milano"}}, "city.en"),
        ({"city": build_text("Mi\x00lano", "Milan")}, "city.it"),
        ({"terminal": 1}, "terminal"),
    ],
)
async def test_malformed_airport_names_the_field(staff_client, overrides, field):
    body = build_batch(build_airport_input())
    body["items"][0] |= overrides

    response = await staff_client.put("/staff/airports", json=body)

    assert get_error_fields(response) == [f"items.0.{field}"]


async def test_batch_of_more_than_a_thousand_items_is_refused(publish_items):
    response = await publish_items("extras", *[build_extra_input()] * 1_001)

    assert get_error_fields(response) == ["items"]


async def test_review_count_with_a_thousands_separator_is_refused(staff_client):
    body = build_batch(build_property_input())
    body["items"][0]["reviewCount"] = "1.000"

    response = await staff_client.put("/staff/properties", json=body)

    assert get_error_fields(response) == ["items.0.reviewCount"]
