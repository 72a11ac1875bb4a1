import os
import signal
import subprocess
import sys

import pytest

from dev.mail_sink import find_free_port
from dev.scratch_database import recreate_test_database
from dev.stack import create_client, wait_until_healthy
from tests.support.requests import get_texts, sign_in


def start_dev_entry(database_url, api_port):
    variables = {"DATABASE_URL": database_url, "API_HOST": "127.0.0.1", "API_PORT": str(api_port)}
    return subprocess.Popen(
        [sys.executable, "-m", "dev"],
        env=os.environ | variables,
        stdout=subprocess.PIPE,
        text=True,
        start_new_session=True,
    )


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_dev_entry_serves_until_a_signal_stops_all_its_processes(stop_signal):
    api_port = find_free_port()

    with (
        start_dev_entry(recreate_test_database(), api_port) as process,
        create_client(api_port) as client,
    ):
        try:
            wait_until_healthy(client, process)
            assert get_texts(client, "1")
            assert sign_in(client).status_code == 204
        finally:
            process.send_signal(stop_signal)
        process.communicate()

    assert process.returncode == 0
    with pytest.raises(ProcessLookupError):
        os.killpg(process.pid, 0)


def test_dev_entry_prints_one_line_without_mysql():
    database_url = f"mysql://user:hidden@127.0.0.1:{find_free_port()}/moasori"

    with start_dev_entry(database_url, find_free_port()) as process:
        [line] = process.stdout.readlines()

    assert process.returncode == 0
    assert line.startswith("No MySQL at mysql://user:***@127.0.0.1")
