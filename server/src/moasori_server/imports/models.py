import enum
from datetime import datetime

from sqlalchemy import Enum, String, Text
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import Mapped, mapped_column

from moasori_server.database import Base, get_utc_now

MAX_FILE_NAME_LENGTH = 255


class ImportStatus(enum.StrEnum):
    QUEUED = enum.auto()
    RUNNING = enum.auto()
    SUCCEEDED = enum.auto()
    FAILED = enum.auto()


class DictionaryImport(Base):
    __tablename__ = "dictionary_imports"

    # Also names the uploaded file, and the MySQL lock that the worker holds while it runs.
    id: Mapped[str] = mapped_column(String(32), primary_key=True)
    operator_email: Mapped[str] = mapped_column(String(320))
    file_name: Mapped[str] = mapped_column(String(MAX_FILE_NAME_LENGTH))
    status: Mapped[ImportStatus] = mapped_column(
        Enum(ImportStatus), default=ImportStatus.QUEUED, index=True
    )
    progress_percent: Mapped[int] = mapped_column(default=0)
    entry_count: Mapped[int] = mapped_column(default=0)
    updated_word_count: Mapped[int] = mapped_column(default=0)
    error_message: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DATETIME(fsp=6), default=get_utc_now, index=True)
