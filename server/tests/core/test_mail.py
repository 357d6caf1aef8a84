from uuid import uuid4

from flask import g

from fanlight.core.mail import MailContent, send_mail


def test_user_text_is_escaped_in_html(outbox):
    send_mail("sam@example.test", MailContent(subject="Hello", paragraphs=["A & B <Lettings>"]))

    assert "A &amp; B &lt;Lettings&gt;" in outbox[0].html


def test_line_break_in_a_subject_adds_no_header(outbox):
    send_mail(
        "sam@example.test", MailContent(subject="Hello\r\nBcc: a@example.test", paragraphs=[])
    )

    assert outbox[0].subject == "Hello Bcc: a@example.test"


def test_retry_of_a_job_repeats_the_message_id_unless_the_text_differs(outbox):
    g.job_id = uuid4()
    for code in ("111111", "111111", "222222"):
        send_mail("sam@example.test", MailContent(subject="Code", code=code, paragraphs=[]))

    assert outbox[0].msgId == outbox[1].msgId != outbox[2].msgId
