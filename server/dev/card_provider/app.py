"""Connects the stand-in card provider and the API, in one process."""

from fastapi import FastAPI
from httpx import ASGITransport
from starlette.datastructures import URL
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.card_provider.provider import CARD_PROVIDER_SECRET, CardProvider
from dev.card_provider.routes import MOUNT_PATH, request_origin, router
from salpa.integrations.hosted_page_gateway import HostedPageGateway

# ASGITransport calls the application directly, so no connection is made to this host.
IN_PROCESS_URL = "http://localhost"


class RequestOriginMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            url = URL(scope=scope)
            request_origin.set(f"{url.scheme}://{url.netloc}")
        await self._app(scope, receive, send)


def create_provider_app(provider: CardProvider) -> FastAPI:
    provider_app = FastAPI(openapi_url=None)
    provider_app.state.provider = provider
    provider_app.include_router(router)
    return provider_app


def create_card_gateway(provider: CardProvider) -> HostedPageGateway:
    """Return the production adapter, connected to `provider`."""
    transport = ASGITransport(create_provider_app(provider))
    return HostedPageGateway(IN_PROCESS_URL, CARD_PROVIDER_SECRET, IN_PROCESS_URL, transport)


def mount_card_provider(app: FastAPI, provider: CardProvider) -> None:
    """Serve the payment page of `provider` from `app`, and deliver its callbacks to `app`."""
    app.mount(MOUNT_PATH, create_provider_app(provider))
    app.add_middleware(RequestOriginMiddleware)
    provider.callback_transport = ASGITransport(app)
