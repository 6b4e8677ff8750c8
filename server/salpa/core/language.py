"""The supported languages and the choice of one for a request."""

from enum import StrEnum
from typing import Annotated

from babel import negotiate_locale
from fastapi import Depends, Request


class Language(StrEnum):
    IT = "it"
    EN = "en"


async def get_request_language(request: Request) -> Language:
    """Return the first supported language of `Accept-Language`, or Italian."""
    header = request.headers.get("accept-language", "").lower()
    preferred_tags = [entry.partition(";")[0].strip() for entry in header.split(",")]
    return Language(negotiate_locale(preferred_tags, Language, sep="-") or Language.IT)


RequestLanguage = Annotated[Language, Depends(get_request_language)]
