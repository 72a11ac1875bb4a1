from moasori_server.imports.models import DictionaryImport, ImportStatus
from moasori_server.mail import send_mail
from moasori_server.settings import Settings


async def send_result_mail(settings: Settings, record: DictionaryImport) -> None:
    if record.status == ImportStatus.SUCCEEDED:
        subject = "Dictionary import finished"
        result = (
            f"Entries read: {record.entry_count:,}\nWords updated: {record.updated_word_count:,}"
        )
    else:
        subject = "Dictionary import failed"
        result = f"{record.error_message}\nNo definitions were changed."
    await send_mail(
        settings,
        recipient=record.operator_email,
        subject=subject,
        body=f"File: {record.file_name}\n{result}\n\n{settings.back_office_url}",
    )
