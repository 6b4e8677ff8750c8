from datetime import timedelta

import pytest
from sqlalchemy import select

from salpa.core.database import Base
from salpa.favourites.storage import load_favourites
from tests.favourites.builders import build_favourite
from tests.fixtures.accounts import USER_EMAIL
from tests.fixtures.payments import ADULTS, assert_fields, get_body, get_error

PERSONAL_VALUES = [
    USER_EMAIL,
    "Giulietta",
    "D’Angelo",
    "1990-04-12",
    "YA1234567",
    "333 123 4567",
    "Celiaca",
]


async def find_personal_values(session):
    rows = [(await session.execute(select(table))).all() for table in Base.metadata.sorted_tables]
    stored_text = str([[tuple(row) for row in table_rows] for table_rows in rows])
    return [value for value in PERSONAL_VALUES if value in stored_text]


@pytest.fixture
async def past_booking(create_booking, clock):
    travellers = [ADULTS[0] | {"documentNo": "YA1234567"}]
    booking = await create_booking(travellers=travellers, contactPhone="333 1234567")
    await booking.confirm_transfer(80_000)
    await booking.upload_document(name="Biglietto D’Angelo")
    clock.advance_time(timedelta(days=98))
    return booking


async def test_deletion_ends_the_session(user_client):
    assert (await user_client.delete("/me")).status_code == 204
    assert get_error(await user_client.get("/me/bookings")) == (401, "unauthorized")


async def test_deleted_address_registers_as_a_new_account(user_client, create_user_client):
    await user_client.delete("/me")

    assert (await create_user_client(USER_EMAIL)).user.id != user_client.user.id


async def test_booking_blocks_deletion_until_the_trip_has_ended(booking, user_client, clock):
    await booking.confirm_transfer(160_000)
    clock.advance_time(timedelta(days=97))

    assert get_error(await user_client.delete("/me")) == (409, "account_has_open_booking")


async def test_open_card_session_of_a_cancelled_booking_blocks_deletion(
    booking, user_client, card_provider
):
    await booking.start_payment("card")
    card_provider.is_available = False
    get_body(await booking.cancel_as_traveller())

    assert get_error(await user_client.delete("/me")) == (409, "account_has_open_booking")


async def test_refund_due_blocks_deletion(booking, user_client):
    await booking.confirm_transfer()
    await booking.cancel_as_staff()

    assert get_error(await user_client.delete("/me")) == (409, "account_has_refund_due")


async def test_no_table_keeps_personal_data(past_booking, user_client, session):
    get_body(await user_client.post("/auth/request", json={"email": USER_EMAIL}))
    await user_client.patch("/me", json={"name": "Giulietta"})
    await user_client.post("/support/messages", json={"text": "Celiaca"})
    assert await find_personal_values(session) == PERSONAL_VALUES

    await user_client.delete("/me")

    assert await find_personal_values(session) == []


async def test_document_files_are_deleted(past_booking, user_client, settings):
    await user_client.delete("/me")

    assert list((settings.storage_directory / "documents").iterdir()) == []


async def test_favourites_are_deleted(user_client, departure_id, session):
    changes = {"additions": [build_favourite(departure_id)], "removals": []}
    assert get_body(await user_client.post("/me/favourites/sync", json=changes))["items"]

    await user_client.delete("/me")

    assert await load_favourites(session, user_client.user.id) == []


async def test_payment_records_stay(past_booking, user_client):
    await user_client.delete("/me")

    detail = await past_booking.get_staff_detail()
    assert_fields(detail, status="paid", paidCents=80_000, email=None, travellers=[])


async def test_booking_of_a_deleted_account_cannot_be_reinstated(booking, user_client):
    await booking.cancel_as_traveller()
    await user_client.delete("/me")

    assert get_error(await booking.reinstate_booking()) == (409, "state_conflict")


async def test_booking_of_a_deleted_account_takes_no_document(past_booking, user_client):
    await user_client.delete("/me")

    assert get_error(await past_booking.upload_document()) == (409, "state_conflict")
