import pytest

from tests.fixtures.catalogue import build_text

NILE_TOUR = {
    "id": "nile",
    "countryCode": "EG",
    "name": build_text("Il Nilo", "The Nile"),
    "description": build_text("Templi e feluche.", "Temples and feluccas."),
    "priceFromCents": 129_000,
    "itinerary": [
        {"title": build_text("Il Cairo", "Cairo"), "description": build_text("Giza")},
        {"title": build_text("Assuan", "Aswan"), "description": build_text("Philae")},
    ],
    "inclusions": [build_text("Voli", "Flights")],
}


@pytest.fixture(autouse=True)
async def published_tours(staff_client, catalogue):
    for name, region in [("costa-del-sol", "mediterranean"), ("canaries", "canaries_balearics")]:
        await catalogue.add_destination(level="country", id=name, region=region, country_code="ES")
    items = [NILE_TOUR | {"id": "andalusia", "countryCode": "ES"}, NILE_TOUR]
    (await staff_client.put("/staff/tours", json={"items": items})).raise_for_status()


@pytest.mark.parametrize(
    ("params", "expected_ids", "total_count"),
    [
        ({}, ["nile", "andalusia"], 2),
        ({"countryCode": "eg"}, ["nile"], 1),
        ({"countryCode": "GR"}, [], 0),
        ({"region": "canaries_balearics"}, ["andalusia"], 1),
        ({"limit": 1, "offset": 1}, ["andalusia"], 2),
    ],
)
async def test_list_applies_filters(client, params, expected_ids, total_count):
    page = (await client.get("/tours", params=params)).json()

    assert [tour["id"] for tour in page["items"]] == expected_ids
    assert page["totalCount"] == total_count


async def test_filtered_list_still_names_every_country_with_a_tour(client):
    page = (await client.get("/tours", params={"countryCode": "EG"})).json()

    assert [country["name"] for country in page["countries"]] == ["Egitto", "Spagna"]


async def test_card_has_the_country_the_from_price_and_the_day_count(client):
    tour = (await client.get("/tours")).json()["items"][0]

    assert (tour["countryName"], tour["priceFromCents"], tour["dayCount"]) == ("Egitto", 129_000, 2)


async def test_detail_has_the_itinerary_in_the_request_language(client):
    tour = (await client.get("/tours/nile", headers={"Accept-Language": "en"})).json()

    assert tour["itinerary"][1] == {"dayNumber": 2, "title": "Aswan", "description": "Philae"}
    assert tour["inclusions"] == ["Flights"]


async def test_tour_can_be_deleted_once(staff_client):
    statuses = [(await staff_client.delete("/staff/tours/nile")).status_code for _ in range(2)]

    assert statuses == [204, 404]
