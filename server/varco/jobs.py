"""The Celery application, its periodic schedule, and enqueueing that tolerates an outage."""

import logging
import ssl
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app, g
from kombu.exceptions import OperationalError

from varco.settings import REDIS_TIMEOUT_SECONDS

BEAT_SCHEDULE = {
    "push-pending-notifications": {
        "task": "varco.notifications.tasks.push_pending_notifications",
        "schedule": timedelta(seconds=15),
        "options": {"expires": 15},
    },
    # Daily, so that an outage on the first of the month only delays the reminder.
    "send-monthly-reminders": {
        "task": "varco.notifications.tasks.send_monthly_reminders",
        "schedule": crontab(hour=10, minute=0),
    },
    "delete-expired-credentials": {
        "task": "varco.auth.tasks.delete_expired_credentials",
        "schedule": crontab(minute=10),
    },
    "delete-orphaned-photos": {
        "task": "varco.photos.tasks.delete_orphaned_photos",
        "schedule": crontab(minute="*/15"),
    },
}

logger = logging.getLogger(__name__)


def init_celery(app: Flask) -> None:
    """Create the Celery application whose tasks run in the context of `app`."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask)
    redis_url = app.config.get("REDIS_URL", "")
    is_tls = redis_url.startswith("rediss://")
    celery_app.conf.update(
        broker_url=redis_url,
        # Celery's default for rediss:// accepts any certificate.
        broker_use_ssl={"ssl_cert_reqs": ssl.CERT_REQUIRED} if is_tls else False,
        task_eager_propagates=True,
        task_ignore_result=True,
        imports=["varco.auth.tasks", "varco.notifications.tasks", "varco.photos.tasks"],
        beat_schedule=BEAT_SCHEDULE,
        # Both settings are needed to redeliver the task of a killed worker.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # A request waits for the broker once, and for at most REDIS_TIMEOUT_SECONDS.
        task_publish_retry=False,
        broker_transport_options={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        # A worker reconnects indefinitely.
        broker_connection_max_retries=None,
        # No prefetch limit. A worker at its limit stops reading from Redis, and acknowledgements
        # that fail during an outage would leave it there for good.
        worker_prefetch_multiplier=0,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
    )
    celery_app.conf.update(app.config.get("CELERY", {}))
    app.extensions["celery"] = celery_app


def enqueue_task(task: "Task[..., None]", *args: str) -> None:
    """Enqueue `task` after a commit. With the broker unavailable, log and return.

    The request has already succeeded, and a periodic task repeats all durable work.
    """
    # A request can enqueue a task per review, and each attempt would wait for the timeout.
    if g.get("is_broker_unavailable"):
        return
    celery_app: Celery = current_app.extensions["celery"]
    try:
        celery_app.tasks[task.name].delay(*args)
    except OperationalError:
        g.is_broker_unavailable = True
        logger.warning("Task %s was not enqueued: the broker is unavailable", task.name)
