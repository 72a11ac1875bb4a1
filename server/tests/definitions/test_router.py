import pytest

from moasori_server.definitions.seed import seed_words
from tests.support.requests import request_definitions
from tests.support.words import build_record


def test_get_definitions_returns_exactly_word_id_and_definitions(client):
    response = request_definitions(client, "1")

    assert response.status_code == 200
    assert response.json() == {
        "wordId": "1",
        "definitions": [{"pos": "noun", "text": "Seeded shop."}],
    }


@pytest.mark.parametrize("word_id", ["99999", "0", "01"])
def test_get_definitions_returns_404_for_unknown_word(client, word_id):
    assert request_definitions(client, word_id).status_code == 404


@pytest.mark.parametrize("word_id", ["", "abc", "-1", "1.0", "1 ", "1\n", "가", "1 OR 1", "1" * 10])
def test_get_definitions_returns_422_for_malformed_id(client, word_id):
    assert request_definitions(client, word_id).status_code == 422


def test_get_definitions_returns_422_without_id(client):
    assert client.get("/definitions").status_code == 422


@pytest.mark.parametrize("header_format", ["{}", "W/{}", '"other", {}', "*"])
def test_get_definitions_returns_304_for_current_etag(client, header_format):
    etag = request_definitions(client, "1").headers["etag"]

    response = request_definitions(
        client, "1", headers={"If-None-Match": header_format.format(etag)}
    )

    assert (response.status_code, response.content) == (304, b"")


def test_get_definitions_returns_200_for_stale_etag(client, database_url):
    etag = request_definitions(client, "1").headers["etag"]
    seed_words(database_url, [build_record("1", None, "Changed.")])

    assert request_definitions(client, "1", headers={"If-None-Match": etag}).status_code == 200


def test_get_definitions_is_publicly_cacheable(client):
    assert request_definitions(client, "1").headers["cache-control"] == "public, max-age=300"
