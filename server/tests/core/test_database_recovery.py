from contextlib import asynccontextmanager

from sqlalchemy import make_url

from dev.databases import execute_maintenance_statement
from salpa.accounts import router as accounts_router
from salpa.accounts.users import update_user
from tests.fixtures.application import terminate_connections


@asynccontextmanager
async def refuse_connections(database_url):
    statement = f'ALTER DATABASE "{make_url(database_url).database}" ALLOW_CONNECTIONS'
    await execute_maintenance_statement(f"{statement} false")
    try:
        await terminate_connections(database_url)
        yield
    finally:
        await execute_maintenance_statement(f"{statement} true")


async def test_first_request_after_dropped_idle_connections_succeeds(user_client, database_url):
    await terminate_connections(database_url)

    assert (await user_client.patch("/me", json={"name": "Giulia"})).status_code == 200


async def test_connection_dropped_before_commit_is_not_acknowledged(
    user_client, database_url, monkeypatch
):
    async def update_and_disconnect(*arguments):
        user = await update_user(*arguments)
        await terminate_connections(database_url)
        return user

    monkeypatch.setattr(accounts_router, "update_user", update_and_disconnect)

    response = await user_client.patch("/me", json={"name": "Giulia"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert (await user_client.get("/me")).json()["name"] is None


async def test_health_follows_the_database(client, database_url):
    async with refuse_connections(database_url):
        outage_response = await client.get("/health")

    assert outage_response.status_code == 503
    assert (await client.get("/health")).json() == {"status": "ok"}
