"""Alembic environment. The address comes from the caller or from DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import salpa.routers  # noqa: F401 - registers the tables of every domain on Base.metadata
from salpa.core.database import Base, create_engine
from salpa.core.settings import DatabaseSettings


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def run_migrations() -> None:
    engine = create_engine(DatabaseSettings(**context.config.attributes))
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(run_migrations())
