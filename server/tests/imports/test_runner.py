import pytest

from dev.environment import OPERATOR_EMAIL
from dev.mail_sink import find_free_port
from moasori_server.database import create_sync_engine
from moasori_server.imports import runner
from moasori_server.imports.runner import claim_import, run_import
from tests.support.exports import build_archive, build_document, build_entry
from tests.support.requests import get_imports, get_texts, upload_export
from tests.support.words import EYE_ENTRY_ID, SHOP_ENTRY_ID

SHOP_DOCUMENT = build_document(build_entry(SHOP_ENTRY_ID, "A store.", "A stall."))
EYE_DOCUMENT = build_document(build_entry(EYE_ENTRY_ID, "The organ of sight."))


@pytest.fixture
def import_id(operator_client):
    return upload_export(operator_client, SHOP_DOCUMENT).json()["id"]


def test_import_replaces_definitions_of_matched_words_only(client, import_export):
    import_export(SHOP_DOCUMENT)

    assert get_texts(client, "1") == ["A store.", "A stall."]
    assert get_texts(client, "4") == ["Seeded word with no entry."]


def test_words_that_share_an_entry_are_all_updated(client, import_export):
    import_export(EYE_DOCUMENT)

    assert get_texts(client, "2") == get_texts(client, "3") == ["The organ of sight."]


def test_idioms_with_the_id_of_a_headword_are_skipped(client, import_export):
    idiom = build_entry(EYE_ENTRY_ID, "An instant.", unit="관용구")

    import_export(build_document(idiom, build_entry(EYE_ENTRY_ID, "The organ."), idiom))

    assert get_texts(client, "2") == ["The organ."]


def test_entry_without_english_replaces_nothing(client, import_export):
    record = import_export(build_document(build_entry(SHOP_ENTRY_ID, "店。", language="일본어")))

    assert (record["status"], record["updatedWordCount"]) == ("succeeded", 0)
    assert get_texts(client, "1") == ["Seeded shop."]


@pytest.mark.parametrize("file_name", ["export.zip", "renamed.xml"])
def test_archive_imports_every_xml_member(import_export, file_name):
    archive = build_archive(
        {
            "사전/1.xml": SHOP_DOCUMENT,
            "사전/2.XML": EYE_DOCUMENT,
            "__MACOSX/사전/._1.xml": b"\0\5",
            "notes.txt": b"Not XML.",
        }
    )

    record = import_export(archive, file_name=file_name)

    assert (record["entryCount"], record["updatedWordCount"]) == (2, 3)


def test_truncated_last_member_fails_and_changes_nothing(client, import_export):
    archive = build_archive({"1.xml": SHOP_DOCUMENT, "2.xml": EYE_DOCUMENT[:-30]})

    record = import_export(archive, file_name="export.zip")

    assert record["status"] == "failed"
    assert record["errorMessage"].startswith("2.xml is incomplete")
    assert get_texts(client, "1") == ["Seeded shop."]


def test_export_without_entries_fails(import_export):
    record = import_export(build_document())

    assert record["errorMessage"] == "The file holds no dictionary entries."


def test_error_after_writing_definitions_rolls_them_back(client, import_export, monkeypatch):
    replace_definitions = runner.replace_definitions

    def replace_then_raise(*arguments, **options):
        replace_definitions(*arguments, **options)
        raise RuntimeError("injected failure")

    monkeypatch.setattr(runner, "replace_definitions", replace_then_raise)

    record = import_export(SHOP_DOCUMENT)

    assert record["errorMessage"] == runner.UNEXPECTED_ERROR_MESSAGE
    assert get_texts(client, "1") == ["Seeded shop."]


def test_missing_upload_fails_with_the_setting_to_check(client, settings, import_id, tmp_path):
    run_import(settings.model_copy(update={"upload_directory": tmp_path / "other"}), import_id)

    assert "UPLOAD_DIRECTORY" in get_imports(client)[0]["errorMessage"]


def test_repeated_upload_gives_the_same_definitions(client, import_export):
    import_export(SHOP_DOCUMENT)

    record = import_export(SHOP_DOCUMENT)

    assert record["status"] == "succeeded"
    assert get_texts(client, "1") == ["A store.", "A stall."]


def test_redelivered_task_does_nothing(client, settings, import_id, inbox):
    run_import(settings, import_id)
    run_import(settings, import_id)

    assert get_imports(client)[0]["status"] == "succeeded"
    assert len(inbox) == 1


def test_task_leaves_an_import_to_the_worker_that_holds_it(client, settings, import_id, connection):
    claim_import(connection, import_id)

    run_import(settings, import_id)

    assert get_imports(client)[0]["status"] == "running"


def test_import_whose_worker_disconnected_is_failed(client, settings, import_id, connection):
    with create_sync_engine(settings.database_url).connect() as worker_connection:
        claim_import(worker_connection, import_id)
    # MySQL releases the lock asynchronously; GET_LOCK blocks until it has.
    connection.exec_driver_sql("DO GET_LOCK(%s, 30), RELEASE_LOCK(%s)", (import_id, import_id))

    [record] = get_imports(client)

    assert record["status"] == "failed"
    assert record["errorMessage"].startswith("The worker stopped")
    assert list(settings.upload_directory.iterdir()) == []


@pytest.mark.parametrize("content", [SHOP_DOCUMENT, b"not XML"])
def test_upload_is_deleted_after_the_import(settings, import_export, content):
    import_export(content)

    assert list(settings.upload_directory.iterdir()) == []


def test_success_is_mailed_with_its_counts(import_export, inbox):
    import_export(EYE_DOCUMENT, file_name="사전.xml")

    [mail] = inbox
    assert (mail.recipient, mail.subject) == (OPERATOR_EMAIL, "Dictionary import finished")
    assert mail.body.splitlines()[:3] == ["File: 사전.xml", "Entries read: 1", "Words updated: 2"]


def test_failure_is_mailed_with_its_cause(import_export, inbox):
    record = import_export(b"not XML")

    [mail] = inbox
    assert mail.subject == "Dictionary import failed"
    assert record["errorMessage"] in mail.body


def test_mail_failure_does_not_fail_the_import(client, settings, import_id):
    run_import(settings.model_copy(update={"smtp_port": find_free_port()}), import_id)

    assert get_imports(client)[0]["status"] == "succeeded"
