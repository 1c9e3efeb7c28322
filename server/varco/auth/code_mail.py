"""The sign-in mail, as text and HTML."""

from flask import render_template

from varco.mail import MailMessage
from varco.users.models import Locale

TEXTS_BY_LOCALE = {
    Locale.EN: {
        "subject": "{code} is your Varco code",
        "heading": "Your sign-in code",
        "instruction": "Enter this code in the Varco app to sign in.",
        "validity": "It works once and expires in {lifetime_minutes} minutes.",
        "warning": (
            "If you didn't ask for it, you can ignore this e-mail. "
            "Nobody from Varco will ever ask you for this code."
        ),
        "signature": "Varco, the map of places you can get into",
    },
    Locale.IT: {
        "subject": "{code} è il tuo codice Varco",
        "heading": "Il tuo codice di accesso",
        "instruction": "Inserisci questo codice nell’app Varco per accedere.",
        "validity": "Vale una sola volta e scade tra {lifetime_minutes} minuti.",
        "warning": (
            "Se non l’hai richiesto tu, puoi ignorare questa e-mail. "
            "Nessuno di Varco ti chiederà mai questo codice."
        ),
        "signature": "Varco, la mappa dei luoghi in cui puoi entrare",
    },
}


def render_code_mail(email: str, locale: Locale, code: str, lifetime_minutes: int) -> MailMessage:
    texts = {
        name: text.format(code=code, lifetime_minutes=lifetime_minutes)
        for name, text in TEXTS_BY_LOCALE[locale].items()
    }
    return MailMessage(
        recipient=email,
        subject=texts["subject"],
        text=render_template("sign_in_code.txt", code=code, **texts),
        html=render_template("sign_in_code.html", code=code, locale=locale, **texts),
    )
