"""The worker's side of an import."""

import asyncio
import logging

from sqlalchemy import Connection, func, select, text, update
from sqlalchemy.orm import Session

from moasori_server.database import create_sync_engine
from moasori_server.definitions.service import get_entry_ids_by_word_id, replace_definitions
from moasori_server.imports.errors import InvalidExportError
from moasori_server.imports.export_file import open_export
from moasori_server.imports.export_reader import read_export
from moasori_server.imports.models import DictionaryImport, ImportStatus
from moasori_server.imports.result_mail import send_result_mail
from moasori_server.imports.uploads import delete_upload, get_upload_path
from moasori_server.settings import Settings

# MySQL releases the lock of a worker whose host has been silent for this long.
IDLE_TIMEOUT_SECONDS = 300
MAX_ERROR_MESSAGE_LENGTH = 1000
UNEXPECTED_ERROR_MESSAGE = "The server hit an unexpected error. The worker's log has the details."

logger = logging.getLogger(__name__)


def update_import(connection: Connection, import_id: str, **values: object) -> None:
    """Write values and commit, together with whatever the transaction already holds."""
    connection.execute(update(DictionaryImport).filter_by(id=import_id).values(**values))
    connection.commit()


def claim_import(connection: Connection, import_id: str) -> bool:
    """Lock import_id for the life of connection. Return False for a duplicate delivery."""
    connection.execute(text("SET wait_timeout = :seconds"), {"seconds": IDLE_TIMEOUT_SECONDS})
    if not connection.scalar(select(func.get_lock(import_id, 0))):
        return False
    result = connection.execute(
        update(DictionaryImport)
        .filter_by(id=import_id, status=ImportStatus.QUEUED)
        .values(status=ImportStatus.RUNNING)
    )
    connection.commit()
    return result.rowcount == 1


def get_import(connection: Connection, import_id: str) -> DictionaryImport:
    with Session(connection) as session:
        return session.get_one(DictionaryImport, import_id)


def apply_export(connection: Connection, settings: Settings, record: DictionaryImport) -> None:
    entry_ids_by_word_id = get_entry_ids_by_word_id(connection)
    with open_export(get_upload_path(settings, record.id), file_name=record.file_name) as documents:
        content = read_export(
            documents,
            entry_ids=entry_ids_by_word_id.values(),
            report_progress=lambda percent: update_import(
                connection, record.id, progress_percent=percent
            ),
        )

    definitions_by_word_id = {
        word_id: content.definitions_by_entry_id[entry_id]
        for word_id, entry_id in entry_ids_by_word_id.items()
        if entry_id in content.definitions_by_entry_id
    }
    # The definitions and the status commit together, so neither can exist without the other.
    if definitions_by_word_id:
        replace_definitions(connection, definitions_by_word_id=definitions_by_word_id)
    update_import(
        connection,
        record.id,
        status=ImportStatus.SUCCEEDED,
        entry_count=content.entry_count,
        updated_word_count=len(definitions_by_word_id),
    )


def fail_import(connection: Connection, import_id: str, error_message: str) -> None:
    connection.rollback()
    # A commit can succeed although its reply is lost, so a final status is never overwritten.
    connection.execute(
        update(DictionaryImport)
        .filter_by(id=import_id, status=ImportStatus.RUNNING)
        .values(status=ImportStatus.FAILED, error_message=error_message[:MAX_ERROR_MESSAGE_LENGTH])
    )
    connection.commit()


def run_import(settings: Settings, import_id: str) -> None:
    """Run a queued import and mail its result. For any other status, do nothing."""
    with create_sync_engine(settings.database_url).connect() as connection:
        if not claim_import(connection, import_id):
            return
        try:
            apply_export(connection, settings, get_import(connection, import_id))
        except InvalidExportError as error:
            fail_import(connection, import_id, str(error))
        except Exception:
            logger.exception("Import %s failed", import_id)
            fail_import(connection, import_id, UNEXPECTED_ERROR_MESSAGE)
        finally:
            delete_upload(settings, import_id)
        record = get_import(connection, import_id)
    asyncio.run(send_result_mail(settings, record))
