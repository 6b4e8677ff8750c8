"""The structured content that the shared email layout renders. Every string is plain text."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import ClassVar


@dataclass(frozen=True)
class Paragraph:
    """Running text. Its line breaks are kept."""

    kind: ClassVar[str] = "paragraph"
    text: str
    title: str | None = None


@dataclass(frozen=True)
class Highlight:
    """One short value in large type, such as a code or an amount."""

    kind: ClassVar[str] = "highlight"
    text: str
    title: str | None = None


@dataclass(frozen=True)
class Row:
    label: str
    value: str
    is_total: bool = False


@dataclass(frozen=True)
class Table:
    kind: ClassVar[str] = "table"
    rows: Sequence[Row]
    title: str | None = None


Block = Paragraph | Highlight | Table


@dataclass(frozen=True)
class EmailContent:
    subject: str
    heading: str
    blocks: Sequence[Block]
