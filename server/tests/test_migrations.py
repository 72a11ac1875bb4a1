from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.scratch_database import recreate_test_database
from moasori_server.database import Base
from moasori_server.migrations import create_alembic_config, upgrade_database


def test_migrations_match_the_models(connection):
    recreate_test_database()

    assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_go_down_and_up_again(connection):
    database_url = recreate_test_database()

    command.downgrade(create_alembic_config(database_url), "base")
    table_names_at_base = inspect(connection).get_table_names()
    upgrade_database(database_url)

    assert table_names_at_base == ["alembic_version"]
    assert set(inspect(connection).get_table_names()) > set(Base.metadata.tables)


def test_tables_use_binary_collation(connection):
    inspector = inspect(connection)

    collations = {
        inspector.get_table_options(name)["mysql_collate"] for name in Base.metadata.tables
    }

    assert collations == {"utf8mb4_0900_bin"}
