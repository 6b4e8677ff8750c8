import pytest

from salpa.accounts.schemas import Traveller
from salpa.accounts.travellers import merge_saved_travellers

GIULIA = {
    "firstName": "Giulia",
    "lastName": "D'Angelo",
    "birthDate": "1988-04-12",
    "documentNo": "YA1234567",
}
MARCO = {"firstName": "Marco", "lastName": "Rossi", "birthDate": "1985-11-02", "documentNo": None}


def build_travellers(count):
    return [{**MARCO, "birthDate": f"{1950 + index}-01-01"} for index in range(count)]


async def save_travellers(client, travellers):
    return await client.put("/me/travellers", json={"items": travellers})


async def list_travellers(client):
    return (await client.get("/me/travellers")).json()["items"]


async def merge_booked_travellers(session, client, travellers):
    booked = [Traveller.model_validate(traveller) for traveller in travellers]
    await merge_saved_travellers(session, client.user.id, booked)
    await session.commit()


async def test_put_replaces_the_list(user_client):
    await save_travellers(user_client, build_travellers(3))
    await save_travellers(user_client, [MARCO, GIULIA])

    assert await list_travellers(user_client) == [MARCO, GIULIA]


async def test_travellers_are_private_to_their_account(user_client, create_user_client):
    await save_travellers(user_client, [GIULIA])

    assert await list_travellers(await create_user_client()) == []


@pytest.mark.parametrize(
    "name", ["D'Angelo", "D’Angelo", "Niccolò", "Anna-Maria", "De Luca Jr.", "王", "محمد", "प्रिया"]
)
async def test_real_names_are_stored_unchanged(user_client, name):
    await save_travellers(user_client, [{**MARCO, "lastName": name}])

    assert (await list_travellers(user_client))[0]["lastName"] == name


async def test_typed_input_is_normalized(user_client):
    traveller = {**MARCO, "firstName": " Gian \u00a0Niccolo\u0300 ", "documentNo": " "}

    await save_travellers(user_client, [traveller])

    assert await list_travellers(user_client) == [{**MARCO, "firstName": "Gian Niccolò"}]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("firstName", " "),
        ("firstName", "-"),
        ("firstName", "Marco2"),
        ("lastName", "<b>Rossi</b>"),
        ("lastName", "a" * 101),
        ("birthDate", "1990-02-30"),
        ("birthDate", "2027-03-02"),
        ("documentNo", "YA\0"),
    ],
)
async def test_invalid_field_is_named(user_client, field, value):
    response = await save_travellers(user_client, [GIULIA, {**MARCO, field: value}])

    assert [error["field"] for error in response.json()["fieldErrors"]] == [f"items.1.{field}"]


@pytest.mark.parametrize(("name", "expected"), [("D`Angelo", "'`'"), ("Rossi\u200b", r"'\u200b'")])
async def test_refusal_of_a_name_shows_the_invalid_character(user_client, name, expected):
    response = await save_travellers(user_client, [{**MARCO, "lastName": name}])

    assert response.json()["message"].endswith(f"must not contain {expected}")


async def test_refused_list_keeps_the_saved_travellers(user_client):
    await save_travellers(user_client, [GIULIA])

    await save_travellers(user_client, [{**MARCO, "birthDate": "2027-03-02"}])

    assert await list_travellers(user_client) == [GIULIA]


async def test_twenty_travellers_are_saved(user_client):
    assert (await save_travellers(user_client, build_travellers(20))).status_code == 200


@pytest.mark.parametrize("traveller_count", [21, 101])
async def test_refusal_of_more_travellers_names_the_limit(user_client, traveller_count):
    response = await save_travellers(user_client, [GIULIA] * traveller_count)

    assert response.json() == {
        "code": "traveller_limit_reached",
        "message": f"items has {traveller_count} travellers; the limit is 20",
    }


async def test_merge_puts_booked_travellers_first(user_client, session):
    await save_travellers(user_client, [GIULIA])

    await merge_booked_travellers(session, user_client, [MARCO])

    assert await list_travellers(user_client) == [MARCO, GIULIA]


async def test_merge_matches_names_without_case_or_apostrophe_style(user_client, session):
    retyped = {**GIULIA, "firstName": "GIULIA", "lastName": "D’Angelo"}
    await save_travellers(user_client, [GIULIA])

    await merge_booked_travellers(session, user_client, [retyped])

    assert await list_travellers(user_client) == [retyped]


async def test_merge_keeps_a_document_number_that_the_booking_omits(user_client, session):
    await save_travellers(user_client, [GIULIA])

    await merge_booked_travellers(session, user_client, [{**GIULIA, "documentNo": None}])

    assert await list_travellers(user_client) == [GIULIA]


async def test_merge_into_a_full_list_drops_no_saved_traveller(user_client, session):
    await save_travellers(user_client, build_travellers(20))

    await merge_booked_travellers(session, user_client, [GIULIA])

    assert await list_travellers(user_client) == build_travellers(20)
