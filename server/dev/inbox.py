"""A local SMTP server that stores each message under its recipient."""

import base64
import email
import hashlib
import socket
import time
from email import policy
from email.message import EmailMessage
from pathlib import Path
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

MAX_LISTED_MESSAGES = 50


class Inbox:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def start_server(self) -> Controller:
        """Listen on a free loopback port, in a background thread."""
        with socket.create_server(("127.0.0.1", 0)) as probe:
            port = probe.getsockname()[1]
        controller = Controller(
            self, hostname="127.0.0.1", port=port, server_hostname="localhost", ready_timeout=30
        )
        controller.start()
        return controller

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        for recipient in envelope.rcpt_tos:
            path = self.get_recipient_directory(recipient) / f"{time.time_ns()}.tmp"
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(envelope.original_content or b"")
            path.rename(path.with_suffix(".eml"))
        return "250 OK"

    def get_recipient_directory(self, recipient: str) -> Path:
        return self.directory / hashlib.sha256(recipient.strip().lower().encode()).hexdigest()

    def list_messages(self, recipient: str | None) -> list[dict[str, Any]]:
        """Return the newest messages to `recipient`, or to anyone if it is None."""
        directory = self.get_recipient_directory(recipient) if recipient else self.directory
        paths = sorted(directory.rglob("*.eml"), key=lambda path: path.name, reverse=True)
        return [parse_message(path.read_bytes()) for path in paths[:MAX_LISTED_MESSAGES]]


def parse_message(content: bytes) -> dict[str, Any]:
    message = email.message_from_bytes(content, policy=policy.default)
    return {
        "to": str(message["To"]),
        "subject": str(message["Subject"]),
        "text": get_body(message, "plain"),
        "html": get_body(message, "html"),
        "attachments": [
            {
                "filename": part.get_filename(),
                "contentType": part.get_content_type(),
                "contentBase64": base64.b64encode(part.get_content()).decode(),
            }
            for part in message.iter_attachments()
        ],
    }


def get_body(message: EmailMessage, subtype: str) -> str:
    body = message.get_body((subtype,))
    return str(body.get_content()).replace("\r\n", "\n") if body else ""
