from uuid import uuid4

import pytest
from sqlalchemy import make_url

from dev.databases import create_database, drop_database, get_database_url


@pytest.fixture
async def missing_database_url():
    database_name = f"salpa_test_{uuid4().hex}"
    yield get_database_url(database_name)
    await drop_database(database_name)


@pytest.fixture
async def empty_database_url(missing_database_url):
    await create_database(make_url(missing_database_url).database)
    return missing_database_url
