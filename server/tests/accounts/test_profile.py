import pytest

from tests.fixtures.accounts import USER_EMAIL


async def test_profile_shows_the_signed_in_account(user_client):
    response = await user_client.get("/me")

    assert response.json() == {
        "id": str(user_client.user.id),
        "email": USER_EMAIL,
        "name": None,
        "language": "it",
    }


async def test_update_keeps_omitted_fields(user_client):
    await user_client.patch("/me", json={"name": "Giulia D’Angelo"})
    await user_client.patch("/me", json={"language": "en"})

    profile = (await user_client.get("/me")).json()
    assert (profile["name"], profile["language"]) == ("Giulia D’Angelo", "en")


@pytest.mark.parametrize("empty_name", [None, "", "  "])
async def test_empty_name_removes_the_name(user_client, empty_name):
    await user_client.patch("/me", json={"name": "Giulia"})

    response = await user_client.patch("/me", json={"name": empty_name})

    assert response.json()["name"] is None


async def test_unsupported_language_is_refused(user_client):
    response = await user_client.patch("/me", json={"language": "de"})

    assert response.json()["fieldErrors"][0]["field"] == "language"
