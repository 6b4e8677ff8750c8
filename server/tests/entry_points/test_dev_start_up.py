import asyncio
import socket
from unittest.mock import AsyncMock

import asyncpg
import pytest

from dev.databases import ensure_database_exists
from dev.main import STAFF_EMAIL, check_port_is_free
from tests.fixtures.accounts import extract_code


def read_database_exit_message():
    with pytest.raises(SystemExit) as exception_info:
        ensure_database_exists()
    return str(exception_info.value)


async def test_first_start_creates_a_database_with_a_staff_login(
    missing_database_url, environment, start_server
):
    environment["DATABASE_URL"] = missing_database_url
    process, client = await start_server("dev.main", "--no-seed")

    await client.post("/auth/request", json={"email": STAFF_EMAIL})
    credentials = {"email": STAFF_EMAIL, "code": extract_code(process.read_output())}
    token = (await client.post("/auth/verify", json=credentials)).json()["token"]

    client.headers["Authorization"] = f"Bearer {token}"
    assert (await client.get("/staff/support/threads")).status_code == 200


def test_busy_port_is_named():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
        with pytest.raises(SystemExit, match=f"Port {port} is not available"):
            check_port_is_free(host, port)


async def test_unreachable_postgresql_is_named(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///salpa?host={tmp_path}")

    assert "PostgreSQL is not reachable" in await asyncio.to_thread(read_database_exit_message)


@pytest.mark.parametrize(
    ("exception_class", "expected_command"),
    [
        (asyncpg.InvalidAuthorizationSpecificationError, "createuser --createdb giulia"),
        (asyncpg.InsufficientPrivilegeError, 'ALTER ROLE "giulia" CREATEDB'),
    ],
)
async def test_role_problem_names_its_remedy(monkeypatch, exception_class, expected_command):
    monkeypatch.setenv("DATABASE_URL", "postgresql://giulia@/salpa")
    monkeypatch.setattr(asyncpg, "connect", AsyncMock(side_effect=exception_class("refused")))

    assert expected_command in await asyncio.to_thread(read_database_exit_message)
