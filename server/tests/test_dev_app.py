import pytest
from starlette.websockets import WebSocketDisconnect

from dev.app import create_dev_app
from dev.scratch_database import recreate_test_database
from tests.support.requests import LIVE_URL, request_definitions, sign_in

# A documentation address (RFC 5737). It only labels in-process requests.
LAN_ADDRESS = "192.0.2.7"

pytestmark = pytest.mark.usefixtures("operator")


@pytest.fixture
def lan_client(create_client):
    return create_client(app_factory=create_dev_app, address=LAN_ADDRESS)


@pytest.fixture
def loopback_client(create_client):
    return create_client(app_factory=create_dev_app)


def test_lan_client_gets_definitions(lan_client):
    assert request_definitions(lan_client, "1").status_code == 200


def test_lan_client_cannot_sign_in(lan_client):
    assert sign_in(lan_client).status_code == 403


def test_lan_client_cannot_open_the_socket_with_a_valid_cookie(lan_client, loopback_client):
    lan_client.cookies = sign_in(loopback_client).raise_for_status().cookies

    with pytest.raises(WebSocketDisconnect), lan_client.websocket_connect(LIVE_URL):
        pass


def test_back_office_refuses_a_foreign_host_header(loopback_client):
    assert loopback_client.get("/operator/", headers={"Host": "other.test"}).status_code == 403


@pytest.mark.parametrize("word_id", ["1", "99999"])
def test_browser_preview_may_read_responses(loopback_client, word_id):
    headers = {"Origin": "http://localhost:8081"}

    response = request_definitions(loopback_client, word_id, headers=headers)

    assert response.headers["access-control-allow-origin"] == "*"


def test_database_without_test_suffix_is_never_emptied(monkeypatch, database_url):
    monkeypatch.setenv("TEST_DATABASE_URL", f"{database_url}_other")

    with pytest.raises(ValueError, match="must end in _test"):
        recreate_test_database()
