"""Streams the XML documents of an upload, which is a ZIP archive or a single document."""

import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path, PurePosixPath
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo, is_zipfile

from moasori_server.imports.errors import ExportTooLargeError, InvalidExportError

MAX_EXPANDED_BYTES = 2 * 1000**3
CHUNK_BYTES = 256 * 1024
ENCRYPTED_FLAG = 0x1
# zipfile bounds the output of one read for these methods only.
SUPPORTED_COMPRESSION_METHODS = (ZIP_STORED, ZIP_DEFLATED)
ZIP_ERRORS = (BadZipFile, EOFError, NotImplementedError, UnicodeDecodeError, zlib.error)
DAMAGED_ZIP_MESSAGE = "The ZIP file is damaged. Download the export again."


@dataclass(frozen=True)
class Document:
    name: str
    byte_count: int
    open_stream: Callable[[], IO[bytes]]

    def read_chunks(self) -> Iterator[bytes]:
        with self.open_stream() as stream:
            yield from iter(partial(stream.read, CHUNK_BYTES), b"")


def is_xml_member(member: ZipInfo) -> bool:
    path = PurePosixPath(member.filename)
    # macOS adds a binary "._name.xml" beside each file that it compresses.
    return path.suffix.lower() == ".xml" and not path.name.startswith("._")


def list_archive_documents(archive: ZipFile) -> list[Document]:
    # zipfile never returns more than a member's declared size, so the headers can be trusted.
    if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
        raise ExportTooLargeError("The ZIP file expands to more than 2 GB, which is the limit.")
    members = [member for member in archive.infolist() if is_xml_member(member)]
    if not members:
        raise InvalidExportError("The ZIP file holds no XML file.")
    for member in members:
        if member.flag_bits & ENCRYPTED_FLAG:
            raise InvalidExportError("The ZIP file has a password. Upload it as it was published.")
        if member.compress_type not in SUPPORTED_COMPRESSION_METHODS:
            raise InvalidExportError("The ZIP file uses a compression method other than Deflate.")
        if member.header_offset < 0:
            raise InvalidExportError(DAMAGED_ZIP_MESSAGE)
    return [
        Document(member.filename, member.file_size, partial(archive.open, member))
        for member in members
    ]


@contextmanager
def open_export(path: Path, *, file_name: str) -> Iterator[list[Document]]:
    """Yield the documents at path. Nothing is extracted to disk."""
    try:
        if is_zipfile(path) or file_name.lower().endswith(".zip"):
            with ZipFile(path) as archive:
                yield list_archive_documents(archive)
        else:
            yield [Document(file_name, path.stat().st_size, lambda: path.open("rb"))]
    except FileNotFoundError as error:
        raise InvalidExportError(
            "The worker could not find the upload in UPLOAD_DIRECTORY. Upload the file again."
        ) from error
    except ZIP_ERRORS as error:
        raise InvalidExportError(DAMAGED_ZIP_MESSAGE) from error
