from contextlib import suppress

import pytest
from hypothesis import given, strategies

from moasori_server.imports.errors import InvalidExportError
from moasori_server.imports.lexical_entry import get_english_definitions
from moasori_server.imports.lmf_parser import MAX_ENTRY_BYTES, parse_entries
from tests.support.exports import build_document, build_entry

DOCUMENT = build_document(build_entry(1, "First 뜻.", "Second."), build_entry(2, "Third."))
DOCUMENT_TEXTS = ["First 뜻.", "Second.", "Third."]


def parse_texts(content, *, chunk_size=65536):
    chunks = (content[index : index + chunk_size] for index in range(0, len(content), chunk_size))
    return [
        definition.text
        for entry in parse_entries(chunks, document_name="export.xml")
        for definition in get_english_definitions(entry)
    ]


@given(chunk_size=strategies.integers(1, len(DOCUMENT)))
def test_result_does_not_depend_on_chunk_size(chunk_size):
    assert parse_texts(DOCUMENT, chunk_size=chunk_size) == DOCUMENT_TEXTS


@given(index=strategies.integers(0, len(DOCUMENT)))
def test_backspace_byte_is_ignored_at_any_index(index):
    assert parse_texts(DOCUMENT[:index] + b"\x08" + DOCUMENT[index:]) == DOCUMENT_TEXTS


@given(length=strategies.integers(0, len(DOCUMENT.rstrip()) - 1))
def test_truncated_document_is_refused(length):
    with pytest.raises(InvalidExportError, match=r"export\.xml is incomplete"):
        parse_texts(DOCUMENT[:length])


@given(index=strategies.integers(0, len(DOCUMENT)), noise=strategies.binary(max_size=8))
def test_corrupt_document_is_refused_or_adds_no_definition(index, noise):
    with suppress(InvalidExportError):
        assert len(parse_texts(DOCUMENT[:index] + noise + DOCUMENT[index:])) <= len(DOCUMENT_TEXTS)


def test_byte_order_mark_and_crlf_are_accepted():
    assert parse_texts(b"\xef\xbb\xbf" + DOCUMENT.replace(b"\n", b"\r\n")) == DOCUMENT_TEXTS


def test_external_dtd_is_not_read(tmp_path):
    dtd_path = tmp_path / "export.dtd"
    dtd_path.write_text('<!ATTLIST feat val CDATA "From the DTD.">')
    doctype = f'<!DOCTYPE LexicalResource SYSTEM "{dtd_path.as_uri()}">'

    assert parse_texts(build_document(build_entry(1, None), doctype=doctype)) == []


@pytest.mark.parametrize(
    "declaration",
    ['<!ENTITY a "text">', '<!ENTITY a SYSTEM "missing.txt">', '<!ATTLIST feat val CDATA "x">'],
)
def test_internal_declaration_is_refused(declaration):
    content = build_document(doctype=f"<!DOCTYPE LexicalResource [{declaration}]>")

    with pytest.raises(InvalidExportError, match="declares its own"):
        parse_texts(content)


@pytest.mark.parametrize("content", [b"<html></html>", build_document("<a>" * 40)])
def test_other_xml_is_refused(content):
    with pytest.raises(InvalidExportError, match="is not a dictionary export"):
        parse_texts(content)


def test_oversized_entry_is_refused():
    with pytest.raises(InvalidExportError, match="more than 4 MB"):
        parse_texts(build_document(build_entry(1, "x" * (MAX_ENTRY_BYTES + 100_000))))
