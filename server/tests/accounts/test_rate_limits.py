import asyncio
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import select

from salpa.accounts.models import SignInRequest
from salpa.accounts.rate_limits import delete_old_sign_in_requests
from salpa.app import create_app
from tests.fixtures.accounts import USER_EMAIL


async def request_code(app, email=USER_EMAIL, client_address="192.0.2.1"):
    transport = ASGITransport(app, client=(client_address, 40_000))
    async with AsyncClient(transport=transport, base_url="http://testserver") as client:
        return (await client.post("/auth/request", json={"email": email})).status_code


@pytest.mark.parametrize(("second_count", "expected_status"), [(0, 429), (30, 200)])
async def test_resend_is_refused_until_the_delay_ends(app, clock, second_count, expected_status):
    await request_code(app)
    clock.advance_time(timedelta(seconds=second_count))

    assert await request_code(app) == expected_status


async def test_address_gets_five_codes_an_hour_from_any_clients(app, clock):
    statuses = []
    for index in range(6):
        statuses.append(await request_code(app, client_address=f"192.0.2.{index}"))
        clock.advance_time(timedelta(minutes=1))

    assert statuses == [200, 200, 200, 200, 200, 429]


async def test_limit_resets_after_an_hour(app, clock, settings):
    settings.sign_in_hourly_limit_per_email = 1
    await request_code(app)
    clock.advance_time(timedelta(hours=1))

    assert await request_code(app) == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_client_limit_spans_email_addresses(
    app, settings, first_address, second_address, expected_status
):
    settings.sign_in_hourly_limit_per_client = 1
    await request_code(app, "first@example.com", first_address)

    assert await request_code(app, "second@example.com", second_address) == expected_status


async def test_concurrent_requests_to_two_servers_send_one_code(app, settings, services, mailer):
    second_app = create_app(settings, services)

    await asyncio.gather(*(request_code(server) for server in [app, second_app] * 3))
    await second_app.state.context.engine.dispose()

    assert len(mailer.emails) == 1


async def test_cleanup_deletes_only_requests_outside_the_window(app, clock, context, session):
    await request_code(app, "old@example.com")
    clock.advance_time(timedelta(hours=1))
    await request_code(app, "recent@example.com")

    await delete_old_sign_in_requests(context)

    assert list(await session.scalars(select(SignInRequest.email))) == ["recent@example.com"]
