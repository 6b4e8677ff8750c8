"""The stand-in provider's page, and the gateway adapter against faulty responses."""

import asyncio
from uuid import uuid4

import pytest
from httpx import ASGITransport, MockTransport, ReadTimeout, Response

from dev.card_provider.app import IN_PROCESS_URL, create_provider_app, mount_card_provider
from salpa.app import create_api
from salpa.integrations import hosted_page_gateway
from salpa.integrations.hosted_page_gateway import HostedPageGateway
from salpa.integrations.payment_gateway import GatewayUnavailableError
from tests.fixtures.payments import assert_fields, get_body
from tests.fixtures.waiting import WAIT_TIMEOUT_SECONDS


@pytest.fixture
def app(context, card_provider):
    app = create_api()
    app.state.context = context
    mount_card_provider(app, card_provider)
    return app


def raise_timeout(request):
    raise ReadTimeout("No response", request=request)


async def assert_gateway_unavailable(transport):
    gateway = HostedPageGateway(IN_PROCESS_URL, "another-secret", IN_PROCESS_URL, transport)
    with pytest.raises(GatewayUnavailableError):
        await gateway.query_session(uuid4())


async def test_page_follows_the_host_and_the_language_of_the_request(booking, client):
    booking.client.headers.update({"Host": "laptop.test:8000", "Accept-Language": "en"})

    payment_url = (await booking.start_payment("card"))["paymentUrl"]
    page = await client.get(payment_url)

    assert payment_url.startswith("http://laptop.test:8000/dev/card/")
    assert all(part in page.text for part in ("€400.00", "€1,600.00", booking.code, "Approve"))


@pytest.mark.parametrize(
    ("outcome", "expected_status"), [("succeeded", "confirmed"), ("declined", "cancelled")]
)
async def test_page_reports_the_outcome_and_redirects(booking, client, outcome, expected_status):
    return_url = "http://testserver/payment-return"
    payment = get_body(await booking.post_payment("card", returnUrl=return_url))

    response = await client.post(payment["paymentUrl"], data={"outcome": outcome})

    assert response.headers["location"] == return_url
    assert_fields(await booking.get_detail(), status=expected_status)


async def test_page_of_a_voided_session_takes_no_payment(booking, client):
    payment = await booking.start_payment("card")
    await booking.start_payment("transfer")

    response = await client.post(payment["paymentUrl"], data={"outcome": "succeeded"})

    assert "non è più valida" in response.text
    assert_fields(await booking.get_detail(), paidCents=0)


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
