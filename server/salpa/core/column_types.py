"""A JSONB column that holds a list of schemas."""

from typing import TypeVar

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Dialect, Text, TypeDecorator, cast, type_coerce
from sqlalchemy.dialects.postgresql import JSONB

Item = TypeVar("Item")


class JsonList(TypeDecorator[list[Item]]):
    """To store a change, assign a new list: a change in place is not detected."""

    impl = JSONB
    cache_ok = True

    def __init__(self, list_type: type[list[Item]]) -> None:
        super().__init__()
        # SQLAlchemy builds the statement cache key from the attributes named like parameters.
        self.list_type = list_type
        self._adapter = TypeAdapter(list_type)

    def column_expression(self, column: ColumnElement[list[Item]]) -> ColumnElement[list[Item]]:
        """Select the JSON as text, which Pydantic parses and validates in one pass."""
        return type_coerce(cast(column, Text), self)

    def process_bind_param(self, value: list[Item] | None, dialect: Dialect) -> object:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: str | None, dialect: Dialect) -> list[Item] | None:
        return None if value is None else self._adapter.validate_json(value)
