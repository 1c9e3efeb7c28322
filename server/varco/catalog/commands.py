from collections.abc import Iterable
from pathlib import Path

import click
from flask.cli import AppGroup
from tqdm import tqdm

from varco.catalog.errors import CatalogImportError
from varco.catalog.osm_reader import OsmObject
from varco.catalog.service import ImportCounts, ImportProgress, import_catalog
from varco.command_errors import report_command_errors

cli = AppGroup("catalog", help="Manage the OpenStreetMap catalog.")


class TerminalProgress(ImportProgress):
    """Writes to standard error. The object counter appears only on a terminal."""

    def track_objects(self, objects: Iterable[OsmObject]) -> Iterable[OsmObject]:
        return tqdm(objects, "Reading", unit=" objects", unit_scale=True, leave=False, disable=None)

    def start_step(self, description: str) -> None:
        click.echo(f"{description}...", err=True)

    def report_skipped_ways(self, way_count: int) -> None:
        click.echo(f"Ways skipped because the file lacks their nodes: {way_count:,}", err=True)


@cli.command("import")
@click.argument("file", type=click.Path(path_type=Path, readable=False))
@click.option("--region", help="The region to replace. Default: the file's base name.")
def import_extract(file: Path, region: str | None) -> None:
    """Import FILE, an OpenStreetMap extract (.osm.pbf, .osm, .osm.gz or .osm.bz2)."""
    with report_command_errors(CatalogImportError, OSError):
        counts = import_catalog(file, region, TerminalProgress())
    click.echo(format_counts(counts))


def format_counts(counts: ImportCounts) -> str:
    addresses, changes = counts.addresses, counts.changes
    return (
        f"Imported region {counts.region_name}\n"
        f"Places: {counts.place_count:,} ({changes.added_count:,} added, "
        f"{changes.updated_count:,} updated, {changes.deleted_count:,} deleted, "
        f"{changes.unlisted_count:,} unlisted and kept for their reviews)\n"
        f"Towns: {addresses.town_count:,}, streets: {addresses.street_count:,}, "
        f"house numbers: {addresses.house_number_count:,}, "
        f"other named objects: {addresses.named_object_count:,}"
    )
