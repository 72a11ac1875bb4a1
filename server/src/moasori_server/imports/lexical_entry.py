"""Reads the id and the English definitions of a LexicalEntry element."""

import html
from xml.etree.ElementTree import Element

from moasori_server.definitions.schemas import Definition

ENGLISH = "영어"
# Idioms and proverbs carry the id of the headword under which they are listed.
SUBENTRY_UNITS = {"관용구", "속담"}
AFFIX = "접사"
PARTS_OF_SPEECH = {
    "명사": "noun",
    "의존 명사": "bound noun",
    "대명사": "pronoun",
    "수사": "numeral",
    "동사": "verb",
    "보조 동사": "auxiliary verb",
    "형용사": "adjective",
    "보조 형용사": "auxiliary adjective",
    "관형사": "determiner",
    "부사": "adverb",
    "감탄사": "interjection",
    "조사": "particle",
    "어미": "ending",
}
DEFAULT_PART_OF_SPEECH = "expression"


def get_feature(element: Element, name: str) -> str:
    """Return the value of the child <feat att=name>, or "" if it or its val is missing."""
    for feature in element.findall("feat"):
        if feature.get("att") == name:
            # The export escapes quotes twice, and the XML parser has undone one level.
            return html.unescape(feature.get("val", "")).strip()
    return ""


def get_headword_id(entry: Element) -> str | None:
    return None if get_feature(entry, "lexicalUnit") in SUBENTRY_UNITS else entry.get("val")


def get_part_of_speech(entry: Element) -> str:
    label = get_feature(entry, "partOfSpeech")
    if label != AFFIX:
        return PARTS_OF_SPEECH.get(label, DEFAULT_PART_OF_SPEECH)
    written_forms = [get_feature(lemma, "writtenForm") for lemma in entry.findall("Lemma")]
    return "suffix" if any(form.startswith("-") for form in written_forms) else "prefix"


def get_english_definitions(entry: Element) -> list[Definition]:
    part_of_speech = get_part_of_speech(entry)
    texts = [
        get_feature(equivalent, "definition")
        for equivalent in entry.findall("Sense/Equivalent")
        if get_feature(equivalent, "language") == ENGLISH
    ]
    return [Definition(pos=part_of_speech, text=text) for text in dict.fromkeys(texts) if text]
