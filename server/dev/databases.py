"""Creates and drops databases on the server that DATABASE_URL names."""

import os

import asyncpg
from sqlalchemy import make_url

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
