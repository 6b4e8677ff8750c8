from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import delete

from salpa.catalogue.models import Terms
from tests.fixtures.application import TODAY
from tests.fixtures.catalogue import build_room, build_text

FULL_SELECTION = {
    "childAges": [1, 5],
    "roomCode": "family",
    "board": "AI",
    "extraIds": ["insurance", "parking"],
}


@pytest.fixture
async def request_quote(client, catalogue):
    await catalogue.add_extra(
        id="parking", name=build_text("Parcheggio", "Parking"), price_cents=2_500, per="booking"
    )
    defaults = {
        "departureId": await catalogue.add_departure(),
        "roomCode": "standard",
        "board": "HB",
        "adultCount": 2,
    }
    return lambda **overrides: client.post("/quotes", json=defaults | overrides)


@pytest.mark.parametrize(
    ("selection", "total_cents", "price_per_person_cents"),
    [
        ({}, 160_000, 80_000),
        ({"extraIds": ["insurance"]}, 168_000, 80_000),
        ({"childAges": [11], "roomCode": "family"}, 214_000, 71_334),
        ({"childAges": [12], "roomCode": "family"}, 254_000, 84_667),
        (FULL_SELECTION, 262_500, 81_334),
    ],
)
async def test_quote_matches_the_price_table(
    request_quote, selection, total_cents, price_per_person_cents
):
    quote = (await request_quote(**selection)).json()

    assert quote["totalCents"] == total_cents
    assert quote["pricePerPersonCents"] == price_per_person_cents
    assert sum(line["amountCents"] for line in quote["priceLines"]) == total_cents


async def test_price_lines_itemise_every_charge(request_quote):
    lines = (await request_quote(**FULL_SELECTION)).json()["priceLines"]

    assert [
        (line["kind"], line["code"], line["quantity"], line["unitCents"]) for line in lines
    ] == [
        ("adult", None, 2, 80_000),
        ("child", None, 1, 40_000),
        ("infant", None, 1, 9_000),
        ("board", "AI", 3, 7_000),
        ("room", "family", 1, 14_000),
        ("extra", "parking", 1, 2_500),
        ("extra", "insurance", 4, 4_000),
    ]


async def test_price_line_names_follow_the_request_language(client, request_quote):
    client.headers["Accept-Language"] = "en-GB"

    quote = (await request_quote(roomCode="family", extraIds=["parking"])).json()

    assert [line["name"] for line in quote["priceLines"]] == [None, "Family room", "Parking"]


async def test_repeated_extra_id_is_charged_once(request_quote):
    response = await request_quote(extraIds=["insurance", "insurance"])

    assert response.json()["totalCents"] == 168_000


async def test_child_who_turns_twelve_on_the_return_date_pays_the_adult_rate(request_quote):
    birth_dates = ["1985-01-01", "1987-01-01", "2015-06-06"]

    quote = (await request_quote(adultCount=None, birthDates=birth_dates, roomCode="family")).json()

    assert (quote["adultCount"], quote["childAges"], quote["totalCents"]) == (2, [12], 254_000)


async def test_schedules_start_on_the_date_in_rome(request_quote, clock):
    clock.set_now(datetime(2027, 3, 1, 23, 30, tzinfo=UTC))

    quote = (await request_quote()).json()

    assert quote["today"] == "2027-03-02"
    assert [plan["schedule"][0]["dueDate"] for plan in quote["plans"]] == ["2027-03-02"] * 3


async def test_near_departure_explains_each_plan_that_is_not_offered(request_quote, catalogue):
    departure_id = await catalogue.add_departure(date=TODAY + timedelta(days=20))

    quote = (await request_quote(departureId=departure_id)).json()

    assert [plan["plan"] for plan in quote["plans"]] == ["full"]
    assert quote["unavailablePlans"] == [
        {"plan": "deposit", "reason": "departure_too_soon", "threshold": 30},
        {"plan": "instalments", "reason": "departure_too_soon", "threshold": 61},
    ]


async def test_quote_names_the_current_terms_version(request_quote, catalogue):
    await catalogue.add_terms(cancellation_fees=build_text("Nuove penali."))

    assert (await request_quote()).json()["termsVersion"] == 2


async def test_quote_requires_published_terms(request_quote, session):
    await session.execute(delete(Terms))
    await session.commit()

    assert (await request_quote()).json()["code"] == "terms_unavailable"


async def test_sold_out_room_is_refused_while_another_is_available(request_quote, catalogue):
    await catalogue.add_departure(rooms=[build_room(allotment=0), build_room("family")])

    assert (await request_quote()).json()["code"] == "hotel_sold_out"


@pytest.mark.parametrize(
    ("overrides", "status", "code"),
    [
        ({"departureId": 2_000_000_000}, 404, "not_found"),
        ({"roomCode": "suite"}, 409, "option_unavailable"),
        ({"board": "RO"}, 409, "option_unavailable"),
        ({"extraIds": ["helicopter"]}, 409, "option_unavailable"),
        ({"childAges": [0]}, 409, "party_too_large"),
        ({"adultCount": 1, "childAges": [0, 1]}, 422, "invalid_party"),
        ({"adultCount": None, "birthDates": ["2015-01-01"]}, 422, "invalid_party"),
        ({"adultCount": None}, 422, "validation_failed"),
        ({"birthDates": ["1990-01-01"]}, 422, "validation_failed"),
        ({"adultCount": None, "birthDates": ["1990-02-30"]}, 422, "validation_failed"),
        ({"departureId": 10**30}, 422, "validation_failed"),
        ({"roomCode": "a\x00"}, 422, "validation_failed"),
    ],
)
async def test_invalid_selection_is_refused_with_its_code(request_quote, overrides, status, code):
    response = await request_quote(**overrides)

    assert (response.status_code, response.json()["code"]) == (status, code)
