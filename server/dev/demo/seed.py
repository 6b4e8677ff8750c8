"""Adds the part of the demo catalogue that the database lacks on the current date."""

from collections.abc import Awaitable, Callable
from datetime import date
from typing import TypeVar

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dev.demo.departures import seed_departures
from dev.demo.experiences import seed_experiences
from dev.demo.inputs import (
    build_destination_inputs,
    build_property_inputs,
    build_review_inputs,
    build_tour_inputs,
)
from dev.demo.loading import load_demo_catalogue
from dev.demo.pictures import PictureIds, upload_pictures
from dev.demo.schemas import DemoCatalogue
from salpa.catalogue.models import Airport, Destination, Extra, Property, Review, Terms
from salpa.catalogue.publishing.content import publish_airports, publish_extras, publish_reviews
from salpa.catalogue.publishing.destinations import publish_destinations
from salpa.catalogue.publishing.properties import publish_properties
from salpa.catalogue.terms import publish_terms
from salpa.context import ServerContext
from salpa.discovery.models import Tour
from salpa.discovery.publishing import publish_tours

Item = TypeVar("Item")


async def publish_missing_items(
    session: AsyncSession,
    key_column: InstrumentedAttribute[str],
    publish_items: Callable[[AsyncSession, list[Item]], Awaitable[None]],
    items: list[Item],
) -> None:
    """Publish the `items` whose key is not in `key_column`, so that staff edits are kept."""
    stored_keys = set(await session.scalars(select(key_column)))
    missing_items = [item for item in items if getattr(item, key_column.key) not in stored_keys]
    if missing_items:
        await publish_items(session, missing_items)


async def seed_records(
    session: AsyncSession, catalogue: DemoCatalogue, picture_ids: PictureIds, today: date
) -> None:
    destinations = build_destination_inputs(catalogue, picture_ids)
    properties = build_property_inputs(catalogue, picture_ids)
    reviews = build_review_inputs(catalogue, today)
    tours = build_tour_inputs(catalogue, picture_ids)
    await publish_missing_items(session, Airport.iata, publish_airports, catalogue.airports)
    await publish_missing_items(session, Destination.id, publish_destinations, destinations)
    await publish_missing_items(session, Property.id, publish_properties, properties)
    await publish_missing_items(session, Review.id, publish_reviews, reviews)
    await publish_missing_items(session, Extra.id, publish_extras, catalogue.extras)
    await publish_missing_items(session, Tour.id, publish_tours, tours)


async def seed_demo_catalogue(context: ServerContext) -> None:
    catalogue = load_demo_catalogue()
    today = context.get_today()
    picture_ids = await upload_pictures(context)
    async with context.session_factory.begin() as session:
        if not await session.scalar(select(Terms.version).limit(1)):
            await publish_terms(session, catalogue.terms, context.get_now())
        await seed_records(session, catalogue, picture_ids, today)
        await seed_departures(session, catalogue, today)
        await seed_experiences(session, catalogue, picture_ids, today)
        # Until autovacuum runs, the planner would otherwise treat the new tables as empty.
        await session.execute(text("ANALYZE destinations, properties, departures, departure_rooms"))
