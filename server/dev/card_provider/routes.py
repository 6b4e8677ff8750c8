"""The protocol endpoints and the payment page of the stand-in card provider."""

from contextvars import ContextVar
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Form, HTTPException, Request
from fastapi.responses import HTMLResponse, RedirectResponse, Response

from dev.card_provider.page import render_page
from dev.card_provider.provider import CARD_PROVIDER_SECRET, CardProvider
from salpa.core.language import RequestLanguage
from salpa.integrations.hosted_page_gateway import (
    Operation,
    SessionCreation,
    SessionPage,
    SessionReference,
    has_valid_signature,
)
from salpa.integrations.payment_gateway import CardSessionState, CardSessionStatus

MOUNT_PATH = "/dev/card"

request_origin: ContextVar[str] = ContextVar("request_origin", default="http://localhost")
"""Scheme and host of the API request being served. A phone cannot open a localhost URL."""

router = APIRouter()


async def get_provider(request: Request) -> CardProvider:
    provider: CardProvider = request.app.state.provider
    if not provider.is_available:
        raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE)
    return provider


Provider = Annotated[CardProvider, Depends(get_provider)]


async def check_signature(request: Request, operation: Operation) -> None:
    body = await request.body()
    if not has_valid_signature(CARD_PROVIDER_SECRET, operation, body, request.headers):
        raise HTTPException(HTTPStatus.UNAUTHORIZED)


@router.post("/create")
async def create_session(
    creation: SessionCreation, request: Request, provider: Provider
) -> SessionPage:
    await check_signature(request, "create")
    provider.create_session(creation)
    payment_url = f"{request_origin.get()}{MOUNT_PATH}/pay/{creation.session_id}"
    return SessionPage(payment_url=payment_url)


@router.post("/void")
async def void_session(
    reference: SessionReference, request: Request, provider: Provider
) -> CardSessionState:
    await check_signature(request, "void")
    provider.finish_session(reference.session_id, CardSessionStatus.CLOSED)
    return provider.get_state(reference.session_id)


@router.post("/query")
async def query_session(
    reference: SessionReference, request: Request, provider: Provider
) -> CardSessionState:
    await check_signature(request, "query")
    return provider.get_state(reference.session_id)


@router.get("/pay/{session_id}")
async def show_page(session_id: UUID, provider: Provider, language: RequestLanguage) -> Response:
    status = provider.get_state(session_id).status
    session = provider.sessions.get(session_id)
    if session is None:
        return HTMLResponse(render_page(None, status, language), HTTPStatus.NOT_FOUND)
    return HTMLResponse(render_page(session.creation, status, session.creation.language))


@router.post("/pay/{session_id}")
async def submit_page(
    session_id: UUID,
    outcome: Annotated[Literal["succeeded", "declined"], Form()],
    provider: Provider,
    language: RequestLanguage,
) -> Response:
    if provider.get_state(session_id).status is not CardSessionStatus.OPEN:
        return await show_page(session_id, provider, language)
    provider.finish_session(session_id, CardSessionStatus(outcome))
    await provider.send_callback(provider.get_state(session_id))
    return_url = provider.sessions[session_id].creation.return_url
    return RedirectResponse(return_url, HTTPStatus.SEE_OTHER)
