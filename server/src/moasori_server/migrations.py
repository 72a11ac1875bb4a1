from alembic import command
from alembic.config import Config

from moasori_server.settings import PROJECT_DIRECTORY


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=PROJECT_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
