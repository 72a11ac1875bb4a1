from collections.abc import Callable, Collection, Iterator
from dataclasses import dataclass, field

from moasori_server.definitions.schemas import Definition
from moasori_server.imports.errors import InvalidExportError
from moasori_server.imports.export_file import Document
from moasori_server.imports.lexical_entry import get_english_definitions, get_headword_id
from moasori_server.imports.lmf_parser import parse_entries


@dataclass
class ExportContent:
    entry_count: int = 0
    definitions_by_entry_id: dict[int, list[Definition]] = field(default_factory=dict)


def read_export(
    documents: list[Document], *, entry_ids: Collection[int], report_progress: Callable[[int], None]
) -> ExportContent:
    """Collect the English definitions of entry_ids. report_progress gets each new percentage."""
    total_byte_count = sum(document.byte_count for document in documents)
    read_byte_count = 0
    reported_percent = 0

    def read_with_progress(document: Document) -> Iterator[bytes]:
        nonlocal read_byte_count, reported_percent
        for chunk in document.read_chunks():
            yield chunk
            read_byte_count += len(chunk)
            percent = read_byte_count * 100 // total_byte_count
            if percent > reported_percent:
                reported_percent = percent
                report_progress(percent)

    entry_ids_by_attribute = {str(entry_id): entry_id for entry_id in entry_ids}
    content = ExportContent()
    for document in documents:
        for entry in parse_entries(read_with_progress(document), document_name=document.name):
            content.entry_count += 1
            entry_id = entry_ids_by_attribute.get(get_headword_id(entry) or "")
            if entry_id is not None and (definitions := get_english_definitions(entry)):
                content.definitions_by_entry_id[entry_id] = definitions

    if content.entry_count == 0:
        raise InvalidExportError("The file holds no dictionary entries.")
    return content
