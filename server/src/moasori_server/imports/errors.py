class InvalidExportError(Exception):
    """The upload is not a usable export. The message is shown to the operator."""


class ExportTooLargeError(InvalidExportError):
    """The upload expands past the size limit."""
