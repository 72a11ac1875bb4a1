import io
import json

import pytest

from moasori_server.app import create_learner_api
from moasori_server.cli import OPENAPI_PATH, main
from tests.support.requests import get_texts, sign_in

PASSWORD = "twelve chars"


@pytest.fixture
def run_command(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    def run_command(*arguments, standard_input=""):
        monkeypatch.setattr("sys.stdin", io.StringIO(standard_input))
        main(list(arguments))

    return run_command


def test_created_operator_can_sign_in(run_command, client):
    run_command("create-operator", "new@example.com", standard_input=f"{PASSWORD}\n")

    assert sign_in(client, email="new@example.com", password=PASSWORD).status_code == 204


@pytest.mark.usefixtures("operator")
@pytest.mark.parametrize(
    ("email", "password", "expected_message"),
    [
        ("new@example.com", PASSWORD[:-1], "at least 12 characters"),
        ("OPERATOR@example.com", PASSWORD, "already exists"),
        ("not-an-address", PASSWORD, "not a valid email address"),
    ],
)
def test_create_operator_explains_a_refusal(run_command, email, password, expected_message):
    with pytest.raises(SystemExit, match=expected_message):
        run_command("create-operator", email, standard_input=password)


def test_seed_command_loads_the_bundled_definitions(run_command, client):
    run_command("seed")

    assert get_texts(client, "735")


def test_openapi_document_matches_the_routes():
    assert json.loads(OPENAPI_PATH.read_bytes()) == create_learner_api().openapi()
