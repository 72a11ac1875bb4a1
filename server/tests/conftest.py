from contextlib import ExitStack

import hypothesis
import pytest
from fastapi.testclient import TestClient
from fastapi_users.password import PasswordHelper
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy import delete, make_url

from dev.environment import build_environment, create_test_operator, parse_settings
from dev.mail_sink import run_mail_sink
from dev.scratch_database import recreate_test_database
from moasori_server.app import create_app
from moasori_server.database import Base, create_sync_engine
from moasori_server.definitions.seed import upsert_words
from moasori_server.imports.runner import run_import
from moasori_server.operators import service as operator_service
from tests.support.requests import get_imports, sign_in, upload_export
from tests.support.tcp_proxy import TcpProxy
from tests.support.words import SEED_RECORDS

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def minimize_password_hash_cost(monkeypatch):
    """The end-to-end tests keep the production cost."""
    password_hash = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)])
    monkeypatch.setattr(operator_service, "password_helper", PasswordHelper(password_hash))


@pytest.fixture(scope="session")
def migrated_database_url():
    return recreate_test_database()


@pytest.fixture(scope="session")
def setup_connection(migrated_database_url):
    """Shared, because PyMySQL loads the system's CA certificates for each new connection."""
    with create_sync_engine(migrated_database_url).connect() as connection:
        yield connection


@pytest.fixture
def database_url(migrated_database_url, setup_connection):
    with setup_connection.begin():
        for table in reversed(Base.metadata.sorted_tables):
            setup_connection.execute(delete(table))
        upsert_words(setup_connection, SEED_RECORDS)
    return migrated_database_url


@pytest.fixture
def connection(database_url):
    with create_sync_engine(database_url).connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


@pytest.fixture
def inbox():
    return []


@pytest.fixture
def environment(database_url, inbox, tmp_path):
    with run_mail_sink(inbox.append) as smtp_port:
        yield build_environment(
            database_url=database_url,
            api_port=8000,
            smtp_port=smtp_port,
            upload_directory=tmp_path / "uploads",
        )


@pytest.fixture
def settings(environment):
    return parse_settings(environment | {"BROKER_URL": "memory://"})


@pytest.fixture
def create_client(settings):
    with ExitStack() as stack:

        def create_client(*, app_factory=create_app, address="127.0.0.1", **overrides):
            app = app_factory(settings.model_copy(update=overrides))
            client = TestClient(app, base_url=str(settings.public_url), client=(address, 50000))
            return stack.enter_context(client)

        yield create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def operator(database_url):
    create_test_operator(database_url)


@pytest.fixture
def operator_client(client, operator):
    sign_in(client).raise_for_status()
    return client


@pytest.fixture
def import_export(operator_client, settings):
    """Upload content, run the worker's task in this process, and return the listed import."""

    def import_export(content, *, file_name="export.xml"):
        response = upload_export(operator_client, content, file_name=file_name)
        run_import(settings, response.raise_for_status().json()["id"])
        return get_imports(operator_client)[0]

    return import_export


@pytest.fixture
def database_proxy(database_url):
    url = make_url(database_url)
    with TcpProxy((url.host, url.port or 3306)) as proxy:
        yield proxy


@pytest.fixture
def proxied_client(create_client, database_url, database_proxy):
    host, port = database_proxy.server_address
    url = make_url(database_url).set(host=host, port=port)
    return create_client(database_url=url.render_as_string(hide_password=False))
