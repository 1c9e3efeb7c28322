"""Production logging that omits personal data.

An exception's message can quote SQL parameters, a row or a recipient, so a traceback keeps only
its frames and types. Query strings and e-mail addresses are removed from every message.
"""

import logging
import logging.config
import re
import traceback

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"

_REPLACEMENTS_BY_PATTERN = {
    # gunicorn quotes the client address and any part of a malformed request.
    re.compile(r"^Invalid request from .*", re.DOTALL): "Invalid request",
    re.compile(r"\?[^\s?=]*=.*"): "?[query]",
    re.compile(r"(?<![^\s/])[^\s/@]+@[^\s@]+\.[^\W\d]\w+"): "[email]",
}


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        message = record.getMessage()
        if error is not None:
            # Celery also quotes the exception in its own message.
            message = message.replace(repr(error), type(error).__name__)
        for pattern, replacement in _REPLACEMENTS_BY_PATTERN.items():
            message = pattern.sub(replacement, message)
        record.message = message
        record.asctime = self.formatTime(record)
        line = self.formatMessage(record)
        return line if error is None else f"{line}\n{_format_exception_chain(error)}"


def configure_logging() -> None:
    """Send every logger of this process, gunicorn's included, through RedactingFormatter."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter, "fmt": LOG_FORMAT}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"level": "INFO", "handlers": ["stderr"]},
            "loggers": {
                "gunicorn.access": {"handlers": [], "propagate": True},
                "gunicorn.error": {"handlers": [], "propagate": True},
                # At INFO, Flask-Limiter logs the member id or client address of a refusal.
                "flask-limiter": {"level": "WARNING"},
                # At INFO, Celery logs two lines for every task.
                "celery.app.trace": {"level": "WARNING"},
                "celery.worker.strategy": {"level": "WARNING"},
                "celery.beat": {"level": "WARNING"},
            },
        }
    )
    logging.captureWarnings(True)


def _format_exception_chain(error: BaseException) -> str:
    sections: list[str] = []
    chain: list[BaseException] = []
    link: BaseException | None = error
    while link is not None and link not in chain:
        chain.append(link)
        frames = "".join(traceback.format_tb(link.__traceback__))
        sections.append(f"{frames}{_describe_exception(link)}")
        link = link.__cause__ or link.__context__
    return "\nCaused by:\n".join(sections)


def _describe_exception(error: BaseException) -> str:
    """Return the qualified type of `error`, and its SQLSTATE, SMTP code or errno."""
    codes = [
        f"{name}={value}"
        for name in ("pgcode", "smtp_code", "errno")
        if (value := getattr(error, name, None)) is not None
    ]
    return " ".join([f"{type(error).__module__}.{type(error).__qualname__}", *codes])
