"""Branded email over SMTP. Only jobs send mail."""

import smtplib
import ssl
from collections.abc import Sequence
from contextlib import closing, suppress
from dataclasses import dataclass
from email import charset
from urllib.parse import urlsplit
from uuid import uuid4, uuid5

from flask import current_app, g, render_template
from flask_mail import Connection, Mail, Message

from fanlight.core.config import get_config

# Shorter than a job's lease, so that no second worker starts while a server is silent.
SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_SMTP_CODE = 500

# Flask-Mail turns body encoding off, and SMTP servers refuse a line of over 1,000 bytes.
charset.add_charset("utf-8", charset.SHORTEST, charset.QP, "utf-8")

mail = Mail()


class SmtpConnection(Connection):
    """Adds what Flask-Mail lacks: a timeout, certificate verification and a tolerant QUIT."""

    def configure_host(self) -> smtplib.SMTP:
        config = get_config()
        address = (config.mail_server, config.mail_port)
        host: smtplib.SMTP
        if config.mail_security == "tls":
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if config.mail_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if config.mail_username and config.mail_password:
            host.login(config.mail_username, config.mail_password)
        return host

    def __exit__(self, *_exception: object) -> None:
        # A failure of QUIT must not make the job send an accepted message again.
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


@dataclass(frozen=True, kw_only=True)
class MailContent:
    """Plain text, which the HTML template escapes."""

    subject: str
    paragraphs: Sequence[str]
    heading: str | None = None
    code: str | None = None
    action_label: str = "Open in Fanlight"
    # The path of a screen in the app, such as `/agreements/ID`.
    action_path: str | None = None


@dataclass(frozen=True)
class MailAttachment:
    filename: str
    mime: str
    content: bytes


def send_mail(
    recipient: str, content: MailContent, attachments: Sequence[MailAttachment] = ()
) -> None:
    """Send one message. An SMTP failure raises, so that the calling job is retried."""
    action_url = content.action_path and f"{get_config().public_url}/app{content.action_path}"
    message = Message(
        subject=" ".join(content.subject.split()),
        recipients=[recipient],
        body=render_template("mail.txt", content=content, action_url=action_url),
        html=render_template("mail.html", content=content, action_url=action_url),
    )
    for attachment in attachments:
        message.attach(attachment.filename, attachment.mime, attachment.content)
    message.msgId = build_message_id(f"{recipient}\n{message.body}")
    with SmtpConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)


def build_message_id(identity: str) -> str:
    """Return an id that a job's retry repeats, so that a mailbox can discard the second copy."""
    unique_part = uuid5(g.get("job_id") or uuid4(), identity)
    return f"<{unique_part}@{urlsplit(get_config().public_url).hostname}>"


def is_permanent_refusal(error: smtplib.SMTPRecipientsRefused) -> bool:
    return all(code >= FIRST_PERMANENT_SMTP_CODE for code, _ in error.recipients.values())
