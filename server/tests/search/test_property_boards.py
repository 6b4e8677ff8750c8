import asyncio

import pytest
from alembic import command

from salpa.core.migrations import create_alembic_config, upgrade_database


@pytest.fixture(autouse=True)
async def departures(catalogue):
    await catalogue.add_departure(nights=7, boards=[{"board": "BB", "supplement_cents": 0}])
    await catalogue.add_departure(nights=14, boards=[{"board": "AI", "supplement_cents": 0}])


async def find_night_counts(client, board):
    response = await client.get("/departures", params={"boards": board})
    return [offer["nights"] for offer in response.json()["items"]]


@pytest.mark.parametrize(("board", "expected_nights"), [("BB", [7]), ("AI", [14]), ("HB", [])])
async def test_boards_of_every_publication_are_found(client, board, expected_nights):
    assert await find_night_counts(client, board) == expected_nights


async def test_board_stored_at_revision_0008_is_found(client, database_url):
    await asyncio.to_thread(command.downgrade, create_alembic_config(database_url), "0008")

    await asyncio.to_thread(upgrade_database, database_url)

    assert await find_night_counts(client, "AI") == [14]
