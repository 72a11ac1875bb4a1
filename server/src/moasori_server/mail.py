import logging

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from moasori_server.settings import Settings

SMTP_TIMEOUT_SECONDS = 15
IMPLICIT_TLS_PORT = 465

logger = logging.getLogger(__name__)


async def send_mail(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    """Send plain text. A failure is logged and not raised: no caller depends on delivery."""
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_STARTTLS=settings.smtp_starttls and not uses_implicit_tls,
        MAIL_SSL_TLS=uses_implicit_tls,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Moasori",
        USE_CREDENTIALS=bool(settings.smtp_username),
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[NameEmail("Moasori operator", recipient)],
        subject=subject,
        body=body,
        subtype=MessageType.plain,
    )
    try:
        await FastMail(config).send_message(message)
    except Exception:
        logger.exception("Failed to send mail %r to %s", subject, recipient)
