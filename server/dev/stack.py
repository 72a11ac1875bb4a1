"""The production entries on loopback and the test database, for end-to-end tests and benchmarks."""

import subprocess
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from dev.environment import build_environment, create_test_operator
from dev.mail_sink import Mail, find_free_port, run_mail_sink
from dev.processes import WORKER_ARGUMENTS, run_module
from dev.scratch_database import recreate_test_database
from moasori_server.definitions.schemas import SeedRecord
from moasori_server.definitions.seed import seed_words

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


@dataclass(frozen=True)
class Stack:
    client: httpx2.Client
    inbox: list[Mail]
    environment: dict[str, str]
    api_process: subprocess.Popen[bytes]

    @property
    def url(self) -> str:
        return self.environment["PUBLIC_URL"]

    @contextmanager
    def run_worker(self) -> Iterator[subprocess.Popen[bytes]]:
        with run_module(WORKER_ARGUMENTS, self.environment) as worker_process:
            yield worker_process


def wait_until(
    condition: Callable[[], object],
    *,
    description: str,
    timeout_seconds: int = WAIT_TIMEOUT_SECONDS,
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_until_healthy(client: httpx2.Client, api_process: subprocess.Popen[bytes]) -> None:
    def is_healthy() -> bool:
        if api_process.poll() is not None:
            raise RuntimeError(f"The API exited with status {api_process.returncode}")
        try:
            return client.get("/health").is_success
        except httpx2.TransportError:
            return False

    wait_until(is_healthy, description="GET /health to succeed")


def create_client(api_port: int) -> httpx2.Client:
    # trust_env would send loopback requests through HTTP_PROXY.
    return httpx2.Client(base_url=f"http://127.0.0.1:{api_port}", timeout=60, trust_env=False)


@contextmanager
def run_stack(
    records: list[SeedRecord], *, app_path: str = "moasori_server.main:app"
) -> Iterator[Stack]:
    """Empty the test database, seed it with records, and serve it from one API process."""
    database_url = recreate_test_database()
    seed_words(database_url, records)
    create_test_operator(database_url)
    inbox: list[Mail] = []
    api_port = find_free_port()
    with ExitStack() as resources:
        environment = build_environment(
            database_url=database_url,
            api_port=api_port,
            smtp_port=resources.enter_context(run_mail_sink(inbox.append)),
            upload_directory=Path(resources.enter_context(tempfile.TemporaryDirectory())),
        )
        arguments = [
            "uvicorn",
            app_path,
            "--host=127.0.0.1",
            f"--port={api_port}",
            "--log-level=warning",
        ]
        api_process = resources.enter_context(run_module(arguments, environment))
        client = resources.enter_context(create_client(api_port))
        wait_until_healthy(client, api_process)
        yield Stack(client, inbox, environment, api_process)
