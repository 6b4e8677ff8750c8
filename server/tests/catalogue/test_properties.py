from datetime import date

import pytest

from tests.fixtures.catalogue import build_text


@pytest.fixture
async def five_reviews(catalogue):
    for day in range(1, 6):
        await catalogue.add_review(id=f"day-{day}", date=date(2027, 1, day))


def get_review_ids(page):
    return [review["id"] for review in page["items"]]


@pytest.mark.parametrize(
    ("language", "expected"),
    [("it", ("Egitto", "Sabbia", ["Ombrellone"])), ("en", ("Egypt", "Sand", ["Parasol"]))],
)
async def test_property_text_follows_the_request_language(client, catalogue, language, expected):
    await catalogue.add_property(
        beach=build_text("Sabbia", "Sand"), included_services=[build_text("Ombrellone", "Parasol")]
    )

    response = await client.get("/properties/coral-bay", headers={"Accept-Language": language})

    detail = response.json()
    assert (detail["countryName"], detail["beach"], detail["includedServices"]) == expected


async def test_omitted_sections_are_null(client, catalogue):
    detail = (await client.get("/properties/coral-bay")).json()

    assert [detail[name] for name in ("beach", "pools", "restaurants", "picture")] == [None] * 4


async def test_property_includes_its_newest_reviews(client, five_reviews):
    page = (await client.get("/properties/coral-bay")).json()["reviews"]

    assert (page["totalCount"], get_review_ids(page)) == (5, ["day-5", "day-4", "day-3"])


async def test_reviews_are_paged(client, five_reviews):
    response = await client.get("/properties/coral-bay/reviews", params={"limit": 2, "offset": 2})

    assert get_review_ids(response.json()) == ["day-3", "day-2"]


async def test_deleted_review_is_no_longer_listed(client, staff_client, catalogue):
    await catalogue.add_review(id="spam")

    await staff_client.delete("/staff/reviews/spam")

    response = await client.get("/properties/coral-bay/reviews")
    assert response.json() == {"totalCount": 0, "items": []}


@pytest.mark.parametrize("path", ["/properties/unknown", "/properties/unknown/reviews"])
async def test_unknown_property_is_not_found(client, path):
    assert (await client.get(path)).json()["code"] == "not_found"
