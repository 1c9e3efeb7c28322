import ssl

from flask import Flask

from varco.jobs import BEAT_SCHEDULE, init_celery


def test_worker_registers_every_periodic_task(app):
    celery_app = app.extensions["celery"]

    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in BEAT_SCHEDULE.values()} <= set(celery_app.tasks)


def test_broker_over_tls_requires_a_valid_certificate():
    app = Flask("varco")
    app.config["REDIS_URL"] = "rediss://127.0.0.1/0"

    init_celery(app)

    connection = app.extensions["celery"].connection_for_write()
    assert connection.ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
