import pytest
from sqlalchemy import select

from moasori_server.definitions.models import Word
from moasori_server.definitions.seed import load_seed_records, seed_words
from tests.support.exports import build_document, build_entry
from tests.support.requests import get_texts
from tests.support.words import EYE_ENTRY_ID, SEED_RECORDS, SHOP_ENTRY_ID, build_record


def test_seeding_again_changes_nothing(database_url, connection):
    expected_rows = connection.execute(select(Word)).all()

    seed_words(database_url, SEED_RECORDS)

    assert connection.execute(select(Word)).all() == expected_rows


def test_seeding_updates_a_changed_definition(database_url, client):
    seed_words(database_url, [build_record("1", SHOP_ENTRY_ID, 'A 가게\'s "100%" new text.')])

    assert get_texts(client, "1") == ['A 가게\'s "100%" new text.']


def test_seeding_keeps_imported_definitions(database_url, client, import_export):
    import_export(build_document(build_entry(SHOP_ENTRY_ID, "Imported shop.")))

    seed_words(database_url, SEED_RECORDS)

    assert get_texts(client, "1") == ["Imported shop."]


@pytest.mark.parametrize("entry_id", [None, EYE_ENTRY_ID])
def test_seeding_another_entry_id_discards_imported_definitions(
    database_url, client, import_export, entry_id
):
    import_export(build_document(build_entry(SHOP_ENTRY_ID, "Another word's sense.")))

    seed_words(database_url, [build_record("1", entry_id, "Corrected.")])

    assert get_texts(client, "1") == ["Corrected."]


def test_word_whose_import_was_discarded_is_updated_by_seeding(database_url, client, import_export):
    import_export(build_document(build_entry(SHOP_ENTRY_ID, "Another word's sense.")))
    seed_words(database_url, [build_record("1", None, "Corrected.")])

    seed_words(database_url, [build_record("1", None, "Corrected again.")])

    assert get_texts(client, "1") == ["Corrected again."]


def test_bundled_records_cover_each_word_of_the_official_list_once():
    word_numbers = sorted(int(record.word_id) for record in load_seed_records())

    assert word_numbers == list(range(1, 10_636))


def test_bundled_records_have_one_to_three_senses():
    assert {len(record.definitions) for record in load_seed_records()} <= {1, 2, 3}


def test_seeding_stores_every_bundled_record(database_url, connection):
    records = load_seed_records()

    seed_words(database_url, records)

    stored_definitions = dict(connection.execute(select(Word.id, Word.definitions)).all())
    for record in records:
        assert stored_definitions[record.word_id] == record.model_dump()["definitions"]
