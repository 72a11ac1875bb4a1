import zipfile
from unittest.mock import AsyncMock

import pytest
from kombu.exceptions import OperationalError as BrokerError
from starlette.websockets import WebSocketDisconnect

from dev.mail_sink import find_free_port
from moasori_server.imports import service
from moasori_server.imports.runner import run_import
from tests.support.exports import build_archive, build_document, build_entry
from tests.support.requests import IMPORTS_PATH, LIVE_URL, get_imports, sign_in, upload_export

DOCUMENT = build_document(build_entry(1, "Text."))
MEMBERS = {"1.xml": DOCUMENT, "2.xml": DOCUMENT}


def test_upload_needs_the_operator(client):
    assert upload_export(client, DOCUMENT).status_code == 401


def test_list_needs_the_operator(client):
    assert client.get(IMPORTS_PATH).status_code == 401


def test_socket_needs_the_operator(client):
    with pytest.raises(WebSocketDisconnect) as raised, client.websocket_connect(LIVE_URL):
        pass

    assert raised.value.code == 1008


def test_upload_is_queued(operator_client):
    response = upload_export(operator_client, DOCUMENT + b" " * 100_000)

    assert (response.status_code, response.json()["status"]) == (202, "queued")


def test_imports_are_listed_newest_first(operator_client):
    for file_name in ("old.xml", "new.xml"):
        upload_export(operator_client, DOCUMENT, file_name=file_name)

    assert [item["fileName"] for item in get_imports(operator_client)] == ["new.xml", "old.xml"]


@pytest.mark.parametrize("file_name", ["../outside.xml", "가" * 300 + ".xml"])
def test_file_name_does_not_choose_the_stored_path(operator_client, settings, file_name):
    import_id = upload_export(operator_client, DOCUMENT, file_name=file_name).json()["id"]

    assert [path.name for path in settings.upload_directory.iterdir()] == [f"{import_id}.upload"]


def test_upload_over_500_mb_is_refused_from_its_length(operator_client):
    response = upload_export(operator_client, DOCUMENT, headers={"Content-Length": "500100000"})

    assert response.status_code == 413


def test_upload_of_500_mb_passes_the_length_check(operator_client):
    response = upload_export(operator_client, DOCUMENT, headers={"Content-Length": "500000200"})

    assert response.status_code == 202


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_message"),
    [
        pytest.param(b"", 422, "missing or empty", id="empty"),
        pytest.param(build_archive(MEMBERS)[:-40], 422, "damaged", id="truncated"),
        pytest.param(build_archive({"a.txt": b"a"}), 422, "no XML file", id="no XML"),
        pytest.param(build_archive(MEMBERS, flag_bits=1), 422, "password", id="encrypted"),
        pytest.param(
            build_archive(MEMBERS, compression=zipfile.ZIP_BZIP2), 422, "Deflate", id="bzip2"
        ),
        pytest.param(build_archive(MEMBERS, file_size=1_000_000_001), 413, "2 GB", id="over 2 GB"),
    ],
)
def test_unusable_archive_is_refused_and_not_kept(
    operator_client, settings, content, expected_status, expected_message
):
    response = upload_export(operator_client, content, file_name="export.zip")

    assert response.status_code == expected_status
    assert expected_message in response.json()["detail"]
    assert get_imports(operator_client) == list(settings.upload_directory.glob("*")) == []


@pytest.mark.usefixtures("operator")
def test_unreachable_broker_fails_the_import(create_client):
    client = create_client(broker_url=f"redis://127.0.0.1:{find_free_port()}")
    sign_in(client)

    upload_export(client, DOCUMENT)

    assert "job queue could not be reached" in get_imports(client)[0]["errorMessage"]


def test_broker_error_after_delivery_keeps_the_final_status(operator_client, settings, monkeypatch):
    def deliver_then_raise(_celery, import_id):
        run_import(settings, import_id)
        raise BrokerError("injected loss of the broker's reply")

    monkeypatch.setattr(service, "enqueue_import", deliver_then_raise)

    response = upload_export(operator_client, DOCUMENT)

    assert response.json()["status"] == get_imports(operator_client)[0]["status"] == "succeeded"


def test_cancelled_upload_is_a_client_error(operator_client):
    request = operator_client.build_request("POST", IMPORTS_PATH, files={"file": DOCUMENT})
    headers = [(name.lower(), value) for name, value in request.headers.raw]
    scope = {"type": "http", "method": "POST", "path": IMPORTS_PATH, "query_string": b""}
    receive = AsyncMock(return_value={"type": "http.disconnect"})
    send = AsyncMock()

    operator_client.portal.call(operator_client.app, scope | {"headers": headers}, receive, send)

    assert send.await_args_list[0].args[0]["status"] == 400


def test_socket_sends_the_list_then_its_changes(operator_client, settings):
    import_id = upload_export(operator_client, DOCUMENT).json()["id"]

    with operator_client.websocket_connect(LIVE_URL) as websocket:
        [first_record] = websocket.receive_json()["imports"]
        run_import(settings, import_id)
        [last_record] = websocket.receive_json()["imports"]
        while last_record["status"] == "running":
            [last_record] = websocket.receive_json()["imports"]

    assert (first_record["status"], last_record["status"]) == ("queued", "succeeded")


def test_socket_closes_after_sign_out(operator_client):
    with operator_client.websocket_connect(LIVE_URL) as websocket:
        websocket.receive_json()
        operator_client.post("/operator/api/logout")

        assert websocket.receive()["code"] == 1008
