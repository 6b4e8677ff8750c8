from typing import Annotated

from fastapi import APIRouter, Path, Query

from salpa.catalogue.enums import Region
from salpa.catalogue.parameters import PropertyIdPath
from salpa.context import Context, ReadSession
from salpa.core.language import RequestLanguage
from salpa.core.schemas import Slug
from salpa.quotes.schemas import PartyCriteria
from salpa.search.autocomplete import suggest_destinations
from salpa.search.criteria import (
    DestinationCriteria,
    OfferPageQuery,
    PropertyDeparturesQuery,
    SearchCriteria,
)
from salpa.search.destination_pages import load_destination_page, load_region_page
from salpa.search.directory import build_destination_summary
from salpa.search.home import load_home_page
from salpa.search.offers import list_property_offers, search_offers
from salpa.search.options import load_origin_airports, load_search_options
from salpa.search.price_calendar import load_price_calendar
from salpa.search.schemas import (
    AirportList,
    DestinationList,
    DestinationPage,
    HomePage,
    OfferList,
    OfferPage,
    PriceCalendar,
    SearchOptions,
)

MAX_QUERY_LENGTH = 200

router = APIRouter(tags=["search"])


@router.get("/departures")
async def search_departures(
    query: Annotated[OfferPageQuery, Query()],
    session: ReadSession,
    context: Context,
    language: RequestLanguage,
) -> OfferPage:
    """Return the cheapest bookable offer of each matching property."""
    today = context.get_today()
    return await search_offers(session, query, today, language, query.limit, query.offset)


@router.get("/departures/calendar")
async def get_price_calendar(
    criteria: Annotated[SearchCriteria, Query()], session: ReadSession, context: Context
) -> PriceCalendar:
    """Return the lowest price per person of each date that has a matching departure."""
    return await load_price_calendar(session, criteria, context.get_today())


@router.get("/departures/options")
async def get_search_options(
    destination: Annotated[DestinationCriteria, Query()],
    session: ReadSession,
    context: Context,
    language: RequestLanguage,
) -> SearchOptions:
    """Return the night counts and airports that have bookable departures."""
    return await load_search_options(session, destination, context.get_today(), language)


@router.get("/properties/{propertyId}/departures")
async def list_property_departures(
    property_id: PropertyIdPath,
    query: Annotated[PropertyDeparturesQuery, Query()],
    session: ReadSession,
    context: Context,
    language: RequestLanguage,
) -> OfferList:
    """Return an offer for each airport and night count on one date, cheapest first."""
    offers = await list_property_offers(session, property_id, query, context.get_today(), language)
    return OfferList(items=offers)


@router.get("/home")
async def get_home(
    party: Annotated[PartyCriteria, Query()],
    context: Context,
    language: RequestLanguage,
) -> HomePage:
    return await load_home_page(context, party, language)


@router.get("/destinations")
async def search_destinations(
    session: ReadSession,
    language: RequestLanguage,
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
) -> DestinationList:
    """Return the best matches for `query`, or the largest localities when it is empty."""
    entries = await suggest_destinations(session, query)
    return DestinationList(items=[build_destination_summary(entry, language) for entry in entries])


@router.get("/destinations/{destinationId}")
async def get_destination(
    destination_id: Annotated[Slug, Path(alias="destinationId")],
    session: ReadSession,
    language: RequestLanguage,
) -> DestinationPage:
    return await load_destination_page(session, destination_id, language)


@router.get("/regions/{region}")
async def get_region(
    region: Region, session: ReadSession, language: RequestLanguage
) -> DestinationPage:
    return await load_region_page(session, region, language)


@router.get("/airports")
async def list_airports(session: ReadSession, language: RequestLanguage) -> AirportList:
    """Return the airports where trips start."""
    return AirportList(items=await load_origin_airports(session, language))
