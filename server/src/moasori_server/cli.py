import argparse
import asyncio
import getpass
import json
import sys

from fastapi_users.exceptions import InvalidPasswordException, UserAlreadyExists
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from moasori_server.app import create_learner_api
from moasori_server.definitions.seed import load_seed_records, seed_words
from moasori_server.migrations import upgrade_database
from moasori_server.operators.service import create_operator
from moasori_server.settings import PROJECT_DIRECTORY, DatabaseSettings

OPENAPI_PATH = PROJECT_DIRECTORY / "openapi.json"


def run_migrate(_arguments: argparse.Namespace) -> None:
    upgrade_database(DatabaseSettings().database_url)
    print("The schema is up to date.")


def run_seed(_arguments: argparse.Namespace) -> None:
    records = load_seed_records()
    seed_words(DatabaseSettings().database_url, records)
    print(f"Loaded {len(records):,} words.")


def read_password() -> str:
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    password = getpass.getpass("Password: ")
    if password != getpass.getpass("Repeat the password: "):
        sys.exit("The passwords differ.")
    return password


def run_create_operator(arguments: argparse.Namespace) -> None:
    database_url = DatabaseSettings().database_url
    try:
        asyncio.run(create_operator(database_url, email=arguments.email, password=read_password()))
    except UserAlreadyExists:
        sys.exit(f"Operator {arguments.email} already exists.")
    except InvalidPasswordException as error:
        sys.exit(f"Invalid password. {error.reason}")
    print(f"Created operator {arguments.email}.")


def run_write_openapi(_arguments: argparse.Namespace) -> None:
    document = json.dumps(create_learner_api().openapi(), indent=2)
    OPENAPI_PATH.write_text(f"{document}\n", encoding="utf-8")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="moasori-server")
    commands = parser.add_subparsers(required=True)
    commands.add_parser("migrate", help="upgrade the schema").set_defaults(run=run_migrate)
    commands.add_parser("seed", help="load data/definitions").set_defaults(run=run_seed)
    commands.add_parser("write-openapi", help="write openapi.json").set_defaults(
        run=run_write_openapi
    )
    operator_parser = commands.add_parser(
        "create-operator", help="add an operator; the password is prompted for or read from stdin"
    )
    operator_parser.add_argument("email")
    operator_parser.set_defaults(run=run_create_operator)
    return parser


def main(argv: list[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    try:
        arguments.run(arguments)
    except ValidationError as error:
        sys.exit(str(error))
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
