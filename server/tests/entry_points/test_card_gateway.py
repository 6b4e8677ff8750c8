"""The production entry point and the stand-in card provider, connected over loopback sockets."""

import pytest
from fastapi import FastAPI
from httpx import URL, AsyncHTTPTransport

from dev.card_provider.app import create_provider_app
from dev.card_provider.provider import CARD_PROVIDER_SECRET
from dev.card_provider.routes import MOUNT_PATH
from tests.fixtures.payments import assert_fields, get_body
from tests.fixtures.processes import find_free_port, serve_in_process

pytestmark = pytest.mark.usefixtures("system_time")


@pytest.fixture
async def provider_url(card_provider):
    provider_app = FastAPI()
    provider_app.mount(MOUNT_PATH, create_provider_app(card_provider))
    card_provider.callback_transport = AsyncHTTPTransport()
    async with serve_in_process(provider_app) as address:
        yield f"http://{address}"


@pytest.fixture
async def booking(booking, provider_url, environment, start_api):
    """A booking whose traveller calls a production process."""
    port = find_free_port()
    environment.update(
        CARD_GATEWAY_URL=provider_url + MOUNT_PATH,
        CARD_GATEWAY_SECRET=CARD_PROVIDER_SECRET,
        PUBLIC_URL=f"http://127.0.0.1:{port}",
        no_proxy="127.0.0.1",
    )
    _, booking.client = await start_api(port)
    return booking


async def test_approved_page_confirms_the_booking_by_callback(booking, provider_url):
    page_path = URL((await booking.start_payment("card"))["paymentUrl"]).path

    await booking.client.post(provider_url + page_path, data={"outcome": "succeeded"})

    assert_fields(await booking.get_detail(), status="confirmed", paidCents=40_000)


async def test_status_query_settles_a_payment_without_a_callback(booking):
    booking.finish_card_session(await booking.start_payment("card"))

    assert_fields(get_body(await booking.refresh_payments()), status="confirmed")


async def test_cancellation_voids_the_session(booking):
    payment = await booking.start_payment("card")

    await booking.cancel_as_traveller()

    assert booking.get_card_state(payment).status == "closed"
