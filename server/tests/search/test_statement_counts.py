import pytest

from tests.fixtures.database_activity import record_statements


async def add_resorts(catalogue, indexes):
    for index in indexes:
        await catalogue.add_destination(id=f"bay-{index}")
        await catalogue.add_property(id=f"hotel-{index}", locality_id=f"bay-{index}")
        await catalogue.add_departure(property_id=f"hotel-{index}", nights=index, tags=["deal"])


@pytest.mark.parametrize(
    "url",
    [
        "/departures",
        "/departures/calendar",
        "/departures/options",
        "/home",
        "/destinations?query=coral",
        "/destinations/egypt",
        "/regions/red_sea_egypt",
    ],
)
async def test_statement_count_does_not_grow_with_the_catalogue(client, catalogue, context, url):
    await add_resorts(catalogue, [1])
    statements = record_statements(context)
    await client.get(url)
    expected_count = len(statements)
    await add_resorts(catalogue, [2, 3])
    statements.clear()

    await client.get(url)

    assert len(statements) == expected_count > 0
