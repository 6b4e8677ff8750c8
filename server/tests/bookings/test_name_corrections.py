from tests.fixtures.payments import assert_fields, get_error

CORRECTED_NAME = {"firstName": "Nicola", "lastName": "De Rossi"}


async def test_staff_correct_one_name(booking, staff_client):
    await staff_client.put(f"/staff{booking.path}/travellers/1/name", json=CORRECTED_NAME)

    first, second = (await booking.get_detail())["travellers"]
    assert_fields(first, firstName="Giulia")
    assert_fields(second, birthDate="1988-11-02", **CORRECTED_NAME)


async def test_unknown_traveller_index_is_not_found(booking, staff_client):
    path = f"/staff{booking.path}/travellers/2/name"

    assert get_error(await staff_client.put(path, json=CORRECTED_NAME)) == (404, "not_found")
