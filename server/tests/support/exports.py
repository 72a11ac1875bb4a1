"""Builders for dictionary exports in the published LMF format."""

import io
import zipfile
from xml.sax.saxutils import quoteattr

DOCTYPE = '<!DOCTYPE LexicalResource SYSTEM "missing.dtd">'


def build_feature(name, value):
    if value is None:
        return f'<feat att="{name}" />'
    return f'<feat att="{name}" val={quoteattr(value)} />'


def build_sense(definition, *, language="영어"):
    return (
        f'<Sense att="id" val="1">{build_feature("definition", "한국어 뜻풀이.")}<Equivalent>'
        f"{build_feature('language', language)}{build_feature('lemma', 'gloss')}"
        f"{build_feature('definition', definition)}</Equivalent></Sense>"
    )


def build_entry(entry_id, *definitions, spelling="말", unit="단어", pos="명사", language="영어"):
    senses = "".join(build_sense(definition, language=language) for definition in definitions)
    return (
        f'<LexicalEntry att="id" val="{entry_id}">'
        f"{build_feature('lexicalUnit', unit)}{build_feature('partOfSpeech', pos)}"
        f"<Lemma>{build_feature('writtenForm', spelling)}</Lemma>{senses}</LexicalEntry>\n"
    )


def build_document(*entries, doctype=DOCTYPE):
    return (
        f'<?xml version="1.0" encoding="UTF-8"?>\n{doctype}\n'
        f"<LexicalResource><Lexicon>\n{''.join(entries)}</Lexicon></LexicalResource>\n"
    ).encode()


def build_archive(contents_by_name, *, compression=zipfile.ZIP_DEFLATED, **member_overrides):
    """member_overrides sets ZipInfo fields in the central directory only."""
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", compression) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(zipfile.ZipInfo(name), content, compression)
            for field_name, value in member_overrides.items():
                setattr(archive.getinfo(name), field_name, value)
    return buffer.getvalue()
