"""Stand-in for the SMTP server: it listens on loopback and delivers nothing."""

import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


@dataclass
class MailHandler:
    receive_mail: Callable[[Mail], None]

    # aiosmtpd looks this method up by its name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = "".join(
            part.get_content() for part in message.walk() if part.get_content_type() == "text/plain"
        )
        self.receive_mail(Mail(envelope.rcpt_tos[0], message["Subject"], body))
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_mail_sink(receive_mail: Callable[[Mail], None]) -> Iterator[int]:
    """Pass each message to receive_mail, and yield the SMTP port."""
    controller = Controller(
        MailHandler(receive_mail),
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
