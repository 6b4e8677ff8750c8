"""The base class and the bounded field types of the API's schemas."""

from datetime import date
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_CENTS = 100_000_000
MAX_INTEGER_ID = 2**31 - 1
MAX_PAGE_SIZE = 50

# PostgreSQL cannot store the NUL character.
MULTILINE_PATTERN = r"^[^\x00]*$"
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"
SLUG_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"
MESSAGE_BY_PATTERN = {
    MULTILINE_PATTERN: "Must not contain the NUL character",
    SINGLE_LINE_PATTERN: "Must not contain a tab, a line break or another control character",
    SLUG_PATTERN: "Must be lower-case letters and digits, joined by single hyphens",
}


class Schema(BaseModel):
    """A model with snake_case attributes and camelCase JSON names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        use_attribute_docstrings=True,
        # Input includes document numbers, which must not reach the logs.
        hide_input_in_errors=True,
    )


class ResponseSchema(Schema):
    """A schema that only the server fills, by attribute name and with text already trimmed."""

    model_config = ConfigDict(validate_by_alias=False, str_strip_whitespace=False)


Cents = Annotated[int, Field(ge=0, le=MAX_CENTS)]
IntegerId = Annotated[int, Field(ge=1, le=MAX_INTEGER_ID)]
Slug = Annotated[str, StringConstraints(pattern=SLUG_PATTERN, max_length=80)]
ShortText = Annotated[
    str, StringConstraints(min_length=1, max_length=200, pattern=SINGLE_LINE_PATTERN)
]
LongText = Annotated[
    str, StringConstraints(min_length=1, max_length=20_000, pattern=MULTILINE_PATTERN)
]
BoundedDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 1, 1))]
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
PageOffset = Annotated[int, Field(ge=0, le=1_000_000)]
