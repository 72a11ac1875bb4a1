"""Dev entry: migrates and seeds the database, then runs the API, a worker and a mail stand-in."""

import os
import signal
import socket
import sys
import tempfile
from contextlib import suppress
from pathlib import Path

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.app import create_dev_app
from dev.environment import (
    DEFAULT_DATABASE_URL,
    OPERATOR_EMAIL,
    OPERATOR_PASSWORD,
    build_environment,
    create_test_operator,
    parse_settings,
)
from dev.mail_sink import Mail, run_mail_sink
from dev.processes import STOP_TIMEOUT_SECONDS, WORKER_ARGUMENTS, run_module
from moasori_server.database import create_sync_engine
from moasori_server.definitions.seed import load_seed_records, seed_words
from moasori_server.migrations import upgrade_database
from moasori_server.settings import DatabaseSettings


def print_mail(mail: Mail) -> None:
    print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)


def exit_if_database_unreachable(database_url: str) -> None:
    """Exit with status 0 if MySQL is unreachable, so that the app still starts beside it."""
    try:
        create_sync_engine(database_url).connect().close()
    except OperationalError as error:
        print(
            f'No MySQL at {make_url(database_url)}, so "More definitions" is off. '
            f"Start it or set DATABASE_URL. {error.orig}"
        )
        sys.exit(0)


def open_listener(api_port: int) -> socket.socket:
    """Listen on API_HOST. The default is every interface, so that a phone on the LAN connects."""
    try:
        return socket.create_server((os.environ.get("API_HOST", "0.0.0.0"), api_port))
    except OSError as error:
        sys.exit(f"Cannot listen on port {api_port}; set API_PORT to another. {error.strerror}")


def serve(database_url: str, api_port: int) -> None:
    with (
        open_listener(api_port) as listener,
        tempfile.TemporaryDirectory(prefix="moasori-uploads-") as upload_directory,
        run_mail_sink(print_mail) as smtp_port,
    ):
        environment = build_environment(
            database_url=database_url,
            api_port=api_port,
            smtp_port=smtp_port,
            upload_directory=Path(upload_directory),
        )
        settings = parse_settings(environment)
        config = uvicorn.Config(
            create_dev_app(settings),
            log_level="warning",
            proxy_headers=False,
            timeout_graceful_shutdown=STOP_TIMEOUT_SECONDS,
        )
        with run_module(WORKER_ARGUMENTS, environment):
            print(
                f"API on port {api_port}. Back office: {settings.back_office_url} "
                f"({OPERATOR_EMAIL}, password {OPERATOR_PASSWORD})",
                flush=True,
            )
            uvicorn.Server(config).run(sockets=[listener])


def main() -> None:
    # SIGTERM unwinds like Ctrl-C, so that the worker is stopped as well.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    os.environ.setdefault("DATABASE_URL", DEFAULT_DATABASE_URL)
    database_url = DatabaseSettings().database_url
    exit_if_database_unreachable(database_url)
    upgrade_database(database_url)
    seed_words(database_url, load_seed_records())
    create_test_operator(database_url)
    serve(database_url, api_port=int(os.environ.get("API_PORT", "8000")))


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main()
