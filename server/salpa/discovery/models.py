"""Tables of the discovery domain."""

import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from salpa.catalogue.models import Translations
from salpa.core.database import Base


class Listing(Base):
    """The columns that experiences and tours share."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    country_code: Mapped[str] = mapped_column(index=True)
    name: Mapped[Translations]
    description: Mapped[Translations]
    picture_id: Mapped[str | None] = mapped_column(ForeignKey("pictures.id"))


class Experience(Listing):
    __tablename__ = "experiences"

    duration_minutes: Mapped[int]


class ExperienceDate(Base):
    __tablename__ = "experience_dates"

    experience_id: Mapped[str] = mapped_column(
        ForeignKey("experiences.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    adult_price_cents: Mapped[int]
    available: Mapped[bool]


class Tour(Listing):
    __tablename__ = "tours"

    price_from_cents: Mapped[int]
    itinerary: Mapped[list[dict[str, dict[str, str]]]] = mapped_column(JSONB)
    """One TourDayInput for each day."""
    inclusions: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
