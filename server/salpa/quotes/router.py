from typing import Annotated

from fastapi import APIRouter, Query

from salpa.catalogue.parameters import DepartureIdPath
from salpa.context import Context, ReadSession
from salpa.core.language import RequestLanguage
from salpa.pricing.party import create_party
from salpa.quotes.options import load_departure_detail
from salpa.quotes.schemas import DepartureDetail, PartyCriteria, Quote, QuoteRequest
from salpa.quotes.service import build_quote, calculate_quote

router = APIRouter(tags=["quotes"])


@router.get("/departures/{departureId}")
async def get_departure(
    departure_id: DepartureIdPath,
    query: Annotated[PartyCriteria, Query()],
    session: ReadSession,
    context: Context,
    language: RequestLanguage,
) -> DepartureDetail:
    """Return the flights and the options priced for the party, also when it cannot book."""
    party = create_party(query.adult_count, query.child_ages)
    return await load_departure_detail(session, departure_id, party, context.get_today(), language)


@router.post("/quotes")
async def create_quote(
    body: QuoteRequest, session: ReadSession, context: Context, language: RequestLanguage
) -> Quote:
    """Price a selection and list its payment plans. Nothing is stored or reserved."""
    today = context.get_today()
    return build_quote(await calculate_quote(session, body, today), today, language)
