from celery import Celery
from sqlalchemy import select

from moasori_server.database import UNAVAILABLE_ERRORS, create_sync_engine
from moasori_server.imports.models import DictionaryImport, ImportStatus
from moasori_server.imports.runner import run_import
from moasori_server.settings import Settings

IMPORT_TASK_NAME = "import_dictionary"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("moasori", broker=settings.broker_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        # One import at a time, so that the latest upload is the one that stays.
        worker_concurrency=1,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )

    @celery.task(
        name=IMPORT_TASK_NAME,
        shared=False,
        autoretry_for=UNAVAILABLE_ERRORS,
        retry_backoff=True,
        retry_backoff_max=60,
        max_retries=None,
    )
    def import_dictionary(import_id: str) -> None:
        run_import(settings, import_id)

    return celery


def enqueue_import(celery: Celery, import_id: str) -> None:
    celery.send_task(IMPORT_TASK_NAME, args=[import_id])


def requeue_waiting_imports(celery: Celery, settings: Settings) -> None:
    """Replace messages that the broker has lost. The task ignores a duplicate delivery."""
    with create_sync_engine(settings.database_url).connect() as connection:
        for import_id in connection.scalars(
            select(DictionaryImport.id)
            .filter_by(status=ImportStatus.QUEUED)
            .order_by(DictionaryImport.created_at)
        ):
            enqueue_import(celery, import_id)
