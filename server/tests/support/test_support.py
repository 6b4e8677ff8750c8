import asyncio
from uuid import uuid4

import pytest

from salpa.core.language import Language


async def send_message(client, text="Posso portare il cane?", **fields):
    return await client.post("/support/messages", json={"text": text, **fields})


async def send_reply(staff_client, client, text="Sì, fino a 8 kg.", **fields):
    path = f"/staff/support/threads/{client.user.id}/messages"
    return await staff_client.post(path, json={"text": text, **fields})


async def get_thread(client):
    return (await client.get("/me/support")).json()


async def list_open_threads(staff_client, **params):
    return (await staff_client.get("/staff/support/threads", params=params)).json()


async def test_guest_sees_the_contacts(client, settings):
    response = await client.get("/support/contacts")

    assert response.json() == {"phone": settings.support_phone, "email": settings.support_email}


async def test_thread_lists_both_senders_in_order(user_client, staff_client):
    await send_message(user_client, "Domanda\nsu due righe")
    await send_reply(staff_client, user_client, "Risposta")

    messages = (await get_thread(user_client))["items"]

    assert [(message["from"], message["text"]) for message in messages] == [
        ("user", "Domanda\nsu due righe"),
        ("staff", "Risposta"),
    ]


async def test_thread_is_private_to_its_account(user_client, create_user_client):
    await send_message(user_client)

    assert await get_thread(await create_user_client()) == {"items": [], "unreadCount": 0}


async def test_concurrent_resends_store_one_message(user_client):
    message_id = str(uuid4())

    responses = await asyncio.gather(*(send_message(user_client, id=message_id) for _ in range(3)))

    [message] = (await get_thread(user_client))["items"]
    assert [response.json() for response in responses] == [message] * 3


async def test_reused_id_with_another_text_is_a_conflict(user_client):
    message = (await send_message(user_client)).json()

    response = await send_message(user_client, "Altro testo", id=message["id"])

    assert response.json()["code"] == "idempotency_conflict"


async def test_message_ids_are_scoped_to_their_account(user_client, create_user_client):
    message = (await send_message(user_client)).json()

    response = await send_message(await create_user_client(), "Altro testo", id=message["id"])

    assert response.json()["text"] == "Altro testo"


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (4000, 201), (4001, 422)])
async def test_text_has_1_to_4000_characters(user_client, length, expected_status):
    assert (await send_message(user_client, "è" * length + " ")).status_code == expected_status


async def test_marking_as_read_leaves_later_replies_unread(user_client, staff_client):
    replies = [(await send_reply(staff_client, user_client)).json() for _ in range(3)]

    await user_client.post("/me/support/read", json={"lastMessageId": replies[1]["id"]})

    assert (await get_thread(user_client))["unreadCount"] == 1


async def test_marking_a_message_of_another_account_answers_404(user_client, create_user_client):
    message = (await send_message(await create_user_client())).json()

    response = await user_client.post("/me/support/read", json={"lastMessageId": message["id"]})

    assert response.status_code == 404


async def test_open_threads_are_paged_by_longest_wait(
    user_client, create_user_client, staff_client
):
    await send_message(user_client)
    await send_message(await create_user_client())
    await send_message(user_client)

    page = await list_open_threads(staff_client, limit=1)

    [thread] = page["items"]
    assert page["totalCount"] == 2
    assert (thread["user"]["email"], thread["openMessageCount"]) == (user_client.user.email, 2)


async def test_reply_closes_the_thread_until_the_next_message(user_client, staff_client):
    await send_message(user_client)

    await send_reply(staff_client, user_client)

    assert (await list_open_threads(staff_client))["totalCount"] == 0
    await send_message(user_client)
    assert (await list_open_threads(staff_client))["totalCount"] == 1


async def test_staff_close_a_thread_without_a_reply(user_client, staff_client):
    message = (await send_message(user_client, "Grazie!")).json()

    await staff_client.post(
        f"/staff/support/threads/{user_client.user.id}/close", json={"lastMessageId": message["id"]}
    )

    assert await list_open_threads(staff_client) == {"totalCount": 0, "items": []}


async def test_staff_read_a_thread_with_its_account(user_client, staff_client):
    message = (await send_message(user_client)).json()

    thread = (await staff_client.get(f"/staff/support/threads/{user_client.user.id}")).json()

    assert (thread["user"]["email"], thread["items"]) == (user_client.user.email, [message])


async def test_reply_to_an_unknown_account_answers_404(staff_client):
    path = f"/staff/support/threads/{uuid4()}/messages"

    assert (await staff_client.post(path, json={"text": "Ciao"})).status_code == 404


async def test_reply_is_emailed_in_the_account_language(
    create_user_client, staff_client, deliver_emails
):
    client = await create_user_client(language=Language.EN)

    await send_reply(staff_client, client, "Yes, up to 8 kg.")

    [email] = await deliver_emails()
    assert email.recipient == client.user.email
    assert email.subject == "Salpa support has written to you"
    assert "Yes, up to 8 kg." in email.text


async def test_resent_reply_is_emailed_once(user_client, staff_client, deliver_emails):
    reply = (await send_reply(staff_client, user_client)).json()

    await send_reply(staff_client, user_client, id=reply["id"])

    assert len(await deliver_emails()) == 1


async def test_message_can_refer_to_an_own_booking(user_client, booking):
    await send_message(user_client, bookingId=booking.id)

    assert (await get_thread(user_client))["items"][0]["bookingId"] == booking.id


async def test_booking_of_another_account_answers_404(create_user_client, booking):
    response = await send_message(await create_user_client(), bookingId=booking.id)

    assert response.status_code == 404
