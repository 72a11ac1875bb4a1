import shutil
from pathlib import Path
from typing import IO

from moasori_server.imports.export_file import open_export
from moasori_server.settings import Settings


def get_upload_path(settings: Settings, import_id: str) -> Path:
    return settings.upload_directory / f"{import_id}.upload"


def save_upload(source: IO[bytes], path: Path, *, file_name: str) -> None:
    """Copy source to path, then raise InvalidExportError if its ZIP directory is unusable."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as destination:
        shutil.copyfileobj(source, destination)
    with open_export(path, file_name=file_name):
        pass


def delete_upload(settings: Settings, import_id: str) -> None:
    get_upload_path(settings, import_id).unlink(missing_ok=True)
