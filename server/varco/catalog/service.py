"""Imports an OpenStreetMap extract as one region of the catalog."""

from collections.abc import Callable, Iterable
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from varco.catalog.address_loader import AddressCounts, AddressLoader
from varco.catalog.bulk import StatementQueue, execute_sql
from varco.catalog.errors import CatalogImportError
from varco.catalog.extract import Extract, defer_garbage_collection, read_extract
from varco.catalog.models import CatalogRegion
from varco.catalog.osm_reader import OsmObject, split_file_name
from varco.catalog.place_merge import PlaceChanges, merge_places
from varco.catalog.place_staging import stage_places
from varco.extensions import db
from varco.search.indexing import index_region_addresses
from varco.transactions import commit_transaction

# The table lock queues imports behind each other; nothing else writes to catalog_region.
BEGIN_IMPORT_SQL = """
LOCK TABLE catalog_region IN EXCLUSIVE MODE;
SET LOCAL work_mem = '64MB';
SET LOCAL jit = off;
"""

# Of the columns that queries filter on. Autovacuum analyzes the others later.
ANALYZE_SQL = """
ANALYZE catalog_place (mercator, lat, lng, category, has_badge, filter_mask),
        catalog_house_number (street_id), map_cell
"""


class ImportCounts(NamedTuple):
    region_name: str
    place_count: int
    addresses: AddressCounts
    changes: PlaceChanges


class ImportProgress:
    """Receives the progress of an import, and ignores it."""

    def track_objects(self, objects: Iterable[OsmObject]) -> Iterable[OsmObject]:
        return objects

    def start_step(self, description: str) -> None:
        pass

    def report_skipped_ways(self, way_count: int) -> None:
        pass


def import_catalog(
    path: Path, region_name: str | None = None, progress: ImportProgress | None = None
) -> ImportCounts:
    """Replace the region with the file's content in one transaction, and commit.

    `region_name` defaults to the file's base name. Raises CatalogImportError for a bad file.
    """
    progress = progress or ImportProgress()
    _validate_file(path)
    region_name = split_file_name(path)[0] if region_name is None else region_name.strip()
    if not region_name:
        raise CatalogImportError("The region name must not be blank")
    _check_database()
    with defer_garbage_collection(), TemporaryDirectory(prefix="varco-import-") as directory_name:
        extract = read_extract(path, Path(directory_name), progress.track_objects)
        if extract.is_empty():
            raise CatalogImportError(f"{path} contains no places, streets, addresses or towns")
        if extract.skipped_way_count:
            progress.report_skipped_ways(extract.skipped_way_count)
        try:
            counts = _load_region(extract, region_name, progress.start_step)
            commit_transaction()
        except BaseException:
            db.session.rollback()
            raise
    db.session.expire_all()
    return counts


def _validate_file(path: Path) -> None:
    if not path.exists():
        raise CatalogImportError(f"{path} does not exist")
    if not path.is_file():
        raise CatalogImportError(f"{path} is not a regular file")
    if path.stat().st_size == 0:
        raise CatalogImportError(f"{path} is empty")


def _check_database() -> None:
    """Fail before reading the file, which takes minutes for a country."""
    with db.engine.connect() as connection:
        connection.execute(select(CatalogRegion.id))


def _load_region(
    extract: Extract, region_name: str, start_step: Callable[[str], None]
) -> ImportCounts:
    start_step("Preparing streets")
    execute_sql(BEGIN_IMPORT_SQL)
    region_id = _upsert_region(region_name)
    # In this order, PostgreSQL works on each step's statements during the next step's Python.
    with StatementQueue() as queue:
        address_loader = AddressLoader(extract, region_id, queue)
        address_loader.stage_segments()
        start_step("Preparing places")
        place_count = stage_places(extract, queue)
        start_step("Loading towns, streets and house numbers")
        address_counts = address_loader.load_rows()
    start_step("Indexing addresses")
    index_region_addresses(region_id)
    # Last, because it locks the places that change, and their review writes wait for the commit.
    start_step("Merging and indexing places")
    changes = merge_places(region_id)
    execute_sql(ANALYZE_SQL)
    return ImportCounts(region_name, place_count.result(), address_counts, changes)


def _upsert_region(name: str) -> int:
    statement = (
        insert(CatalogRegion)
        .values(name=name, imported_at=func.now())
        .on_conflict_do_update(index_elements=["name"], set_={"imported_at": func.now()})
        .returning(CatalogRegion.id)
    )
    return db.session.execute(statement).scalar_one()
