from varco.jobs import BEAT_SCHEDULE


def test_worker_registers_every_periodic_task(app):
    celery_app = app.extensions["celery"]

    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in BEAT_SCHEDULE.values()} <= set(celery_app.tasks)
