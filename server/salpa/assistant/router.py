from fastapi import APIRouter

from salpa.assistant.match_probe import MatchProbe
from salpa.assistant.parser import parse_description
from salpa.assistant.place_catalogue import get_gazetteer, label_criteria, load_place_catalogue
from salpa.assistant.schemas import HolidayDescription, Interpretation, SuggestionResponse
from salpa.assistant.suggestions import find_suggestion
from salpa.context import Context, ReadSession
from salpa.core.language import RequestLanguage
from salpa.search.criteria import SearchCriteria

router = APIRouter(tags=["assistant"])


@router.post("/assistant")
async def interpret_description(
    description: HolidayDescription,
    session: ReadSession,
    context: Context,
    language: RequestLanguage,
) -> Interpretation:
    """Return the search criteria that an Italian or English holiday description states."""
    catalogue = await load_place_catalogue(session)
    parsed = parse_description(description.text, get_gazetteer(catalogue), context.get_today())
    return Interpretation(
        **dict(label_criteria(parsed.criteria, catalogue, language)),
        assumed_fields=parsed.assumed_fields,
    )


@router.post("/assistant/suggestion")
async def suggest_criteria(
    criteria: SearchCriteria, session: ReadSession, context: Context, language: RequestLanguage
) -> SuggestionResponse:
    """Return the smallest change that gives a match to criteria that have none."""
    probe = MatchProbe(session, await load_place_catalogue(session), context.get_today())
    return SuggestionResponse(suggestion=await find_suggestion(probe, criteria, language))
