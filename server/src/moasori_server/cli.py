import argparse
import json
from pathlib import Path

from moasori_server.app import create_public_api

OPENAPI_PATH = Path(__file__).resolve().parents[2] / "openapi.json"


def write_openapi() -> None:
    OPENAPI_PATH.write_text(json.dumps(create_public_api().openapi(), indent=2) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser(prog="moasori-server")
    parser.add_argument("command", choices=["write-openapi"])
    parser.parse_args()
    write_openapi()
