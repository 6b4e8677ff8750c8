"""Validation and comparison of people's names."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

MAX_NAME_LENGTH = 100
# Persian and Indic spellings use the zero-width non-joiner and joiner.
NAME_PUNCTUATION = frozenset(" -'’.·・\u200c\u200d")


def is_name_character(character: str) -> bool:
    is_letter_or_mark = unicodedata.category(character).startswith(("L", "M"))
    return is_letter_or_mark or character in NAME_PUNCTUATION


def normalize_name(value: str) -> str:
    """Compose accents and collapse whitespace, or raise ValueError if `value` is not a name."""
    name = " ".join(unicodedata.normalize("NFC", value).split())
    for character in name:
        if not is_name_character(character):
            raise ValueError(f"must not contain {character!r}")
    if not any(map(str.isalpha, name)):
        raise ValueError("must contain a letter")
    return name


def get_name_key(name: str) -> str:
    """Return a key that is equal for names differing only in case or apostrophe style."""
    return name.casefold().replace("’", "'")


PersonName = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)
]
