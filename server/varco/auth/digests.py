import hmac

from flask import current_app


def compute_digest(text: str) -> str:
    """Return the HMAC of `text`, which cannot be brute-forced without SECRET_KEY."""
    key: str = current_app.config["SECRET_KEY"]
    return hmac.new(key.encode(), text.encode(), "sha256").hexdigest()
