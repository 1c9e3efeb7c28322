"""A mailbox in memory, in place of SMTP."""

import re

from varco.mail import MailMessage

CODE_PATTERN = re.compile(r"\b\d{6}\b")


class FakeMailer:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send(self, message: MailMessage) -> None:
        self.messages.append(message)

    def find_code(self, email: str) -> str | None:
        """Return the sign-in code in the latest message to `email`."""
        for message in reversed(self.messages):
            if message.recipient == email and (match := CODE_PATTERN.search(message.text)):
                return match.group()
        return None
