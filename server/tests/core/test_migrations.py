import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from salpa.core.database import Base
from salpa.core.migrations import create_alembic_config, upgrade_database


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def list_table_names(connection):
    return inspect(connection).get_table_names()


async def test_migrations_produce_the_schema_of_the_models(context):
    async with context.engine.connect() as connection:
        assert await connection.run_sync(find_schema_differences) == []


async def test_downgrade_removes_every_table(context, database_url):
    await asyncio.to_thread(command.downgrade, create_alembic_config(database_url), "base")
    async with context.engine.connect() as connection:
        table_names = await connection.run_sync(list_table_names)
    await asyncio.to_thread(upgrade_database, database_url)

    assert table_names == ["alembic_version"]
