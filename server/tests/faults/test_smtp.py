"""`send_mail` against a real SMTP server, with a self-signed certificate where it uses TLS."""

import ssl
from dataclasses import replace

import pytest
from aiosmtpd.smtp import AuthResult

from fanlight.core.mail import MailContent, send_mail
from tests.faults.support.certificates import create_certificate
from tests.faults.support.smtp_server import SmtpServer

RECIPIENT = "sam@example.test"
CONTENT = MailContent(subject="Hello", paragraphs=["Hello"])
SERVER_OPTION_NAMES = {"starttls": "tls_context", "tls": "ssl_context"}


class DisconnectingServer(SmtpServer):
    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        server.transport.abort()


@pytest.fixture
def certificate_path(tmp_path):
    return create_certificate(tmp_path)


@pytest.fixture
def use_server(app, config, monkeypatch, request):
    def start_server(server, **settings):
        server.start()
        request.addfinalizer(server.stop)
        monkeypatch.setattr(app.extensions["mail"], "suppress", False)
        monkeypatch.setitem(
            app.extensions, "config", replace(config, mail_port=server.port, **settings)
        )
        return server

    return start_server


@pytest.fixture(params=list(SERVER_OPTION_NAMES))
def tls_server(request, use_server, certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    server = SmtpServer(
        **{SERVER_OPTION_NAMES[request.param]: context},
        # aiosmtpd counts only STARTTLS as encryption.
        auth_require_tls=request.param == "starttls",
        authenticator=lambda *arguments: AuthResult(success=arguments[-1].password == b"secret"),
    )
    return use_server(
        server, mail_security=request.param, mail_username="fanlight", mail_password="secret"
    )


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_mail_reaches_a_server_with_a_trusted_certificate(
    tls_server, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail(RECIPIENT, CONTENT)

    assert len(tls_server.list_messages(RECIPIENT)) == 1


def test_untrusted_certificate_is_refused(tls_server):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(RECIPIENT, CONTENT)


def test_disconnection_after_an_accepted_message_is_not_a_failure(use_server):
    server = use_server(DisconnectingServer(), mail_security="none")

    send_mail(RECIPIENT, CONTENT)

    assert len(server.list_messages(RECIPIENT)) == 1


def test_long_paragraph_arrives_unchanged(use_server):
    server, paragraph = use_server(SmtpServer(), mail_security="none"), "£Łódź=" * 600

    send_mail(RECIPIENT, MailContent(subject="Łódź " * 300, paragraphs=[paragraph]))

    assert paragraph in server.list_messages(RECIPIENT)[0]["text"]
