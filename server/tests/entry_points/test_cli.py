import pytest

from tests.entry_points.commands import run_command
from tests.fixtures.accounts import STAFF_EMAIL

STAFF_PATH = "/staff/support/threads"


async def test_granted_role_applies_to_an_open_session(user_client, database_url):
    await run_command(database_url, "grant-staff", "Giulia@Example.com")

    assert (await user_client.get(STAFF_PATH)).status_code == 200


async def test_revoked_role_applies_to_an_open_session(staff_client, database_url):
    await run_command(database_url, "revoke-staff", STAFF_EMAIL)

    assert (await staff_client.get(STAFF_PATH)).status_code == 403


async def test_migrate_prepares_an_empty_database(empty_database_url):
    await run_command(empty_database_url, "migrate")

    result = await run_command(empty_database_url, "grant-staff", STAFF_EMAIL)

    assert result.output == f"{STAFF_EMAIL} has the staff role.\n"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["revoke-staff", "nobody@example.com"], "No account has the email nobody@example.com"),
        (["grant-staff", "giulia"], "email: An email address must have an @-sign."),
    ],
)
async def test_refusal_is_one_line(database_url, arguments, expected_message):
    result = await run_command(database_url, *arguments)

    assert (result.exit_code, result.output) == (1, f"{expected_message}\n")


async def test_missing_database_is_named_in_one_line(missing_database_url):
    result = await run_command(missing_database_url, "migrate")

    [message] = result.output.splitlines()
    assert "does not exist" in message
