import pytest
from sqlalchemy import func, select

from tests.places.map_support import WORLD, assert_cells_equal_recount, count_places
from varco.catalog.models import CatalogHouseNumber, CatalogPlace, CatalogRegion, CatalogStreet
from varco.catalog.service import import_catalog
from varco.extensions import db


@pytest.fixture(autouse=True)
def app_context(extract_app):
    with extract_app.app_context():
        yield


def count_catalog_places(*conditions):
    return db.session.scalar(select(func.count()).select_from(CatalogPlace).where(*conditions))


def test_every_region_has_places_streets_and_house_numbers(extract_directory):
    region_ids = set(db.session.scalars(select(CatalogRegion.id)))

    assert len(region_ids) == len(list(extract_directory.glob("*.osm.pbf")))
    for column in (
        func.unnest(CatalogPlace.region_ids),
        CatalogStreet.region_id,
        CatalogHouseNumber.region_id,
    ):
        assert set(db.session.scalars(select(column).distinct())) == region_ids


@pytest.mark.parametrize("prefix", ["osm:n", "osm:w", "osm:r"])
def test_places_come_from_every_object_type(prefix):
    assert count_catalog_places(CatalogPlace.provider_place_id.startswith(prefix)) > 0


def test_nearly_every_place_has_a_town():
    assert count_catalog_places(CatalogPlace.town_name.is_(None)) < count_catalog_places() / 1000


def test_nearly_every_place_has_a_street():
    assert count_catalog_places(CatalogPlace.address_kind == "town") < count_catalog_places() / 20


def test_world_viewport_counts_every_place(extract_client):
    assert count_places(extract_client, WORLD) == count_catalog_places()


def test_cells_equal_recount():
    assert_cells_equal_recount()


def test_repeated_import_changes_no_place(extract_directory):
    smallest_path = min(extract_directory.glob("*.osm.pbf"), key=lambda path: path.stat().st_size)

    assert import_catalog(smallest_path).changes == (0, 0, 0, 0)
