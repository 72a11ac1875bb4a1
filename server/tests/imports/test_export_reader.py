import pytest
from hypothesis import given, strategies

from moasori_server.imports.errors import InvalidExportError
from moasori_server.imports.export_file import open_export
from moasori_server.imports.export_reader import read_export
from tests.support.exports import build_archive, build_document, build_entry

ARCHIVE = build_archive({"1.xml": build_document(build_entry(1, "Only."))})


@pytest.fixture(scope="module")
def read_archive(tmp_path_factory):
    path = tmp_path_factory.mktemp("exports") / "export.zip"

    def read_archive(content, *, report_progress=lambda _percent: None):
        path.write_bytes(content)
        with open_export(path, file_name=path.name) as documents:
            return read_export(documents, entry_ids=[1], report_progress=report_progress)

    return read_archive


def test_unmatched_entries_are_counted_but_not_kept(read_archive):
    document = build_document(build_entry(1, "Kept."), build_entry(2, "No."), build_entry("x"))

    content = read_archive(build_archive({"1.xml": document}))

    assert (content.entry_count, list(content.definitions_by_entry_id)) == (3, [1])


def test_progress_spans_all_documents(read_archive):
    document = build_document(build_entry(1, "Only."))
    percents = []

    read_archive(
        build_archive({f"{index}.xml": document for index in range(4)}),
        report_progress=percents.append,
    )

    assert percents == [25, 50, 75, 100]


def test_member_larger_than_its_declared_size_is_refused(read_archive):
    with pytest.raises(InvalidExportError, match="damaged"):
        read_archive(build_archive({"1.xml": build_document()}, file_size=20))


@given(index=strategies.integers(0, len(ARCHIVE) - 1), value=strategies.integers(0, 255))
def test_corrupt_archive_is_refused_or_read_intact(read_archive, index, value):
    try:
        content = read_archive(ARCHIVE[:index] + bytes([value]) + ARCHIVE[index + 1 :])
    except InvalidExportError:
        return
    assert content == read_archive(ARCHIVE)
