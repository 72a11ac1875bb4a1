from collections.abc import Mapping

from sqlalchemy import Connection, bindparam, select, update

from moasori_server.definitions.models import Word
from moasori_server.definitions.schemas import Definition


def get_entry_ids_by_word_id(connection: Connection) -> dict[str, int]:
    rows = connection.execute(select(Word.id, Word.dictionary_entry_id).order_by(Word.id))
    return {word_id: entry_id for word_id, entry_id in rows if entry_id is not None}


def replace_definitions(
    connection: Connection, *, definitions_by_word_id: Mapping[str, list[Definition]]
) -> None:
    """Store imported definitions within the caller's transaction."""
    connection.execute(
        update(Word).where(Word.id == bindparam("word_id")).values(is_imported=True),
        [
            {"word_id": word_id, "definitions": [item.model_dump() for item in definitions]}
            for word_id, definitions in definitions_by_word_id.items()
        ],
    )
