import os
from uuid import uuid4

import pytest
from redis import Redis

from salpa.notifications.content import EmailContent
from salpa.notifications.outbox import enqueue_email


@pytest.fixture
def environment(environment):
    redis_url = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")
    key_prefix = f"salpa-test-{uuid4().hex}:"
    with Redis.from_url(redis_url) as redis:
        redis.ping()
        yield environment | {"REDIS_URL": redis_url, "REDIS_KEY_PREFIX": key_prefix}
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


async def test_worker_sends_an_email_that_was_queued_while_it_was_down(
    start_module, session, user_client, smtp_server, tmp_path
):
    enqueue_email(session, user_client.user, EmailContent("Ricevuta", "Grazie", []))
    await session.commit()
    options = ["--beat", "--concurrency=1", f"--schedule={tmp_path / 'schedule'}"]

    start_module("celery", "--app", "salpa.worker", "worker", *options)

    assert (await smtp_server.receive_message())["Subject"] == "Ricevuta"
