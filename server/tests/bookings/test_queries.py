from tests.fixtures.database_activity import record_statements
from tests.fixtures.payments import assert_fields, get_body, get_error


async def test_booking_of_another_account_is_not_found(booking, create_user_client):
    booking.client = await create_user_client()

    responses = [
        await booking.client.get(booking.path),
        await booking.post_payment("card"),
        await booking.refresh_payments(),
        await booking.cancel_as_traveller(),
    ]

    assert set(map(get_error, responses)) == {(404, "not_found")}


async def test_list_omits_the_bookings_of_other_accounts(booking, create_user_client):
    other_client = await create_user_client()

    assert get_body(await other_client.get("/me/bookings"))["items"] == []


async def test_booking_text_follows_the_request_language(booking, user_client):
    response = await user_client.get(booking.path, headers={"Accept-Language": "en"})

    assert_fields(get_body(response), roomName="Standard room")


async def test_statement_count_of_the_list_is_constant(
    booking, create_booking, catalogue, user_client, context
):
    statements = record_statements(context)
    await user_client.get("/me/bookings")
    expected_count = len(statements)
    for nights in (10, 14):
        departure_id = await catalogue.add_departure(nights=nights)
        await (await create_booking(departure_id=departure_id)).start_payment("transfer")
    statements.clear()

    items = get_body(await user_client.get("/me/bookings"))["items"]

    assert [item["nights"] for item in items] == [14, 10, 7]
    assert len(statements) == expected_count
