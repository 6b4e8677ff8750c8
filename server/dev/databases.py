"""Creates and drops databases on the server that DATABASE_URL names."""

import asyncio
import getpass
import os
import sys

import asyncpg
from sqlalchemy import make_url

from salpa.core.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "postgresql:///salpa"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, with its database replaced by `database_name` when given."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name).render_as_string(hide_password=False)


async def execute_maintenance_statement(statement: str) -> None:
    connection = await asyncpg.connect(get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_name: str, template_name: str = "template0") -> None:
    await execute_maintenance_statement(
        f'CREATE DATABASE "{database_name}" TEMPLATE "{template_name}" ENCODING \'UTF8\''
    )


async def drop_database(database_name: str) -> None:
    await execute_maintenance_statement(f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)')


async def create_missing_database() -> None:
    try:
        connection = await asyncpg.connect(get_database_url(), timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        await create_database(make_url(get_database_url()).database or getpass.getuser())
    else:
        await connection.close()


def ensure_database_exists() -> None:
    """Create the database of DATABASE_URL if missing, or exit with a line naming the cause."""
    url = make_url(get_database_url())
    role = url.username or getpass.getuser()
    try:
        asyncio.run(create_missing_database())
    except OSError:
        sys.exit(f"PostgreSQL is not reachable at {url}. Start it, or set DATABASE_URL.")
    except asyncpg.InvalidAuthorizationSpecificationError as exception:
        sys.exit(
            f"PostgreSQL refused the login ({exception}). Set DATABASE_URL, or create "
            f"the role: sudo -u postgres createuser --createdb {role}"
        )
    except asyncpg.InsufficientPrivilegeError:
        sys.exit(
            f"Role {role} cannot create database {url.database}. Allow it: "
            f"sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
        )
