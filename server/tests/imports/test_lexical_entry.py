import html
from xml.etree.ElementTree import fromstring

import pytest
from hypothesis import given, strategies

from moasori_server.imports.lexical_entry import (
    get_english_definitions,
    get_headword_id,
    get_part_of_speech,
)
from tests.support.exports import build_entry


def get_texts(entry):
    return [definition.text for definition in get_english_definitions(fromstring(entry))]


@given(text=strategies.text("ab가;#&<>\"'", min_size=1))
def test_double_escaped_text_is_restored(text):
    assert get_texts(build_entry(1, html.escape(text))) == [text]


def test_single_escaped_text_is_kept():
    assert get_texts(build_entry(1, 'R&D, or "research".')) == ['R&D, or "research".']


def test_feature_without_value_is_skipped():
    assert get_texts(build_entry(1, None, " ", "Kept.", spelling=None)) == ["Kept."]


def test_other_languages_are_skipped():
    assert get_texts(build_entry(1, "Une boutique.", language="프랑스어")) == []


def test_repeated_definition_is_listed_once():
    assert get_texts(build_entry(1, "Same.", "Other.", "Same.")) == ["Same.", "Other."]


@pytest.mark.parametrize(
    ("unit", "expected_id"), [("단어", "7"), ("구", "7"), ("관용구", None), ("속담", None)]
)
def test_only_a_headword_owns_its_id(unit, expected_id):
    assert get_headword_id(fromstring(build_entry(7, unit=unit))) == expected_id


@pytest.mark.parametrize(
    ("label", "spelling", "expected"),
    [
        ("형용사", "크다", "adjective"),
        ("의존 명사", "것", "bound noun"),
        ("접사", "-님", "suffix"),
        ("접사", "맨-", "prefix"),
        ("품사 없음", "버스 정류장", "expression"),
        (None, None, "expression"),
    ],
)
def test_part_of_speech_is_translated(label, spelling, expected):
    assert get_part_of_speech(fromstring(build_entry(1, pos=label, spelling=spelling))) == expected
