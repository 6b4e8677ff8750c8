"""Property-based tests: search agrees with a brute-force reference and with the quote."""

from functools import partial
from random import Random

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from salpa.catalogue.publishing.properties import publish_properties
from salpa.core.language import Language
from salpa.search.criteria import SearchCriteria
from salpa.search.offers import list_first_offers, search_offers
from tests.fixtures.application import TODAY
from tests.search import reference

DESTINATION_IDS = ["egypt", "greece", *reference.ANCESTORS_BY_LOCALITY, "hotel-0"]
PRICE_LIMITS = st.sampled_from([50_000, 57_001, 64_999, 67_499, 80_000])


def draw_subset(values):
    return st.lists(st.sampled_from(values), min_size=1, max_size=2)


FILTER_STRATEGIES = {
    "destinationId": st.sampled_from(DESTINATION_IDS),
    "excludedDestinationIds": draw_subset(DESTINATION_IDS),
    "region": st.sampled_from(["red_sea_egypt", "mediterranean"]),
    "area": draw_subset(reference.AREAS),
    "airports": draw_subset(reference.AIRPORTS),
    "dateFrom": st.sampled_from(reference.DATES[:4]),
    "dateTo": st.sampled_from(reference.DATES[3:]),
    "nights": draw_subset(reference.NIGHTS),
    "minPricePerPersonCents": PRICE_LIMITS,
    "maxPricePerPersonCents": PRICE_LIMITS,
    "boards": draw_subset(reference.BOARDS),
    "amenities": draw_subset(reference.AMENITIES),
    "minRating": st.sampled_from([0, 8.1, 9]),
    "minStars": st.integers(3, 5),
    "italianResort": st.booleans(),
    "isSeaside": st.booleans(),
    "tags": draw_subset(reference.TAGS),
}


@st.composite
def draw_criteria(draw):
    names = draw(st.lists(st.sampled_from(list(FILTER_STRATEGIES)), max_size=5, unique=True))
    return {
        "adultCount": draw(st.integers(1, 3)),
        "childAges": draw(st.lists(st.sampled_from([1, 2, 11, 12, 17]), max_size=3, unique=True)),
        "sort": draw(st.sampled_from(["price", "rating"])),
    } | {name: draw(FILTER_STRATEGIES[name]) for name in names}


# The examples only read, so they can share one catalogue.
SEEDED = hypothesis_settings(
    derandomize=True,
    deadline=None,
    max_examples=100,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.fixture
async def list_expected_offers(catalogue):
    await catalogue.add_destination(level="country", id="greece", country_code="GR")
    for locality_id, (country_id, region) in reference.ANCESTORS_BY_LOCALITY.items():
        await catalogue.add_destination(
            id=locality_id, parent_id=country_id, region=region, country_code=country_id[:2]
        )
    properties, departures = reference.generate_catalogue(Random(7))
    await catalogue.run_service(publish_properties, properties)
    departure_ids = await catalogue.add_departures(departures)
    departure_by_id = dict(zip(departure_ids, departures, strict=True))
    for departure_id in departure_ids[::15]:
        await catalogue.withdraw_departure(departure_id)
        del departure_by_id[departure_id]
    return partial(reference.list_matching_offers, properties, departure_by_id)


def get_first_offers(offers, field):
    return {offer[field]: offer for offer in reversed(offers)}


def select_fields(source, *names):
    return {name: source[name] for name in names}


@SEEDED
@given(criteria=draw_criteria())
async def test_search_agrees_with_the_reference(client, list_expected_offers, criteria):
    expected = get_first_offers(list_expected_offers(criteria), "propertyId")

    page = (await client.get("/departures", params=criteria)).json()

    assert page["totalCount"] == len(page["items"]) == len(expected)
    for offer in page["items"]:
        fields = ("departureId", "totalCents", "pricePerPersonCents")
        expected_offer = expected.pop(offer["property"]["id"])
        assert select_fields(offer, *fields) == select_fields(expected_offer, *fields)


@SEEDED
@given(criteria=draw_criteria())
async def test_results_are_in_the_requested_order(client, list_expected_offers, criteria):
    offers = (await client.get("/departures", params=criteria)).json()["items"]

    sort_keys = [
        (-offer["property"]["rating"] if criteria["sort"] == "rating" else 0, offer["totalCents"])
        for offer in offers
    ]
    assert sort_keys == sorted(sort_keys)


@SEEDED
@given(criteria=draw_criteria())
async def test_calendar_agrees_with_the_reference(client, list_expected_offers, criteria):
    expected = get_first_offers(list_expected_offers(criteria), "date")

    calendar = (await client.get("/departures/calendar", params=criteria)).json()

    assert calendar["items"] == [
        select_fields(expected[date], "date", "pricePerPersonCents") for date in sorted(expected)
    ]


@SEEDED
@given(criteria=draw_criteria())
async def test_quote_confirms_the_price_of_each_offer(client, list_expected_offers, criteria):
    page = (await client.get("/departures", params=criteria | {"limit": 2})).json()

    for offer in page["items"]:
        selection = select_fields(offer, "departureId", "roomCode", "board")
        party = select_fields(criteria, "adultCount", "childAges")
        quote = (await client.post("/quotes", json=selection | party)).json()
        fields = ("totalCents", "pricePerPersonCents")
        assert select_fields(quote, *fields) == select_fields(offer, *fields)


@SEEDED
@given(criteria=draw_criteria(), limit=st.integers(1, 12))
async def test_uncounted_first_page_equals_the_counted_one(
    session, list_expected_offers, criteria, limit
):
    arguments = (session, SearchCriteria(**criteria), TODAY, Language.IT, limit)

    assert await list_first_offers(*arguments) == (await search_offers(*arguments)).items
