"""The payment page of the stand-in card provider."""

import pytest

from dev.card_provider.app import mount_card_provider
from salpa.app import create_api
from tests.fixtures.payments import assert_fields, get_body


@pytest.fixture
def app(context, card_provider):
    app = create_api()
    app.state.context = context
    mount_card_provider(app, card_provider)
    return app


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
