"""Publishes the missing experiences and extends the calendars of the stored ones."""

from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.dates import SALES_PERIOD_DAYS, get_weekday, is_holiday, list_following_dates
from dev.demo.pictures import PictureIds
from dev.demo.schemas import DemoCatalogue, DemoExperience
from salpa.discovery.models import Experience, ExperienceDate
from salpa.discovery.publishing import publish_experiences
from salpa.discovery.staff_schemas import ExperienceDateInput, ExperienceInput, ListingInput

PEAK_MONTHS = frozenset({8, 12})
PEAK_WEEKDAYS = frozenset({"sat", "sun"})
PEAK_PRICE_FACTOR = 1.12


def build_calendar_entry(experience: DemoExperience, day: date) -> ExperienceDateInput:
    weekday = get_weekday(day)
    is_peak = day.month in PEAK_MONTHS or weekday in PEAK_WEEKDAYS or is_holiday(day)
    is_closed = day.month in experience.closed_months or weekday in experience.closed_weekdays
    price_euros = round(experience.adult_price_euros * (PEAK_PRICE_FACTOR if is_peak else 1))
    return ExperienceDateInput(
        date=day, adult_price_cents=price_euros * 100, available=not is_closed
    )


def build_experience_input(experience: DemoExperience, picture_ids: PictureIds) -> ExperienceInput:
    return ExperienceInput.model_validate(
        {**experience.staff_fields, "picture_id": picture_ids[experience.picture], "dates": []}
    )


async def load_experience_input(
    session: AsyncSession, experience_id: str, today: date
) -> ExperienceInput:
    """Return the input that would publish the stored experience, without its past dates."""
    stored = await session.get_one(Experience, experience_id)
    entries = await session.scalars(
        select(ExperienceDate).where(
            ExperienceDate.experience_id == experience_id, ExperienceDate.date >= today
        )
    )
    return ExperienceInput(
        duration_minutes=stored.duration_minutes,
        dates=[ExperienceDateInput.model_validate(entry) for entry in entries],
        **ListingInput.model_validate(stored).model_dump(),
    )


async def load_calendar_end_dates(session: AsyncSession, today: date) -> dict[str, date]:
    """Return the last calendar date of each stored experience, or `today` if that is later."""
    rows = await session.execute(
        select(Experience.id, func.greatest(func.max(ExperienceDate.date), today))
        .outerjoin(ExperienceDate)
        .group_by(Experience.id)
    )
    return dict(rows.all())


async def seed_experiences(
    session: AsyncSession, catalogue: DemoCatalogue, picture_ids: PictureIds, today: date
) -> None:
    end_dates = await load_calendar_end_dates(session, today)
    sales_end_date = today + timedelta(days=SALES_PERIOD_DAYS)
    items = []
    for experience in catalogue.experiences:
        end_date = end_dates.get(experience.id, today)
        missing_dates = list_following_dates(end_date, (sales_end_date - end_date).days)
        if not missing_dates:
            continue
        if experience.id in end_dates:
            item = await load_experience_input(session, experience.id, today)
        else:
            item = build_experience_input(experience, picture_ids)
        item.dates += [build_calendar_entry(experience, day) for day in missing_dates]
        items.append(item)
    if items:
        await publish_experiences(session, items)
