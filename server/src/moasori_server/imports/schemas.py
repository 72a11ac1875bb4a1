from datetime import UTC, datetime

from pydantic import ConfigDict, field_validator

from moasori_server.imports.models import ImportStatus
from moasori_server.schemas import CamelCaseModel


class ImportResponse(CamelCaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: str
    operator_email: str
    file_name: str
    status: ImportStatus
    progress_percent: int
    entry_count: int
    updated_word_count: int
    error_message: str | None
    created_at: datetime

    @field_validator("created_at")
    @classmethod
    def attach_utc(cls, value: datetime) -> datetime:
        return value.replace(tzinfo=UTC)


class ImportListResponse(CamelCaseModel):
    imports: list[ImportResponse]
