"""Tests on real extracts: `OSM_EXTRACT_DIRECTORY=DIRECTORY pytest tests/extracts`."""

import os
from pathlib import Path

import pytest
from flask_migrate import upgrade

from dev.server.settings import build_dev_settings
from tests.conftest import IsolatedClient, create_fake_adapters
from tests.database import create_test_database
from varco import create_app
from varco.catalog.service import import_catalog
from varco.extensions import db


@pytest.fixture(scope="session")
def extract_directory():
    directory = os.environ.get("OSM_EXTRACT_DIRECTORY")
    if not directory:
        pytest.exit("OSM_EXTRACT_DIRECTORY must name a directory of .osm.pbf files")
    return Path(directory)


@pytest.fixture(scope="session")
def extract_app(extract_directory, tmp_path_factory):
    """The application with every extract imported as a region of its own. It pushes no context."""
    with create_test_database("extracts") as database_url:
        adapters = create_fake_adapters(tmp_path_factory.mktemp("photos"))
        app = create_app(build_dev_settings(database_url), adapters)
        app.test_client_class = IsolatedClient
        with app.app_context():
            upgrade()
            for path in sorted(extract_directory.glob("*.osm.pbf")):
                import_catalog(path)
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture(scope="session")
def extract_client(extract_app):
    return extract_app.test_client()
