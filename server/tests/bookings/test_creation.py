import asyncio
import re
from datetime import timedelta

import pytest

from tests.fixtures.catalogue import build_room, build_text, get_error_fields
from tests.fixtures.payments import (
    ADULTS,
    assert_fields,
    get_body,
    get_error,
    post_booking,
)

FAMILY = [
    *ADULTS,
    {"firstName": "Anna", "lastName": "Rossi", "birthDate": "2026-01-10"},
    {"firstName": "Leo", "lastName": "Rossi", "birthDate": "2022-01-10"},
]


async def test_new_booking_awaits_its_first_amount(user_client, booking_request):
    body = get_body(await post_booking(user_client, booking_request))

    assert re.fullmatch(r"SLP-[2-9A-Z]{6}", body["code"])
    assert_fields(
        body,
        status="pending_payment",
        totalCents=160_000,
        paidCents=0,
        remainingCents=160_000,
        nextDueCents=40_000,
        nextDueKind="deposit",
        dueDate="2027-03-01",
        daysUntilDeparture=90,
        canCancel=True,
    )


async def test_creation_response_equals_the_stored_booking(user_client, booking_request):
    body = get_body(await post_booking(user_client, booking_request))

    assert get_body(await user_client.get("/me/bookings"))["items"] == [body]


async def test_booking_holds_the_selection_and_the_party(create_booking):
    booking = await create_booking(
        travellers=FAMILY, roomCode="family", board="AI", extraIds=["insurance"]
    )

    assert_fields(
        await booking.get_detail(),
        totalCents=260_000,
        roomName="Camera family",
        board="AI",
        extraIds=["insurance"],
        adultCount=2,
        childAges=[1, 5],
    )


async def test_infant_takes_no_seat(create_booking, get_sold_counts):
    await create_booking(travellers=FAMILY, roomCode="family")

    assert await get_sold_counts() == {"seats": 3, "rooms": 1}


async def test_travellers_are_saved_for_prefill(booking, user_client):
    saved = get_body(await user_client.get("/me/travellers"))["items"]

    assert [traveller["firstName"] for traveller in saved] == ["Giulia", "Niccolò"]


@pytest.mark.parametrize("adult_cents", [85_000, 75_000])
async def test_changed_price_returns_both_totals(
    user_client, booking_request, catalogue, adult_cents
):
    await catalogue.add_departure(adult_cents=adult_cents)

    response = await post_booking(user_client, booking_request)

    assert get_error(response) == (409, "price_changed")
    assert_fields(response.json(), oldTotalCents=160_000, newTotalCents=2 * adult_cents)


async def test_schedule_of_the_previous_day_is_refused(user_client, booking_request, clock):
    clock.advance_time(timedelta(days=1))

    assert get_error(await post_booking(user_client, booking_request)) == (409, "plan_changed")


async def test_outdated_terms_are_refused(user_client, booking_request, catalogue):
    await catalogue.add_terms(cancellation_fees=build_text("Nuove penali."))

    assert get_error(await post_booking(user_client, booking_request)) == (409, "terms_changed")


async def test_withdrawn_departure_is_refused(user_client, booking_request, catalogue):
    await catalogue.withdraw_departure(booking_request["departureId"])

    assert get_error(await post_booking(user_client, booking_request)) == (409, "withdrawn")


async def test_simultaneous_repeats_create_one_booking(
    user_client, booking_request, get_sold_counts
):
    responses = await asyncio.gather(
        *(post_booking(user_client, booking_request, "key-1") for _ in range(5))
    )

    assert len({get_body(response)["id"] for response in responses}) == 1
    assert await get_sold_counts() == {"seats": 2, "rooms": 1}


async def test_repeat_returns_the_booking_after_a_price_change(
    user_client, booking_request, catalogue
):
    first = get_body(await post_booking(user_client, booking_request, "key-1"))
    await catalogue.add_departure(adult_cents=90_000)

    assert get_body(await post_booking(user_client, booking_request, "key-1")) == first


async def test_key_with_another_body_is_refused(user_client, booking_request):
    await post_booking(user_client, booking_request, "key-1")

    response = await post_booking(user_client, booking_request | {"board": "AI"}, "key-1")

    assert get_error(response) == (409, "idempotency_conflict")


async def test_keys_are_scoped_to_the_account(user_client, create_user_client, booking_request):
    first = await post_booking(user_client, booking_request, "key-1")
    second = await post_booking(await create_user_client(), booking_request, "key-1")

    assert get_body(first)["id"] != get_body(second)["id"]


async def test_key_is_required(user_client, booking_request):
    response = await user_client.post("/bookings", json=booking_request)

    assert get_error_fields(response) == ["Idempotency-Key"]


@pytest.mark.parametrize(
    ("allotment", "expected_code"),
    [
        ({"rooms": [build_room(allotment=1)]}, "hotel_sold_out"),
        ({"seat_allotment": 3}, "flight_sold_out"),
    ],
)
async def test_one_of_two_travellers_gets_the_last_inventory(
    catalogue, create_user_client, booking_request, get_sold_counts, allotment, expected_code
):
    await catalogue.add_departure(**allotment)
    clients = [await create_user_client() for _ in range(2)]

    responses = await asyncio.gather(*(post_booking(client, booking_request) for client in clients))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, expected_code)]
    assert await get_sold_counts() == {"seats": 2, "rooms": 1}


async def test_account_holds_at_most_three_unpaid_bookings(user_client, booking_request):
    responses = await asyncio.gather(
        *(post_booking(user_client, booking_request) for _ in range(5))
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "unpaid_booking_limit_reached")] * 2


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("333 123-4567", "+39 333 123 4567"),
        ("0044 20 7946 0018", "+44 20 7946 0018"),
        ("  ", None),
    ],
)
async def test_contact_phone_is_normalized(create_booking, typed_phone, expected_phone):
    booking = await create_booking(contactPhone=typed_phone)

    assert_fields(await booking.get_detail(), contactPhone=expected_phone)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"contactPhone": "call me"}, "contactPhone"),
        ({"travellers": [ADULTS[0] | {"lastName": "R\x00ssi"}]}, "travellers.0.lastName"),
        ({"travellers": [ADULTS[0] | {"birthDate": "2027-03-02"}]}, "travellers.0.birthDate"),
        ({"expectedTotalCents": 10**30}, "expectedTotalCents"),
    ],
)
async def test_invalid_field_is_named(user_client, booking_request, overrides, expected_field):
    response = await post_booking(user_client, booking_request | overrides)

    assert get_error_fields(response) == [expected_field]
