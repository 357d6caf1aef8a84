"""Branded email over SMTP. Only jobs send mail."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import render_template
from flask_mail import Mail, Message

from fanlight.core.config import get_config

mail = Mail()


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
    mail.send(message)
