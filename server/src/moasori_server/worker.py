"""Production entry of the worker: `celery --app moasori_server.worker worker`."""

from celery.signals import worker_ready

from moasori_server.imports.tasks import create_celery, requeue_waiting_imports
from moasori_server.settings import Settings

settings = Settings()
app = create_celery(settings)


@worker_ready.connect
def handle_worker_ready(**_signal_arguments: object) -> None:
    requeue_waiting_imports(app, settings)
