import os
import shutil

import pytest
from playwright.sync_api import expect, sync_playwright

from dev.stack import run_stack
from tests.support.words import SEED_RECORDS

# Covers the start of a worker on a loaded machine.
expect.set_options(timeout=60_000)


@pytest.fixture
def stack():
    with run_stack(SEED_RECORDS) as stack:
        yield stack


@pytest.fixture
def page(stack):
    executable_path = os.environ.get("CHROMIUM_PATH") or shutil.which("chromium")
    if executable_path is None:
        pytest.fail("Put chromium on PATH, or set CHROMIUM_PATH")
    with sync_playwright() as playwright:
        browser = playwright.chromium.launch(executable_path=executable_path)
        page = browser.new_page(locale="en-US")
        page_errors = []
        page.on("pageerror", lambda error: page_errors.append(error))
        page.goto(f"{stack.url}/operator/")
        yield page
        browser.close()
    assert page_errors == []
