"""Settings for development and tests: no Redis, SMTP or S3."""

import os

from sqlalchemy import URL

from varco.settings import Settings, parse_database_url

DEFAULT_DATABASE_URL = "postgresql:///varco"


def get_database_url(name_suffix: str = "") -> URL:
    """Return DATABASE_URL, with `name_suffix` appended to the database name."""
    url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=f"{url.database}{name_suffix}")


def build_dev_settings(database_url: str | URL) -> Settings:
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "RATELIMIT_STORAGE_URI": "memory://",
        "CELERY": {"task_always_eager": True, "broker_url": "memory://"},
    }
