"""Reads what a card shows of a property, in the language of the `language` bind parameter."""

from typing import Any

from sqlalchemy.orm import aliased

from salpa.catalogue.models import Destination, Property
from salpa.catalogue.schemas import PropertySummary
from salpa.catalogue.serializers import build_optional_picture
from salpa.catalogue.sql import AnyRow, AnySelect, localize_column

Country = aliased(Destination, name="countries")

PROPERTY_SUMMARY_COLUMNS: tuple[Any, ...] = (
    Property.id.label("property_id"),
    Property.name.label("property_name"),
    Property.stars,
    Property.rating,
    Property.review_count,
    Property.area,
    Property.address,
    Property.latitude,
    Property.longitude,
    Property.italian_resort,
    Property.photo_ids[1].label("picture_id"),
    Property.locality_id,
    localize_column(Destination.name).label("locality_name"),
    Destination.region,
    Country.id.label("country_id"),
    localize_column(Country.name).label("country_name"),
    Country.country_code,
)


def join_locality_and_country(statement: AnySelect) -> AnySelect:
    """Join the other tables of PROPERTY_SUMMARY_COLUMNS to `statement`, which reads properties."""
    return statement.join(Property.locality).join(Destination.parent.of_type(Country))


def build_property_summary(row: AnyRow) -> PropertySummary:
    """`row` has the PROPERTY_SUMMARY_COLUMNS."""
    return PropertySummary(
        id=row.property_id,
        name=row.property_name,
        stars=row.stars,
        rating=row.rating,
        review_count=row.review_count,
        area=row.area,
        address=row.address,
        latitude=row.latitude,
        longitude=row.longitude,
        italian_resort=row.italian_resort,
        locality_id=row.locality_id,
        locality_name=row.locality_name,
        country_id=row.country_id,
        country_name=row.country_name,
        country_code=row.country_code,
        region=row.region,
        picture=build_optional_picture(row.picture_id),
    )
