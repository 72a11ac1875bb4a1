"""Incremental parser for the dictionary's LMF XML. It holds one entry in memory at a time."""

from collections.abc import Iterable, Iterator
from xml.etree.ElementTree import Element, TreeBuilder
from xml.parsers import expat

from moasori_server.imports.errors import InvalidExportError

ROOT_TAG = "LexicalResource"
ENTRY_TAG = "LexicalEntry"
# Bounds the parser's memory. The export averages 7 KB an entry.
MAX_ENTRY_BYTES = 4 * 1000**2
MAX_DEPTH = 32
# XML 1.0 forbids these, and the export contains U+0008. In UTF-8 each is one byte.
CONTROL_BYTES = bytes(set(range(0x20)) - set(b"\t\n\r"))


class EntryCollector:
    """Receives expat's events, and builds an element tree for each entry."""

    def __init__(self, document_name: str) -> None:
        self.document_name = document_name
        self.entries: list[Element] = []
        self.builder: TreeBuilder | None = None
        self.depth = 0

    def start_element(self, tag: str, attributes: dict[str, str]) -> None:
        self.depth += 1
        if (self.depth == 1 and tag != ROOT_TAG) or self.depth > MAX_DEPTH:
            raise InvalidExportError(f"{self.document_name} is not a dictionary export.")
        if tag == ENTRY_TAG:
            self.builder = TreeBuilder()
        if self.builder is not None:
            self.builder.start(tag, attributes)

    def end_element(self, tag: str) -> None:
        self.depth -= 1
        if self.builder is None:
            return
        element = self.builder.end(tag)
        if tag == ENTRY_TAG:
            self.entries.append(element)
            self.builder = None

    def reject_declaration(self, *_declaration: object) -> None:
        raise InvalidExportError(
            f"{self.document_name} declares its own XML entities or attributes, "
            "which the dictionary export never does."
        )


def parse_entries(chunks: Iterable[bytes], *, document_name: str) -> Iterator[Element]:
    """Yield each LexicalEntry. Without an ExternalEntityRefHandler, expat fetches no DTD."""
    collector = EntryCollector(document_name)
    parser = expat.ParserCreate("utf-8")
    parser.StartElementHandler = collector.start_element
    parser.EndElementHandler = collector.end_element
    parser.EntityDeclHandler = collector.reject_declaration
    parser.AttlistDeclHandler = collector.reject_declaration

    pending_byte_count = 0
    try:
        for chunk in chunks:
            parser.Parse(chunk.translate(None, CONTROL_BYTES))
            pending_byte_count = 0 if collector.entries else pending_byte_count + len(chunk)
            if pending_byte_count > MAX_ENTRY_BYTES:
                raise InvalidExportError(f"{document_name} has an entry of more than 4 MB.")
            yield from collector.entries
            collector.entries.clear()
        parser.Parse(b"", True)
    except expat.ExpatError as error:
        raise InvalidExportError(
            f"{document_name} is incomplete or is not XML "
            f"(line {error.lineno}: {expat.ErrorString(error.code)})."
        ) from error
    yield from collector.entries
