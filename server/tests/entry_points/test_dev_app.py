from datetime import UTC, datetime

import pytest
from httpx import AsyncClient, ReadTimeout

from dev.app import create_dev_app
from salpa.notifications.content import EmailContent
from salpa.notifications.outbox import enqueue_email
from tests.fixtures.accounts import USER_EMAIL, extract_code
from tests.fixtures.processes import serve_in_process
from tests.fixtures.waiting import WAIT_TIMEOUT_SECONDS, wait_until


@pytest.fixture
async def dev_client(context):
    async with (
        serve_in_process(create_dev_app(context.settings)) as address,
        AsyncClient(
            base_url=f"http://{address}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        yield client


async def read_mailbox(client):
    return (await client.get("/dev/mailbox", params={"email": USER_EMAIL})).json()["items"]


async def set_faults(client, *faults):
    (await client.put("/dev/faults", json={"items": faults})).raise_for_status()


async def test_mailbox_lists_only_the_emails_of_its_address(dev_client):
    for email in (USER_EMAIL, "marco@example.com"):
        await dev_client.post("/auth/request", json={"email": email})

    assert [email["recipient"] for email in await read_mailbox(dev_client)] == [USER_EMAIL]


async def test_email_sent_by_the_job_timer_is_first_in_the_mailbox(
    dev_client, user_client, session, capsys
):
    await dev_client.post("/auth/request", json={"email": USER_EMAIL})
    enqueue_email(session, user_client.user, EmailContent("Ricevuta", "Grazie", []))
    await session.commit()

    await wait_until(lambda: "Ricevuta" in capsys.readouterr().out)

    assert (await read_mailbox(dev_client))[0]["subject"] == "Ricevuta"


async def test_moved_clock_expires_a_code(dev_client):
    await dev_client.post("/auth/request", json={"email": USER_EMAIL})
    code = extract_code((await read_mailbox(dev_client))[0]["text"])

    await dev_client.put("/dev/clock", json={"now": "2090-01-01T00:00:00Z"})

    response = await dev_client.post("/auth/verify", json={"email": USER_EMAIL, "code": code})
    assert response.json()["code"] == "invalid_code"


async def test_null_resets_the_clock(dev_client):
    await dev_client.put("/dev/clock", json={"now": "2090-01-01T00:00:00Z"})

    response = await dev_client.put("/dev/clock", json={"now": None})

    assert datetime.fromisoformat(response.json()["now"]) <= datetime.now(UTC)


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/support/contacts", 401), ("/health", 200)]
)
async def test_fault_applies_only_to_its_prefix(dev_client, path, expected_status):
    await set_faults(dev_client, {"kind": "unauthorized", "pathPrefix": "/support"})

    assert (await dev_client.get(path)).status_code == expected_status


async def test_empty_list_clears_the_faults(dev_client):
    await set_faults(dev_client, {"kind": "unauthorized", "pathPrefix": "/"})

    await set_faults(dev_client)

    assert (await dev_client.get("/health")).status_code == 200


async def test_price_fault_reports_old_and_new_totals(dev_client):
    await set_faults(dev_client, {"kind": "price_changed", "pathPrefix": "/", "method": "POST"})

    error = (await dev_client.post("/bookings", json={"expectedTotalCents": 160_000})).json()

    assert (error["oldTotalCents"], error["newTotalCents"]) == (160_000, 165_000)


async def test_timeout_fault_withholds_the_response(dev_client):
    await set_faults(dev_client, {"kind": "timeout", "pathPrefix": "/"})

    with pytest.raises(ReadTimeout):
        await dev_client.get("/support/contacts", timeout=0.5)


async def test_fault_response_has_cors_headers(dev_client):
    await set_faults(dev_client, {"kind": "unauthorized", "pathPrefix": "/"})

    response = await dev_client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"
