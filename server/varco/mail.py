"""Outgoing mail."""

import smtplib
import ssl
from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message

from varco.settings import Settings


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str
    html: str


class MailError(Exception):
    """The mail server is unreachable or refused the message."""


class Mailer(Protocol):
    def send(self, message: MailMessage) -> None:
        """Send `message` or raise `MailError`."""


class _VerifiedConnection(Connection):
    """Adds what Flask-Mail lacks: a socket timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(
            self.mail.server, self.mail.port, timeout=current_app.config["MAIL_TIMEOUT_SECONDS"]
        )
        try:
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username and self.mail.password:
                host.login(self.mail.username, self.mail.password)
        except OSError:
            host.close()
            raise
        return host


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._sender: str = settings["MAIL_DEFAULT_SENDER"]

    def send(self, message: MailMessage) -> None:
        mail = Mail(current_app)
        try:
            with _VerifiedConnection(mail) as connection:
                connection.send(
                    Message(
                        subject=message.subject,
                        recipients=[message.recipient],
                        body=message.text,
                        html=message.html,
                        sender=self._sender,
                    )
                )
        except (OSError, UnicodeError) as error:
            # Only the exception's type is kept: an SMTP reply can quote the recipient's address.
            raise MailError(type(error).__name__) from None
