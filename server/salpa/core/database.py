"""The declarative base and the engine."""

from datetime import datetime
from enum import Enum, StrEnum
from typing import Any, ClassVar

import sqlalchemy
from sqlalchemy import DateTime, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from salpa.core.settings import DatabaseSettings


def get_enum_values(enum_class: type[Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new enum member needs no migration.
        StrEnum: sqlalchemy.Enum(
            StrEnum, native_enum=False, length=40, values_callable=get_enum_values
        ),
    }


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        make_url(settings.database_url).set(drivername="postgresql+asyncpg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Parameters include document numbers, which must not reach the logs.
        hide_parameters=True,
    )
