"""Requests that several test modules make."""

from dev.environment import OPERATOR_EMAIL, OPERATOR_PASSWORD

IMPORTS_PATH = "/operator/api/imports"
LIVE_URL = "ws://127.0.0.1:8000/operator/api/imports/live"


def request_definitions(client, word_id, **options):
    return client.get("/definitions", params={"wordId": word_id}, **options)


def get_texts(client, word_id):
    return [item["text"] for item in request_definitions(client, word_id).json()["definitions"]]


def sign_in(client, *, email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD):
    return client.post("/operator/api/login", data={"username": email, "password": password})


def upload_export(client, content, *, file_name="export.xml", **options):
    return client.post(IMPORTS_PATH, files={"file": (file_name, content)}, **options)


def get_imports(client):
    return client.get(IMPORTS_PATH).json()["imports"]
