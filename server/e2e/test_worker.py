from sqlalchemy import text

from dev.stack import wait_until
from moasori_server.database import create_sync_engine
from tests.support.exports import build_document, build_entry
from tests.support.requests import get_imports, get_texts, sign_in, upload_export
from tests.support.words import EYE_ENTRY_ID, SHOP_ENTRY_ID

DOCUMENT = build_document(build_entry(SHOP_ENTRY_ID, "A store."), build_entry(EYE_ENTRY_ID, "Eye."))


def wait_for_import(stack, **expected_fields):
    wait_until(
        lambda: expected_fields.items() <= get_imports(stack.client)[0].items(),
        description=f"an import with {expected_fields}",
    )


def queue_import(stack):
    sign_in(stack.client)
    upload_export(stack.client, DOCUMENT).raise_for_status()


def test_killed_worker_fails_the_import_and_changes_nothing(stack):
    queue_import(stack)

    with create_sync_engine(stack.environment["DATABASE_URL"]).begin() as connection:
        # The row lock stops the worker after its update of word 1 and before its commit.
        connection.execute(text("SELECT id FROM words WHERE id = '2' FOR UPDATE"))
        with stack.run_worker() as worker_process:
            wait_for_import(stack, progressPercent=100)
            worker_process.kill()

    wait_for_import(stack, status="failed")
    assert get_texts(stack.client, "1") == ["Seeded shop."]


def test_starting_worker_runs_an_import_whose_message_was_lost(stack):
    queue_import(stack)
    with create_sync_engine(stack.environment["DATABASE_URL"]).begin() as connection:
        connection.execute(text("DELETE FROM kombu_message"))

    with stack.run_worker():
        wait_for_import(stack, status="succeeded")

    assert get_texts(stack.client, "1") == ["A store."]
