from celery import Celery
from flask import Flask


def init_celery(app: Flask) -> None:
    celery = Celery(app.name)
    celery.config_from_object(app.config.get("CELERY", {}))
    app.extensions["celery"] = celery
