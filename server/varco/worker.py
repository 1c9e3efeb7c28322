"""Entry point of the Celery worker and beat processes."""

from celery import Celery
from celery.signals import setup_logging

from varco import create_app
from varco.logs import configure_logging


@setup_logging.connect
def keep_logging_configuration(**_kwargs: object) -> None:
    """Celery installs no log handlers of its own when this signal has a receiver."""


configure_logging()
app: Celery = create_app().extensions["celery"]
