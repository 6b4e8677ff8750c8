"""Versioned booking terms. A published version never changes."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import DestinationLevel
from salpa.catalogue.models import Destination, Terms
from salpa.catalogue.publishing.bulk import acquire_publishing_lock
from salpa.catalogue.schemas import TermsDetail
from salpa.catalogue.staff_schemas import TermsInput
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language

SELECT_CURRENT_VERSION = select(func.max(Terms.version))


async def publish_terms(session: AsyncSession, terms: TermsInput, now: datetime) -> int:
    """Return the version of `terms`, which is new unless they equal the current ones."""
    await acquire_publishing_lock(session)
    current = await session.scalar(select(Terms).order_by(Terms.version.desc()).limit(1))
    if current and TermsInput.model_validate(current) == terms:
        return current.version
    version = current.version + 1 if current else 1
    session.add(Terms(**terms.model_dump(), version=version, published_at=now))
    return version


async def load_current_terms_version(session: AsyncSession) -> int:
    if version := await session.scalar(SELECT_CURRENT_VERSION):
        return version
    raise ApiError(ErrorCode.TERMS_UNAVAILABLE, "No terms are published; see PUT /staff/terms")


async def load_entry_requirements(
    session: AsyncSession, country_code: str, language: Language
) -> str:
    requirements = await session.scalar(
        select(Destination.entry_requirements).where(
            Destination.country_code == country_code, Destination.level == DestinationLevel.COUNTRY
        )
    )
    if not requirements:
        raise ApiError(ErrorCode.NOT_FOUND, f"Country {country_code} does not exist")
    return requirements[language]


async def load_terms(
    session: AsyncSession,
    language: Language,
    version: int | None = None,
    country_code: str | None = None,
) -> TermsDetail:
    """Return the terms of `version`, or the current ones."""
    terms = await session.get(Terms, version or await load_current_terms_version(session))
    if not terms:
        raise ApiError(ErrorCode.NOT_FOUND, f"Terms version {version} does not exist")
    return TermsDetail(
        version=terms.version,
        published_at=terms.published_at,
        payment_conditions=terms.payment_conditions[language],
        cancellation_fees=terms.cancellation_fees[language],
        package_travel_rights=terms.package_travel_rights[language],
        organiser_contacts=terms.organiser_contacts[language],
        entry_requirements=(
            await load_entry_requirements(session, country_code, language) if country_code else None
        ),
    )
