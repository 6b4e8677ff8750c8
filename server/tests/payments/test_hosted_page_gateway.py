"""The gateway adapter against faulty responses."""

import asyncio
from uuid import uuid4

import pytest
from httpx import ASGITransport, MockTransport, ReadTimeout, Response

from dev.card_provider.app import IN_PROCESS_URL, create_provider_app
from salpa.integrations import hosted_page_gateway
from salpa.integrations.hosted_page_gateway import HostedPageGateway
from salpa.integrations.payment_gateway import GatewayUnavailableError
from tests.fixtures.waiting import WAIT_TIMEOUT_SECONDS


def raise_timeout(request):
    raise ReadTimeout("No response", request=request)


async def assert_gateway_unavailable(transport):
    gateway = HostedPageGateway(IN_PROCESS_URL, "another-secret", IN_PROCESS_URL, transport)
    with pytest.raises(GatewayUnavailableError):
        await gateway.query_session(uuid4())


async def test_provider_refuses_a_wrong_secret(card_provider):
    await assert_gateway_unavailable(ASGITransport(create_provider_app(card_provider)))


@pytest.mark.parametrize(
    "handle_request", [raise_timeout, lambda request: Response(200, text="<h1>Maintenance</h1>")]
)
async def test_timeout_or_malformed_response_is_an_outage(handle_request):
    await assert_gateway_unavailable(MockTransport(handle_request))


async def test_response_that_never_ends_is_an_outage(monkeypatch):
    monkeypatch.setattr(hosted_page_gateway, "TIMEOUT_SECONDS", 0.1)

    async def stream_whitespace():
        while True:
            yield b" "
            await asyncio.sleep(0.01)

    transport = MockTransport(lambda request: Response(200, content=stream_whitespace()))

    await asyncio.wait_for(assert_gateway_unavailable(transport), WAIT_TIMEOUT_SECONDS)
