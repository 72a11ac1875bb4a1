import asyncio

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncEngine

from moasori_server.database import read_rows
from moasori_server.definitions.models import Word
from moasori_server.definitions.schemas import WordDefinitions

# A Core statement built once, since the ORM's cost per query lowers the endpoint's throughput.
words = Word.__table__
SELECT_WORDS = select(words.c.id, words.c.definitions).where(
    words.c.id.in_(bindparam("word_ids", expanding=True))
)


class DefinitionsLoader:
    """Answers the requests of one event-loop iteration with one primary-key query.

    A query costs several times more CPU than the rest of a request, so sharing it raises the
    throughput under load. No request waits for a batch to fill, and no result is cached.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        self.engine = engine
        self.pending_word_ids: set[str] = set()
        self.pending_query: asyncio.Task[dict[str, WordDefinitions]] | None = None

    async def find_definitions(self, word_id: str) -> WordDefinitions | None:
        self.pending_word_ids.add(word_id)
        if self.pending_query is None:
            self.pending_query = asyncio.create_task(self.query_pending_words())
        # The shield keeps one cancelled request from cancelling the others of its batch.
        definitions_by_word_id = await asyncio.shield(self.pending_query)
        return definitions_by_word_id.get(word_id)

    async def query_pending_words(self) -> dict[str, WordDefinitions]:
        word_ids = list(self.pending_word_ids)
        self.pending_word_ids.clear()
        self.pending_query = None
        rows = await read_rows(self.engine, SELECT_WORDS, {"word_ids": word_ids})
        return {
            word_id: WordDefinitions(word_id=word_id, definitions=definitions)
            for word_id, definitions in rows
        }
