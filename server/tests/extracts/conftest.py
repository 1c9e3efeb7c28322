"""Tests on real extracts: `OSM_EXTRACT_DIRECTORY=DIRECTORY pytest tests/extracts`."""

import os
from pathlib import Path

import pytest

from tests.apps import open_migrated_app
from varco.catalog.service import import_catalog


@pytest.fixture(scope="session")
def extract_directory():
    directory = os.environ.get("OSM_EXTRACT_DIRECTORY")
    if not directory:
        pytest.exit("OSM_EXTRACT_DIRECTORY must name a directory of .osm.pbf files")
    return Path(directory)


@pytest.fixture(scope="session")
def extract_app(extract_directory, tmp_path_factory):
    """The application with every extract imported as a region of its own. It pushes no context."""
    with open_migrated_app("extracts", tmp_path_factory.mktemp("photos")) as app:
        with app.app_context():
            for path in sorted(extract_directory.glob("*.osm.pbf")):
                import_catalog(path)
        yield app


@pytest.fixture(scope="session")
def extract_client(extract_app):
    return extract_app.test_client()
