import pytest
from sqlalchemy import make_url

from moasori_server import database
from tests.support.requests import sign_in

DEFINITIONS_PATH = "/definitions?wordId=1"


def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", [DEFINITIONS_PATH, "/health"])
def test_route_returns_503_during_outage_then_recovers(proxied_client, database_proxy, path):
    proxied_client.get(path).raise_for_status()

    database_proxy.is_accepting = False
    database_proxy.drop_connections()
    status_during_outage = proxied_client.get(path).status_code
    database_proxy.is_accepting = True

    assert (status_during_outage, proxied_client.get(path).status_code) == (503, 200)


def test_first_request_after_database_restart_succeeds(proxied_client, database_proxy):
    proxied_client.get(DEFINITIONS_PATH).raise_for_status()

    database_proxy.drop_connections()

    assert proxied_client.get(DEFINITIONS_PATH).status_code == 200


def test_stalled_database_returns_503_then_recovers(proxied_client, database_proxy, monkeypatch):
    proxied_client.get(DEFINITIONS_PATH).raise_for_status()

    with monkeypatch.context() as patch:
        patch.setattr(database, "READ_TIMEOUT_SECONDS", 0.1)
        database_proxy.is_stalled = True
        status_during_stall = proxied_client.get(DEFINITIONS_PATH).status_code
    database_proxy.is_stalled = False

    assert (status_during_stall, proxied_client.get(DEFINITIONS_PATH).status_code) == (503, 200)


def test_sign_in_returns_503_during_outage(proxied_client, database_proxy):
    database_proxy.is_accepting = False

    assert sign_in(proxied_client).status_code == 503


def test_api_connects_while_the_authentication_cache_is_empty(client, connection, database_url):
    # Setting the same password evicts the caching_sha2_password entry, as a MySQL restart does.
    password = make_url(database_url).password or ""
    connection.exec_driver_sql("ALTER USER USER() IDENTIFIED BY %s", (password,))

    assert client.get(DEFINITIONS_PATH).status_code == 200
