"""The API's side of an import: accept an upload and report statuses."""

import asyncio
import logging
import uuid
from typing import IO

from celery import Celery
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from moasori_server.imports.models import MAX_FILE_NAME_LENGTH, DictionaryImport, ImportStatus
from moasori_server.imports.schemas import ImportListResponse, ImportResponse
from moasori_server.imports.tasks import enqueue_import
from moasori_server.imports.uploads import delete_upload, get_upload_path, save_upload
from moasori_server.settings import Settings

MAX_LISTED_IMPORT_COUNT = 50
INTERRUPTED_MESSAGE = "The worker stopped before it had finished. Upload the file again."
BROKER_FAILURE_MESSAGE = "The job queue could not be reached. Upload the file again later."

logger = logging.getLogger(__name__)


async def start_import(
    session: AsyncSession,
    *,
    settings: Settings,
    celery: Celery,
    source: IO[bytes],
    file_name: str,
    operator_email: str,
) -> DictionaryImport:
    import_id = uuid.uuid4().hex
    record = DictionaryImport(
        id=import_id,
        operator_email=operator_email,
        # The end of the name is kept, because its extension selects the format.
        file_name=file_name[-MAX_FILE_NAME_LENGTH:],
    )
    try:
        path = get_upload_path(settings, import_id)
        await asyncio.to_thread(save_upload, source, path, file_name=record.file_name)
        session.add(record)
        await session.commit()
    except Exception:
        delete_upload(settings, import_id)
        raise

    try:
        await asyncio.to_thread(enqueue_import, celery, import_id)
    except BrokerError:
        logger.exception("Failed to enqueue import %s", import_id)
        # The broker may have delivered the message, so an import that a worker claimed is kept.
        await session.execute(
            update(DictionaryImport)
            .filter_by(id=import_id, status=ImportStatus.QUEUED)
            .values(status=ImportStatus.FAILED, error_message=BROKER_FAILURE_MESSAGE)
        )
        await session.commit()
        await session.refresh(record)
        if record.status == ImportStatus.FAILED:
            delete_upload(settings, import_id)
    return record


async def fail_interrupted_imports(session: AsyncSession, settings: Settings) -> None:
    """Fail each running import whose lock MySQL has released with its worker's connection."""
    is_interrupted = (DictionaryImport.status == ImportStatus.RUNNING) & (
        func.is_free_lock(DictionaryImport.id) == 1
    )
    for import_id in await session.scalars(select(DictionaryImport.id).where(is_interrupted)):
        # The condition is repeated because the worker may have finished since the SELECT.
        await session.execute(
            update(DictionaryImport)
            .where(DictionaryImport.id == import_id, is_interrupted)
            .values(status=ImportStatus.FAILED, error_message=INTERRUPTED_MESSAGE)
            .execution_options(synchronize_session=False)
        )
        delete_upload(settings, import_id)
    await session.commit()


async def list_imports(session: AsyncSession, settings: Settings) -> ImportListResponse:
    await fail_interrupted_imports(session, settings)
    records = await session.scalars(
        select(DictionaryImport)
        .order_by(DictionaryImport.created_at.desc())
        .limit(MAX_LISTED_IMPORT_COUNT)
    )
    return ImportListResponse(imports=[ImportResponse.model_validate(item) for item in records])
