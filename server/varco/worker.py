"""Entry point of the Celery worker and beat processes."""

from celery import Celery
from celery.signals import setup_logging

from varco import create_app
from varco.logs import configure_logging


@setup_logging.connect
def configure_celery_logging(**_kwargs: object) -> None:
    """A receiver of this signal replaces Celery's own log handlers."""
    configure_logging()


app: Celery = create_app().extensions["celery"]
