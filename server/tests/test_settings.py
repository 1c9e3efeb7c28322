from pathlib import Path

import pytest
from dotenv import dotenv_values

from varco.settings import (
    OPTIONAL_VARIABLES,
    REQUIRED_VARIABLES,
    SettingsError,
    parse_database_url,
    parse_environment,
)

EXAMPLE_VALUES = dotenv_values(Path(__file__).parent.parent / ".env.example")
ENVIRONMENT = {**EXAMPLE_VALUES, "SECRET_KEY": "k" * 32}


def test_example_file_lists_every_variable():
    assert set(EXAMPLE_VALUES) >= {*REQUIRED_VARIABLES, *OPTIONAL_VARIABLES}


def test_example_file_has_no_usable_secret_key():
    with pytest.raises(SettingsError, match="SECRET_KEY"):
        parse_environment(EXAMPLE_VALUES)


def test_missing_variables_are_all_named():
    with pytest.raises(SettingsError, match=r"settings: REDIS_URL, S3_BUCKET$"):
        parse_environment({**ENVIRONMENT, "REDIS_URL": "", "S3_BUCKET": ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "k" * 31),
        ("REDIS_URL", "localhost:6379"),
        ("S3_ENDPOINT_URL", "s3.example.org"),
        ("MAIL_USERNAME", "login-without-password"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_USE_TLS", "ture"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_variable_is_named(name, value):
    with pytest.raises(SettingsError, match=name):
        parse_environment({**ENVIRONMENT, name: value})


@pytest.mark.parametrize(("value", "is_expected"), [("True", True), ("1", True), ("false", False)])
def test_mail_use_tls_is_parsed(value, is_expected):
    assert parse_environment({**ENVIRONMENT, "MAIL_USE_TLS": value})["MAIL_USE_TLS"] is is_expected


def test_cors_origins_are_split_on_commas():
    settings = parse_environment({**ENVIRONMENT, "CORS_ORIGINS": "https://a.test, https://b.test"})

    assert settings["CORS_ORIGINS"] == ["https://a.test", "https://b.test"]


def test_no_origin_is_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": "https://a.test"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("scheme", ["postgresql", "postgres"])
def test_plain_database_url_selects_psycopg2(scheme):
    assert parse_database_url(f"{scheme}:///varco").drivername == "postgresql+psycopg2"


@pytest.mark.parametrize("database_url", ["sqlite:///varco", "postgres", "postgresql://h:port/db"])
def test_unusable_database_url_is_named(database_url):
    with pytest.raises(SettingsError, match="DATABASE_URL"):
        parse_database_url(database_url)
