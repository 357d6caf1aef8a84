from fanlight.core.mail import MailContent, send_mail


def test_user_text_is_escaped_in_html(outbox):
    send_mail("sam@example.test", MailContent(subject="Hello", paragraphs=["A & B <Lettings>"]))

    assert "A &amp; B &lt;Lettings&gt;" in outbox[0].html


def test_line_break_in_a_subject_adds_no_header(outbox):
    send_mail(
        "sam@example.test", MailContent(subject="Hello\r\nBcc: a@example.test", paragraphs=[])
    )

    assert outbox[0].subject == "Hello Bcc: a@example.test"
