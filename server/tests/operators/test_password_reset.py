import re

import pytest

from dev.environment import OPERATOR_EMAIL
from moasori_server.operators.rate_limit import ADDRESS_LIMIT, SIGN_IN_LIMIT
from tests.support.requests import sign_in

NEW_PASSWORD = "a new password"

pytestmark = pytest.mark.usefixtures("operator")


def request_reset(client, email=OPERATOR_EMAIL):
    return client.post("/operator/api/forgot-password", json={"email": email})


def reset_password(client, token, password=NEW_PASSWORD):
    return client.post("/operator/api/reset-password", json={"token": token, "password": password})


@pytest.fixture
def token(client, inbox):
    request_reset(client).raise_for_status()
    [mail] = inbox
    return re.search(r"http://127\.0\.0\.1:8000/operator/#reset=(\S+)", mail.body)[1]


def test_mailed_token_replaces_the_password(client, token):
    reset_password(client, token).raise_for_status()

    assert sign_in(client).status_code == 400
    assert sign_in(client, password=NEW_PASSWORD).status_code == 204


def test_token_works_once(client, token):
    reset_password(client, token).raise_for_status()

    assert reset_password(client, token, "another password").status_code == 400


def test_malformed_token_is_refused(client):
    assert reset_password(client, "malformed").status_code == 400


def test_short_password_is_refused_with_the_reason(client, token):
    response = reset_password(client, token, "short")

    assert response.json()["detail"]["reason"] == "Use at least 12 characters."


def test_reset_signs_the_operator_out(operator_client, token):
    reset_password(operator_client, token).raise_for_status()

    assert operator_client.get("/operator/api/me").status_code == 401


def test_reset_clears_the_account_limit(client, token):
    for _ in range(SIGN_IN_LIMIT.max_attempt_count):
        sign_in(client, password="wrong")

    reset_password(client, token).raise_for_status()

    assert sign_in(client, password=NEW_PASSWORD).status_code == 204


def test_unknown_email_is_accepted_and_gets_no_mail(client, inbox):
    assert request_reset(client, "unknown@example.com").status_code == 202
    assert inbox == []


def test_reset_requests_are_limited_by_address(client):
    for _ in range(ADDRESS_LIMIT.max_attempt_count):
        request_reset(client, "unknown@example.com").raise_for_status()

    assert request_reset(client).status_code == 429
