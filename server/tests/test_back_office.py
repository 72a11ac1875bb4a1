import pytest
from pydantic import HttpUrl
from starlette.websockets import WebSocketDisconnect

from tests.support.requests import IMPORTS_PATH, LIVE_URL, sign_in, upload_export

OTHER_ORIGIN_HEADERS = {"Origin": "http://127.0.0.1:9000"}


def test_page_allows_no_outside_assets(client):
    response = client.get("/operator/")

    assert "Moasori back office" in response.text
    assert response.headers["content-security-policy"].startswith("default-src 'self';")


def test_upload_from_another_origin_is_refused(operator_client):
    assert upload_export(operator_client, b"x", headers=OTHER_ORIGIN_HEADERS).status_code == 403


def test_socket_from_another_origin_is_refused(operator_client):
    with (
        pytest.raises(WebSocketDisconnect),
        operator_client.websocket_connect(LIVE_URL, headers=dict(OTHER_ORIGIN_HEADERS)),
    ):
        pass


def test_public_origin_is_accepted_behind_a_proxy(operator_client):
    headers = {"Origin": "http://127.0.0.1:8000", "Host": "127.0.0.1:7000"}

    assert operator_client.get(IMPORTS_PATH, headers=headers).status_code == 200


def test_oversized_sign_in_body_returns_413(client):
    assert sign_in(client, password="x" * 20_000).status_code == 413


@pytest.mark.usefixtures("operator")
@pytest.mark.parametrize("attribute", ["Secure", "HttpOnly", "SameSite=strict", "Path=/operator"])
def test_cookie_is_restricted_under_https(create_client, attribute):
    client = create_client(public_url=HttpUrl("https://127.0.0.1"))

    assert attribute in sign_in(client).headers["set-cookie"]
