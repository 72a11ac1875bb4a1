import asyncio

import pytest
from sqlalchemy import event

from moasori_server.database import create_read_engine
from moasori_server.definitions.loader import DefinitionsLoader

pytestmark = pytest.mark.anyio


@pytest.fixture
async def loader(database_url):
    engine = create_read_engine(database_url)
    yield DefinitionsLoader(engine)
    await engine.dispose()


@pytest.fixture
def queries(loader):
    queries = []
    event.listen(
        loader.engine.sync_engine,
        "before_cursor_execute",
        lambda _connection, _cursor, sql, parameters, *_rest: queries.append((sql, parameters)),
    )
    return queries


async def test_lookup_is_one_primary_key_query(loader, queries, connection):
    await loader.find_definitions("2")

    [(sql, parameters)] = queries
    assert connection.exec_driver_sql(f"EXPLAIN {sql}", parameters).one().key == "PRIMARY"


async def test_concurrent_lookups_share_a_query_and_get_their_own_word(loader, queries):
    words = await asyncio.gather(*map(loader.find_definitions, ["2", "99999", "1", "2"]))

    texts = [word and word.definitions[0].text for word in words]
    assert texts == ["Seeded eye.", None, "Seeded shop.", "Seeded eye."]
    assert len(queries) == 1


async def test_lookup_during_a_running_query_starts_another(loader):
    first_lookup = asyncio.create_task(loader.find_definitions("1"))
    for _ in range(2):
        await asyncio.sleep(0)

    second_word = await loader.find_definitions("2")

    assert ((await first_lookup).word_id, second_word.word_id) == ("1", "2")


async def test_cancelled_lookup_does_not_affect_its_batch(loader):
    cancelled_lookup = asyncio.create_task(loader.find_definitions("1"))
    other_lookup = asyncio.create_task(loader.find_definitions("2"))
    await asyncio.sleep(0)

    cancelled_lookup.cancel()

    assert (await other_lookup).word_id == "2"
