from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy import Connection, case
from sqlalchemy.dialects.mysql import insert

from moasori_server.database import create_sync_engine
from moasori_server.definitions.models import Word
from moasori_server.definitions.schemas import SeedRecord
from moasori_server.settings import PROJECT_DIRECTORY

SEED_DIRECTORY = PROJECT_DIRECTORY / "data" / "definitions"
BATCH_SIZE = 1000


def load_seed_records(directory: Path = SEED_DIRECTORY) -> list[SeedRecord]:
    adapter = TypeAdapter(list[SeedRecord])
    return [
        record
        for path in sorted(directory.glob("level-*.json"))
        for record in adapter.validate_json(path.read_bytes())
    ]


def upsert_words(connection: Connection, records: list[SeedRecord]) -> None:
    """Write records within the caller's transaction.

    Imported definitions are kept, unless the record names another dictionary entry or none.
    """
    rows = [
        {
            "id": record.word_id,
            "dictionary_entry_id": record.dictionary_entry_id,
            "definitions": [definition.model_dump() for definition in record.definitions],
            "is_imported": False,
        }
        for record in records
    ]
    for start_index in range(0, len(rows), BATCH_SIZE):
        statement = insert(Word).values(rows[start_index : start_index + BATCH_SIZE])
        inserted = statement.inserted
        has_same_entry = Word.dictionary_entry_id.is_not_distinct_from(inserted.dictionary_entry_id)
        # MySQL assigns from left to right, and each expression reads the earlier assignments.
        assignments = [
            ("is_imported", Word.is_imported & has_same_entry),
            ("definitions", case((Word.is_imported, Word.definitions), else_=inserted.definitions)),
            ("dictionary_entry_id", inserted.dictionary_entry_id),
        ]
        connection.execute(statement.on_duplicate_key_update(assignments))


def seed_words(database_url: str, records: list[SeedRecord]) -> None:
    with create_sync_engine(database_url).begin() as connection:
        upsert_words(connection, records)
