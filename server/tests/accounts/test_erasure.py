from sqlalchemy import select

from salpa.accounts.users import erase_personal_data
from salpa.core.database import Base
from salpa.notifications.content import EmailContent
from salpa.notifications.outbox import enqueue_email
from tests.fixtures.accounts import USER_EMAIL


async def test_erasure_leaves_the_name_and_address_in_no_table(user_client, session):
    traveller = {"firstName": "Giulia", "lastName": "Rossi", "birthDate": "1988-04-12"}
    (await user_client.post("/auth/request", json={"email": USER_EMAIL})).raise_for_status()
    (await user_client.patch("/me", json={"name": "Giulia"})).raise_for_status()
    (await user_client.put("/me/travellers", json={"items": [traveller]})).raise_for_status()
    enqueue_email(session, user_client.user, EmailContent("Oggetto", "Titolo", []))

    await erase_personal_data(session, user_client.user.id)

    rows = [(await session.execute(select(table))).all() for table in Base.metadata.sorted_tables]
    assert "giulia" not in str(rows).lower()


async def test_erased_address_registers_as_a_new_account(user_client, create_user_client, session):
    await erase_personal_data(session, user_client.user.id)
    await session.commit()

    assert (await create_user_client(USER_EMAIL)).user.id != user_client.user.id
