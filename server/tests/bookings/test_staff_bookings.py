import asyncio
from datetime import timedelta
from random import Random

import pytest
from alembic import command

from salpa.accounts.names import MAX_NAME_LENGTH
from salpa.core.migrations import create_alembic_config, upgrade_database
from tests.fixtures.catalogue import (
    get_error_fields,
)
from tests.fixtures.payments import ADULTS, get_body

OTHER_TRAVELLER = {"firstName": "Omar", "lastName": "Verdi", "birthDate": "1975-01-20"}


@pytest.fixture
async def find_codes(staff_client, create_booking, create_user_client, catalogue):
    """Search among the test's bookings and an unrelated one."""
    await create_booking(
        await create_user_client(),
        await catalogue.add_departure(nights=14),
        travellers=[OTHER_TRAVELLER],
    )

    async def find_booking_codes(**filters):
        page = get_body(await staff_client.get("/staff/bookings", params=filters))
        assert page["totalCount"] == len(page["items"])
        return [item["code"] for item in page["items"]]

    return find_booking_codes


async def test_booking_is_found_by_each_identifier(booking, find_codes, departure_id):
    assert await find_codes(code=booking.code.lower()) == [booking.code]
    assert await find_codes(email=" Giulia@Example.com") == [booking.code]
    assert await find_codes(departureId=departure_id) == [booking.code]


@pytest.mark.parametrize("name", ["DE LUCA niccolo", "d'angelo", "deluca annamaria"])
async def test_name_search_ignores_order_case_accents_and_separators(
    create_booking, find_codes, name
):
    travellers = [ADULTS[0] | {"firstName": "Anna-Maria"}, ADULTS[1] | {"lastName": "De Luca"}]
    booking = await create_booking(travellers=travellers)

    assert await find_codes(name=name) == [booking.code]


async def test_booking_is_found_by_a_corrected_name(booking, staff_client, find_codes):
    name = {"firstName": "Nicola", "lastName": "Bianchi"}

    await staff_client.put(f"/staff{booking.path}/travellers/1/name", json=name)

    assert await find_codes(name="bianchi") == [booking.code]


async def test_booking_stored_at_revision_0007_is_found_by_name(booking, find_codes, database_url):
    await asyncio.to_thread(command.downgrade, create_alembic_config(database_url), "0007")

    await asyncio.to_thread(upgrade_database, database_url)

    assert await find_codes(name="dangelo niccolo") == [booking.code]


async def test_booking_with_the_longest_names_is_found(create_booking, find_codes):
    random = Random(0)
    four_byte_letters = [chr(code_point) for code_point in range(0x20000, 0x2A000)]
    names = ["".join(random.sample(four_byte_letters, MAX_NAME_LENGTH)) for _ in range(10)]
    travellers = [ADULTS[0] | {"firstName": names.pop(), "lastName": names.pop()} for _ in range(5)]

    booking = await create_booking(travellers=travellers, roomCode="family")

    assert await find_codes(name=travellers[0]["lastName"]) == [booking.code]


async def test_bookings_are_paged_newest_first(create_booking, staff_client):
    oldest, middle, _ = [await create_booking() for _ in range(3)]

    page = get_body(await staff_client.get("/staff/bookings", params={"limit": 2, "offset": 1}))

    assert page["totalCount"] == 3
    assert [item["code"] for item in page["items"]] == [middle.code, oldest.code]


async def test_search_without_filters_lists_every_booking(booking, find_codes):
    assert len(await find_codes()) == 2


async def test_overdue_booking_is_found_from_the_day_after_its_due_date(booking, find_codes, clock):
    await booking.confirm_transfer()

    clock.advance_time(timedelta(days=60))
    assert await find_codes(isOverdue=True) == []
    clock.advance_time(timedelta(days=1))
    assert await find_codes(isOverdue=True) == [booking.code]


async def test_refund_due_is_found_until_it_is_refunded(booking, find_codes):
    await booking.confirm_transfer(160_500)

    assert await find_codes(hasRefundDue=True) == [booking.code]
    await booking.record_refund(500)
    assert await find_codes(hasRefundDue=True) == []


async def test_paid_booking_is_found_until_it_has_documents(booking, find_codes):
    await booking.confirm_transfer(160_000)

    assert await find_codes(status="paid") == [booking.code]
    await booking.upload_document()
    assert await find_codes(status="paid") == []


async def test_history_names_the_actor_of_each_transition(booking):
    await booking.pay_by_card()
    await booking.cancel_as_staff()

    history = (await booking.get_staff_detail())["history"]

    fields = ("action", "status", "actorRole", "actorEmail")
    assert [tuple(entry[name] for name in fields) for entry in history] == [
        ("created", "pending_payment", "traveller", "giulia@example.com"),
        ("payment_started", "pending_payment", "traveller", "giulia@example.com"),
        ("payment_succeeded", "confirmed", "gateway", None),
        ("cancelled", "cancelled", "staff", "staff@example.com"),
    ]


@pytest.mark.parametrize("path", ["/staff/bookings", "/staff/transfers", "/staff/departures"])
async def test_misspelled_filter_is_refused(staff_client, path):
    assert get_error_fields(await staff_client.get(path, params={"overdue": True})) == ["overdue"]
