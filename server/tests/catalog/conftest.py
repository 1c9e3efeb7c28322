import pytest

from tests.catalog.extract_builder import ExtractBuilder


@pytest.fixture
def extract(app, tmp_path):
    return ExtractBuilder(tmp_path)
