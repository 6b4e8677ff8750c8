"""The structured content that the shared email layout renders. Every string is plain text."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import ClassVar, Literal


@dataclass(frozen=True)
class Paragraph:
    """Text whose line breaks are kept."""

    kind: ClassVar[str] = "paragraph"
    text: str
    title: str | None = None
    variant: Literal["body", "warning", "quote", "legal"] = "body"


@dataclass(frozen=True)
class Highlight:
    """One short value in large type, such as a code or an amount."""

    kind: ClassVar[str] = "highlight"
    text: str
    title: str | None = None
    caption: str | None = None


@dataclass(frozen=True)
class Row:
    label: str
    value: str
    caption: str | None = None
    is_total: bool = False


@dataclass(frozen=True)
class Table:
    """Short values, such as amounts, each beside its label."""

    kind: ClassVar[str] = "table"
    rows: Sequence[Row]
    title: str | None = None


@dataclass(frozen=True)
class FieldList:
    """Long or multiline values, each below its label."""

    kind: ClassVar[str] = "field_list"
    rows: Sequence[Row]
    title: str | None = None


Block = Paragraph | Highlight | Table | FieldList


@dataclass(frozen=True)
class EmailContent:
    subject: str
    heading: str
    blocks: Sequence[Block]
    header: Paragraph | None = None
    """Shown below the wordmark, such as the booking that the email concerns."""
