import asyncio
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import (
    URL,
    Engine,
    Executable,
    MetaData,
    NullPool,
    Row,
    create_engine,
    exc,
    make_url,
)
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 3
# Below the app's 8-second timeout, so that a stalled database yields a 503.
READ_TIMEOUT_SECONDS = 5
READ_POOL_SIZE = 10

UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError, TimeoutError)

# MySQL's default collation ignores accents and equates a Hangul syllable with its jamo.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_0900_bin"}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    __table_args__ = TABLE_OPTIONS


def build_driver_url(database_url: str, *, driver: str) -> URL:
    return (
        make_url(database_url)
        .set(drivername=f"mysql+{driver}")
        .update_query_dict({"charset": "utf8mb4", "connect_timeout": str(CONNECT_TIMEOUT_SECONDS)})
    )


def create_sync_engine(database_url: str) -> Engine:
    """Create an unpooled engine, so that closing a connection releases its named locks."""
    return create_engine(build_driver_url(database_url, driver="pymysql"), poolclass=NullPool)


def create_asyncmy_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url, driver="asyncmy"),
        # Without TLS, caching_sha2_password needs the server's RSA key after each MySQL restart.
        connect_args={"allow_public_key_retrieval": True},
        **engine_options,
    )


def create_write_engine(database_url: str) -> AsyncEngine:
    return create_asyncmy_engine(database_url, pool_pre_ping=True)


def create_read_engine(database_url: str) -> AsyncEngine:
    """Create an engine that costs one round trip a query: no ping, BEGIN or ROLLBACK."""
    return create_asyncmy_engine(
        database_url,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        pool_size=READ_POOL_SIZE,
        max_overflow=0,
    )


async def read_rows(
    engine: AsyncEngine, statement: Executable, parameters: Mapping[str, object] | None = None
) -> Sequence[Row[Any]]:
    """Run statement, retrying once if MySQL had closed the pooled connection."""

    async def execute_statement() -> Sequence[Row[Any]]:
        async with engine.connect() as connection:
            return (await connection.execute(statement, parameters)).all()

    async with asyncio.timeout(READ_TIMEOUT_SECONDS):
        try:
            return await execute_statement()
        except exc.DBAPIError as error:
            if not error.connection_invalidated:
                raise
            return await execute_statement()


def get_utc_now() -> datetime:
    """Return naive UTC, as MySQL's DATETIME stores no time zone."""
    return datetime.now(UTC).replace(tzinfo=None)
