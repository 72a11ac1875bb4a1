"""The database that tests and benchmarks may empty."""

import os

from sqlalchemy import MetaData, make_url

from moasori_server.database import create_sync_engine
from moasori_server.migrations import upgrade_database

DEFAULT_TEST_DATABASE_URL = "mysql://moasori:moasori@127.0.0.1:3306/moasori_test"


def recreate_test_database() -> str:
    """Drop every table at TEST_DATABASE_URL, migrate it, and return that URL."""
    database_url = os.environ.get("TEST_DATABASE_URL", DEFAULT_TEST_DATABASE_URL)
    if not str(make_url(database_url).database).endswith("_test"):
        raise ValueError("TEST_DATABASE_URL is emptied, so its database name must end in _test")
    with create_sync_engine(database_url).begin() as connection:
        metadata = MetaData()
        metadata.reflect(connection)
        metadata.drop_all(connection)
    upgrade_database(database_url)
    return database_url
