"""Entry point of the Celery worker and beat processes."""

from celery import Celery
from celery.signals import setup_logging

from varco import create_app
from varco.database_timeouts import TASK_STATEMENT_TIMEOUT_SECONDS, enable_database_timeouts
from varco.logs import configure_logging


@setup_logging.connect
def keep_logging_configuration(**_kwargs: object) -> None:
    """Celery installs no log handlers of its own when this signal has a receiver."""


configure_logging()
flask_app = create_app()
enable_database_timeouts(flask_app, TASK_STATEMENT_TIMEOUT_SECONDS)
app: Celery = flask_app.extensions["celery"]
