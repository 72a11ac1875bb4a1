from alembic import context

from moasori_server.database import Base, create_sync_engine
from moasori_server.definitions import models as definition_models  # noqa: F401
from moasori_server.imports import models as import_models  # noqa: F401
from moasori_server.operators import models as operator_models  # noqa: F401
from moasori_server.settings import DatabaseSettings


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leave out the tables that kombu's SQL transport creates for itself."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_sync_engine(database_url).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=include_name
    )
    with context.begin_transaction():
        context.run_migrations()
