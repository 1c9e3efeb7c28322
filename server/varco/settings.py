"""Flask configuration: fixed defaults, and the values that come from the environment."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from dotenv import load_dotenv
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

Settings = Mapping[str, Any]

DOTENV_PATH = Path(__file__).parent.parent / ".env"
MIN_SECRET_KEY_BYTES = 32
REDIS_TIMEOUT_SECONDS = 1

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "MAIL_SERVER",
    "MAIL_PORT",
    "MAIL_USE_TLS",
    "MAIL_DEFAULT_SENDER",
    "S3_BUCKET",
)
OPTIONAL_VARIABLES = ("MAIL_USERNAME", "MAIL_PASSWORD", "S3_ENDPOINT_URL")

BOOLEAN_VALUES = {"true": True, "1": True, "yes": True, "false": False, "0": False, "no": False}

DEFAULT_SETTINGS: Settings = {
    "CORS_ORIGINS": [],
    "CORS_EXPOSE_HEADERS": ["Retry-After"],
    "TRUSTED_PROXY_COUNT": 0,
    # The photo route raises this limit for its own requests.
    "MAX_CONTENT_LENGTH": 64 * 1024,
    "MAIL_TIMEOUT_SECONDS": 5,
    "SIGN_IN_LIMIT_PER_ADDRESS": "5 per 15 minutes; 20 per day",
    "SIGN_IN_LIMIT_PER_CLIENT": "60 per hour",
    "RATELIMIT_STRATEGY": "moving-window",
    "SQLALCHEMY_ENGINE_OPTIONS": {
        "pool_pre_ping": True,
        "pool_timeout": 8,
        "connect_args": {
            "connect_timeout": 3,
            # Detects an unreachable host after 25 s, however long the statement may run.
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "keepalives_count": 3,
        },
        # Keeps e-mail addresses, coordinates and search text out of logged exceptions.
        "hide_parameters": True,
    },
}


class SettingsError(SystemExit):
    """Ends start-up with one line, without a traceback."""


def load_settings() -> Settings:
    """Read the production settings from the environment and from `server/.env`."""
    load_dotenv(DOTENV_PATH)
    return parse_environment(os.environ)


def parse_environment(environment: Mapping[str, str]) -> Settings:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise SettingsError(f"Missing required settings: {', '.join(missing_names)}")
    if len(environment["SECRET_KEY"].encode()) < MIN_SECRET_KEY_BYTES:
        raise SettingsError(f"SECRET_KEY must be at least {MIN_SECRET_KEY_BYTES} bytes long")
    _validate_url(environment, "REDIS_URL", ("redis://", "rediss://"))
    _validate_url(environment, "S3_ENDPOINT_URL", ("https://", "http://"))
    if bool(environment.get("MAIL_USERNAME")) != bool(environment.get("MAIL_PASSWORD")):
        raise SettingsError("MAIL_USERNAME and MAIL_PASSWORD must be set together")

    origins = environment.get("CORS_ORIGINS", "").split(",")
    return {
        **{name: environment.get(name) or None for name in REQUIRED_VARIABLES + OPTIONAL_VARIABLES},
        "MAIL_PORT": _parse_integer("MAIL_PORT", environment["MAIL_PORT"]),
        "MAIL_USE_TLS": _parse_boolean("MAIL_USE_TLS", environment["MAIL_USE_TLS"]),
        "CORS_ORIGINS": [origin.strip() for origin in origins if origin.strip()],
        "TRUSTED_PROXY_COUNT": _parse_integer(
            "TRUSTED_PROXY_COUNT", environment.get("TRUSTED_PROXY_COUNT") or "0"
        ),
        "RATELIMIT_STORAGE_URI": environment["REDIS_URL"],
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # The fallback covers only the first thread that finds Redis unavailable. Requests that were
        # waiting for Redis at the same time pass uncounted, instead of failing with a 500.
        "RATELIMIT_SWALLOW_ERRORS": True,
        "RATELIMIT_STORAGE_OPTIONS": {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    }


def parse_database_url(database_url: str | URL) -> URL:
    """Select psycopg2, since SQLAlchemy maps a plain `postgresql://` URL to psycopg 3."""
    error = SettingsError("DATABASE_URL must have the form postgresql://USER@HOST:PORT/NAME")
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        raise error from None
    if url.get_backend_name() not in ("postgresql", "postgres"):
        raise error
    return url.set(drivername="postgresql+psycopg2")


def _validate_url(environment: Mapping[str, str], name: str, prefixes: tuple[str, ...]) -> None:
    """The message omits the value, which can hold a password."""
    if environment.get(name) and not environment[name].startswith(prefixes):
        raise SettingsError(f"{name} must start with {' or '.join(prefixes)}")


def _parse_integer(name: str, value: str) -> int:
    if not value.strip().isdecimal():
        raise SettingsError(f"{name} ({value!r}) must be a non-negative integer")
    return int(value)


def _parse_boolean(name: str, value: str) -> bool:
    parsed_value = BOOLEAN_VALUES.get(value.strip().lower())
    if parsed_value is None:
        raise SettingsError(f"{name} ({value!r}) must be true or false")
    return parsed_value
