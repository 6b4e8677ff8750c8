"""Reads experiences and their calendars."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.sql import match_any
from salpa.core.language import Language
from salpa.discovery.listings import build_listing_summary, load_listing, load_listing_page
from salpa.discovery.models import Experience, ExperienceDate
from salpa.discovery.schemas import (
    ExperienceDay,
    ExperienceDetail,
    ExperiencePage,
    ExperienceSummary,
    ListingFilter,
)

CALENDAR_LENGTH = relativedelta(months=12)


def match_calendar_dates(today: date) -> ColumnElement[bool]:
    return (ExperienceDate.date >= today) & (ExperienceDate.date < today + CALENDAR_LENGTH)


async def load_lowest_prices(
    session: AsyncSession, experience_ids: list[str], today: date
) -> dict[str, int]:
    rows = await session.execute(
        select(
            ExperienceDate.experience_id,
            func.min(ExperienceDate.adult_price_cents).label("price_cents"),
        )
        .where(
            match_any(ExperienceDate.experience_id, experience_ids),
            match_calendar_dates(today),
            ExperienceDate.available,
        )
        .group_by(ExperienceDate.experience_id)
    )
    return {row.experience_id: row.price_cents for row in rows}


async def load_calendar(
    session: AsyncSession, experience_id: str, today: date
) -> list[ExperienceDay]:
    rows = await session.execute(
        select(
            ExperienceDate.date, ExperienceDate.adult_price_cents, ExperienceDate.available
        ).where(ExperienceDate.experience_id == experience_id, match_calendar_dates(today))
    )
    published_days = {row.date: ExperienceDay.model_validate(row._asdict()) for row in rows}
    day_count = (today + CALENDAR_LENGTH - today).days
    dates = [today + timedelta(days=offset) for offset in range(day_count)]
    return [
        published_days.get(day) or ExperienceDay(date=day, adult_price_cents=None, available=False)
        for day in dates
    ]


def build_experience_summary(
    experience: Experience, lowest_prices: dict[str, int], language: Language
) -> ExperienceSummary:
    return ExperienceSummary(
        **dict(build_listing_summary(experience, language)),
        duration_minutes=experience.duration_minutes,
        price_from_cents=lowest_prices.get(experience.id),
    )


async def load_experience_page(
    session: AsyncSession, filters: ListingFilter, today: date, language: Language
) -> ExperiencePage:
    page, experiences = await load_listing_page(session, Experience, filters, language)
    prices = await load_lowest_prices(session, [experience.id for experience in experiences], today)
    return ExperiencePage(
        **dict(page),
        items=[
            build_experience_summary(experience, prices, language) for experience in experiences
        ],
    )


async def load_experience_detail(
    session: AsyncSession, experience_id: str, today: date, language: Language
) -> ExperienceDetail:
    experience = await load_listing(session, Experience, experience_id)
    prices = await load_lowest_prices(session, [experience_id], today)
    return ExperienceDetail(
        **dict(build_experience_summary(experience, prices, language)),
        today=today,
        dates=await load_calendar(session, experience_id, today),
    )
