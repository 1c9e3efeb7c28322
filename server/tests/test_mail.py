import socket
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask import Flask

from varco.mail import MailError, MailMessage, SmtpMailer

MESSAGE = MailMessage("giulia@example.org", "123456 è il codice", "Testo è", "<p>Testo è</p>")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def authenticate(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"varco", b"secret"), handled=False)


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture
def trusted_authority(authority, tmp_path, monkeypatch):
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))


@pytest.fixture
def smtp_server(authority):
    """A server on loopback that requires STARTTLS and a login."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(
        RecordingHandler(),
        hostname="127.0.0.1",
        port=port,
        tls_context=tls_context,
        require_starttls=True,
        authenticator=authenticate,
        auth_required=True,
    )
    controller.start()
    yield controller
    controller.stop()


def send_message(port, **settings):
    app = Flask(__name__)
    app.config.update(
        MAIL_SERVER="127.0.0.1",
        MAIL_PORT=port,
        MAIL_USE_TLS=True,
        MAIL_USERNAME="varco",
        MAIL_PASSWORD="secret",
        MAIL_DEFAULT_SENDER="Varco <no-reply@example.org>",
        MAIL_TIMEOUT_SECONDS=30,
    )
    app.config.update(settings)
    with app.app_context():
        SmtpMailer(app.config).send(MESSAGE)


@pytest.mark.usefixtures("trusted_authority")
def test_message_arrives_with_text_and_html(smtp_server):
    send_message(smtp_server.port)

    [message] = smtp_server.handler.messages
    assert (message["To"], message["Subject"]) == (MESSAGE.recipient, MESSAGE.subject)
    assert message.get_body(["plain"]).get_content() == MESSAGE.text
    assert message.get_body(["html"]).get_content() == MESSAGE.html


def test_untrusted_certificate_is_refused(smtp_server):
    with pytest.raises(MailError, match="SSLCertVerificationError"):
        send_message(smtp_server.port)


@pytest.mark.usefixtures("trusted_authority")
def test_wrong_password_is_a_mail_error(smtp_server):
    with pytest.raises(MailError, match="SMTPAuthenticationError"):
        send_message(smtp_server.port, MAIL_PASSWORD="wrong")


def test_server_that_never_answers_times_out():
    with socket.create_server(("127.0.0.1", 0)) as silent_server, pytest.raises(MailError):
        send_message(silent_server.getsockname()[1], MAIL_TIMEOUT_SECONDS=0.05)
