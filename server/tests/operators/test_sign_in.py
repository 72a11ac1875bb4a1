import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from dev.environment import OPERATOR_EMAIL, OPERATOR_PASSWORD
from moasori_server.database import get_utc_now
from moasori_server.operators.models import AccessToken, AttemptCounter, Operator
from moasori_server.operators.rate_limit import ADDRESS_LIMIT, SIGN_IN_LIMIT
from moasori_server.operators.service import create_operator
from tests.support.requests import sign_in

ME_PATH = "/operator/api/me"

pytestmark = pytest.mark.usefixtures("operator")


def fail_sign_in(client, *, email=OPERATOR_EMAIL, attempt_count=SIGN_IN_LIMIT.max_attempt_count):
    for _ in range(attempt_count):
        assert sign_in(client, email=email, password="wrong").status_code == 400


def test_signed_in_operator_is_identified(operator_client):
    assert operator_client.get(ME_PATH).json() == {"email": OPERATOR_EMAIL}


def test_wrong_password_and_unknown_email_get_the_same_reply(client):
    wrong_password_response = sign_in(client, password="wrong")
    unknown_email_response = sign_in(client, email="unknown@example.com")

    assert wrong_password_response.status_code == unknown_email_response.status_code == 400
    assert wrong_password_response.json() == unknown_email_response.json()


def test_there_is_no_registration(client):
    account = {"email": "new@example.com", "password": "twelve chars"}

    assert client.post("/operator/api/register", json=account).status_code == 405


def test_sign_out_revokes_the_token(operator_client):
    cookies = dict(operator_client.cookies)

    operator_client.post("/operator/api/logout").raise_for_status()

    operator_client.cookies = cookies
    assert operator_client.get(ME_PATH).status_code == 401


def test_token_expires_after_12_hours(operator_client, connection):
    created_at = datetime.now(UTC) - timedelta(hours=12, minutes=1)
    connection.execute(update(AccessToken).values(created_at=created_at))

    assert operator_client.get(ME_PATH).status_code == 401


def test_deactivated_operator_is_signed_out(operator_client, connection):
    connection.execute(update(Operator).values(is_active=False))

    assert operator_client.get(ME_PATH).status_code == 401


def test_account_limit_spans_processes_addresses_and_letter_case(client, create_client):
    fail_sign_in(client)

    response = sign_in(create_client(address="127.0.0.2"), email=OPERATOR_EMAIL.upper())

    assert response.status_code == 429
    assert 0 < int(response.headers["retry-after"]) <= 901


def test_account_limit_spans_spellings_that_mysql_lowercases_alike(client, database_url):
    email = "admin@example.com"
    asyncio.run(create_operator(database_url, email=email, password=OPERATOR_PASSWORD))
    fail_sign_in(client, email=email)

    assert sign_in(client, email="admİn@example.com").status_code == 429


def test_account_limit_holds_for_concurrent_attempts(client):
    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(lambda _: sign_in(client, password="wrong"), range(12)))

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 7


def test_account_limit_ends_with_its_window(client, connection):
    fail_sign_in(client)
    expires_at = get_utc_now() - timedelta(seconds=2)
    connection.execute(update(AttemptCounter).values(expires_at=expires_at))

    assert sign_in(client).status_code == 204


def test_successful_sign_in_clears_the_account_limit(client):
    fail_sign_in(client, attempt_count=SIGN_IN_LIMIT.max_attempt_count - 1)
    sign_in(client).raise_for_status()

    assert sign_in(client).status_code == 204


def test_address_limit_spans_accounts(client, connection):
    sign_in(client, email="unknown@example.com")
    connection.execute(update(AttemptCounter).values(attempt_count=ADDRESS_LIMIT.max_attempt_count))

    assert sign_in(client).status_code == 429
