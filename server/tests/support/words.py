from moasori_server.definitions.schemas import SeedRecord

SHOP_ENTRY_ID = 100
EYE_ENTRY_ID = 200


def build_record(word_id, entry_id, text):
    return SeedRecord(
        word_id=word_id, dictionary_entry_id=entry_id, definitions=[{"pos": "noun", "text": text}]
    )


SEED_RECORDS = [
    build_record("1", SHOP_ENTRY_ID, "Seeded shop."),
    build_record("2", EYE_ENTRY_ID, "Seeded eye."),
    build_record("3", EYE_ENTRY_ID, "Seeded eyesight."),
    build_record("4", None, "Seeded word with no entry."),
]
