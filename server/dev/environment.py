"""Settings and the test operator for a server on a developer's machine."""

import asyncio
import secrets
from contextlib import suppress
from pathlib import Path

from fastapi_users.exceptions import UserAlreadyExists

from moasori_server.database import build_driver_url
from moasori_server.operators.service import create_operator
from moasori_server.settings import Settings

DEFAULT_DATABASE_URL = "mysql://moasori:moasori@127.0.0.1:3306/moasori"
OPERATOR_EMAIL = "operator@example.com"
OPERATOR_PASSWORD = "moasori-operator"


def build_environment(
    *, database_url: str, api_port: int, smtp_port: int, upload_directory: Path
) -> dict[str, str]:
    broker_url = build_driver_url(database_url, driver="pymysql")
    return {
        "DATABASE_URL": database_url,
        "BROKER_URL": f"sqla+{broker_url.render_as_string(hide_password=False)}",
        "SECRET_KEY": secrets.token_urlsafe(32),
        "PUBLIC_URL": f"http://127.0.0.1:{api_port}",
        "UPLOAD_DIRECTORY": str(upload_directory),
        "MAIL_FROM": "moasori@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_USERNAME": "",
        "SMTP_STARTTLS": "false",
    }


def parse_settings(environment: dict[str, str]) -> Settings:
    return Settings.model_validate({name.lower(): value for name, value in environment.items()})


def create_test_operator(database_url: str) -> None:
    with suppress(UserAlreadyExists):
        asyncio.run(create_operator(database_url, email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD))
