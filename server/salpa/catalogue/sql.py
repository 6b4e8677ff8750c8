"""SQL helpers that the readers of the catalogue share."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Executable, Row, Select, Text, any_, bindparam, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

Value = TypeVar("Value")

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

LANGUAGE = bindparam("language", type_=Text)


def match_any(column: InstrumentedAttribute[Value], values: Iterable[Value]) -> ColumnElement[bool]:
    """Return `column = ANY(values)`: unlike IN, one prepared statement serves every length."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def localize_column(translations: InstrumentedAttribute[Any]) -> ColumnElement[str]:
    """Return the text of `translations` in the language of the `language` bind parameter."""
    return translations.op("->>", return_type=Text)(LANGUAGE)


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> Sequence[AnyRow]:
    """Execute on the connection, which skips the ORM's per-column set-up of each result.

    It also skips the autoflush, so `statement` does not see pending changes to ORM objects.
    """
    connection = await session.connection()
    return (await connection.execute(statement, parameters)).all()
