"""SQL expressions that several catalogue statements share."""

from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import ColumnElement, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

Value = TypeVar("Value")


def match_any(column: InstrumentedAttribute[Value], values: Iterable[Value]) -> ColumnElement[bool]:
    """Return `column = ANY(values)`: unlike IN, one prepared statement serves every length."""
    return column == any_(literal(list(values), ARRAY(column.type)))
