import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from salpa.accounts import sign_in
from salpa.accounts.models import SignInRequest
from salpa.integrations.mailer import MailDeliveryError
from tests.fixtures.accounts import USER_EMAIL, extract_code


@pytest.fixture
def request_code(client, mailer):
    async def request_emailed_code(email=USER_EMAIL):
        (await client.post("/auth/request", json={"email": email})).raise_for_status()
        return extract_code(mailer.emails[-1].text)

    return request_emailed_code


async def verify_code(client, code, email=USER_EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


async def test_emailed_code_gives_a_working_token(client, request_code):
    result = (await verify_code(client, await request_code())).json()

    profile = await client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})

    assert profile.json() == result["user"]
    assert result["user"]["email"] == USER_EMAIL


async def test_address_is_trimmed_and_compared_without_case(client, request_code, user_client):
    code = await request_code("  Giulia@Example.COM\u00a0")

    response = await verify_code(client, code, "GIULIA@example.com ")

    assert response.json()["user"]["id"] == str(user_client.user.id)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "giulia",
        "giulia@example",
        "niccolò@example.com",
        "d’angelo@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@b.it",
        "=?utf-8?q?a=0Ab?=@example.com",
    ],
)
async def test_malformed_address_is_refused(client, mailer, email):
    response = await client.post("/auth/request", json={"email": email})

    assert response.json()["code"] == "invalid_email"
    assert mailer.emails == []


async def test_known_and_unknown_addresses_get_the_same_response(client, user_client):
    known = await client.post("/auth/request", json={"email": user_client.user.email})
    unknown = await client.post("/auth/request", json={"email": "new@example.com"})

    assert known.json() == unknown.json() == {"resendDelaySeconds": 30, "expiresInSeconds": 600}


@pytest.mark.parametrize("template", [" {}{}\n", "{} {}", "{}-{}", "{}{} è il tuo codice Salpa"])
async def test_pasted_code_is_accepted(client, request_code, template):
    code = await request_code()

    response = await verify_code(client, template.format(code[:3], code[3:]))

    assert response.status_code == 200


async def test_wrong_code_gets_401(client, request_code):
    response = await verify_code(client, get_wrong_code(await request_code()))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_code_is_valid_only_for_its_address(client, request_code):
    response = await verify_code(client, await request_code(), "marco@example.com")

    assert response.json()["code"] == "invalid_code"


async def test_code_is_single_use_under_concurrency(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(
    client, request_code, clock, minute_count, expected_status
):
    code = await request_code()
    clock.advance_time(timedelta(minutes=minute_count))

    assert (await verify_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = await request_code()
    await asyncio.gather(*(verify_code(client, get_wrong_code(code)) for _ in range(failure_count)))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_newer_code_replaces_the_previous_one(client, request_code, clock, monkeypatch):
    monkeypatch.setattr(sign_in, "generate_code", ["222222", "111111"].pop)
    first_code = await request_code()
    clock.advance_time(timedelta(minutes=1))
    second_code = await request_code()

    assert (await verify_code(client, first_code)).status_code == 401
    assert (await verify_code(client, second_code)).status_code == 200


async def test_code_is_stored_as_a_keyed_hash(request_code, session, context):
    code = await request_code()

    code_hash = await session.scalar(select(SignInRequest.code_hash))

    assert code_hash == sign_in.compute_keyed_hash(context, "code", USER_EMAIL, code) != code


async def test_mail_outage_is_reported_and_keeps_the_previous_code(
    client, request_code, mailer, clock
):
    code = await request_code()
    clock.advance_time(timedelta(minutes=1))
    mailer.is_available = False

    response = await client.post("/auth/request", json={"email": USER_EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
    assert (await verify_code(client, code)).status_code == 200


async def test_request_language_applies_to_the_email_and_the_new_account(
    client, request_code, mailer
):
    client.headers["Accept-Language"] = "en-GB"
    code = await request_code()

    response = await verify_code(client, code)

    assert mailer.emails[0].subject == f"{code} is your Salpa code"
    assert response.json()["user"]["language"] == "en"


async def test_code_that_was_never_sent_allows_no_attempt(client, mailer):
    statuses = []

    async def verify_then_fail(email):
        statuses.append((await verify_code(client, extract_code(email.text))).status_code)
        raise MailDeliveryError("The connection was closed")

    mailer.send_email = verify_then_fail

    await client.post("/auth/request", json={"email": USER_EMAIL})

    assert statuses == [401]
