import asyncio

import jwt
import pytest
from sqlalchemy import select

from salpa.accounts.models import UserSession
from salpa.accounts.sessions import SESSION_LIFETIME, delete_expired_sessions
from salpa.app import create_app
from tests.fixtures.accounts import USER_EMAIL, UserClient
from tests.fixtures.database_activity import record_statements


async def test_sign_out_revokes_only_its_own_token(user_client, create_user_client):
    second_device = await create_user_client(USER_EMAIL)

    await user_client.post("/auth/sign-out")

    assert (await user_client.get("/me")).json()["code"] == "unauthorized"
    assert (await second_device.get("/me")).status_code == 200


async def test_expired_token_is_refused(user_client, clock):
    clock.advance_time(SESSION_LIFETIME)

    assert (await user_client.get("/me")).status_code == 401


async def test_token_signed_with_another_key_is_refused(client, user_client):
    claims = jwt.decode(user_client.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("another-key-" * 4), "HS256")

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer a.b.c", b"Bearer \xe8", b"Basic YTpi"])
async def test_malformed_authorization_header_is_refused(client, header):
    response = await client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_authentication_executes_one_statement(user_client, context):
    statements = record_statements(context)

    await user_client.get("/me")

    assert len(statements) == 1


async def test_private_endpoints_work_with_a_pool_of_one_connection(
    user_client, settings, services
):
    app = create_app(settings.model_copy(update={"database_pool_size": 1}), services)

    async with UserClient(app, user_client.user, user_client.token) as client:
        responses = await asyncio.gather(client.get("/me/travellers"), client.patch("/me", json={}))
    await app.state.context.engine.dispose()

    assert [response.status_code for response in responses] == [200, 200]


async def test_cleanup_deletes_only_expired_sessions(create_user_client, clock, context, session):
    await create_user_client()
    clock.advance_time(SESSION_LIFETIME)
    active_client = await create_user_client()

    await delete_expired_sessions(context)

    assert list(await session.scalars(select(UserSession.user_id))) == [active_client.user.id]
