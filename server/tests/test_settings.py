import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.environment import parse_settings


@pytest.mark.parametrize("module_name", ["moasori_server.main", "moasori_server.worker"])
def test_production_entry_refuses_to_start_without_secret_key(environment, module_name):
    variables = os.environ | environment
    del variables["SECRET_KEY"]

    result = subprocess.run(
        [sys.executable, "-c", f"import {module_name}"],
        env=variables,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert "secret_key\n  Field required" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "too-short"), ("DATABASE_URL", "postgresql://user:hidden@127.0.0.1/name")],
)
def test_invalid_setting_is_named_without_its_value(environment, name, value):
    with pytest.raises(ValidationError, match=name.lower()) as raised:
        parse_settings(environment | {name: value})

    assert value not in str(raised.value)
