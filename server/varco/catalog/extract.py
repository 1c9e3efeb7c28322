"""Reads a file into records: nodes in a child process, ways and relations in this one."""

import gc
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager, nullcontext
from functools import partial
from itertools import chain
from pathlib import Path

from varco.catalog.child_process import run_in_child_process
from varco.catalog.osm_reader import OsmObject, OsmReader
from varco.catalog.records import AddressRecord, PlaceRecord, Record, RecordSet, SegmentRecord
from varco.catalog.towns import TownLocator

GC_THRESHOLD = 500_000
# The nodes of a smaller PBF file take less time to read than a child process takes to start.
MIN_PARALLEL_FILE_SIZE_BYTES = 20_000_000


class Extract:
    """Everything that the catalog takes from one file, in the order of `record_sets`."""

    def __init__(self, record_sets: list[RecordSet], skipped_way_count: int) -> None:
        self.skipped_way_count = skipped_way_count
        self.town_locator = TownLocator()
        self._record_sets = record_sets
        for records in record_sets:
            self.town_locator.add_city_tags(records.city_tag_counts)
            for town, boundary in records.towns:
                if boundary is None:
                    self.town_locator.add_town(town)
                else:
                    self.town_locator.add_municipality(town, boundary)
        self.town_locator.build_indexes()

    def is_empty(self) -> bool:
        return not self.town_locator.towns and not any(
            records.places or records.segments or records.addresses or records.named_objects
            for records in self._record_sets
        )

    def iterate_places(self) -> Iterator[PlaceRecord]:
        return chain.from_iterable(records.places for records in self._record_sets)

    def iterate_segments(self) -> Iterator[SegmentRecord]:
        return chain.from_iterable(records.segments for records in self._record_sets)

    def iterate_addresses(self) -> Iterator[AddressRecord]:
        return chain.from_iterable(records.addresses for records in self._record_sets)

    def iterate_named_objects(self) -> Iterator[Record]:
        return chain.from_iterable(records.named_objects for records in self._record_sets)


def read_extract(
    path: Path,
    temporary_directory: Path,
    track_objects: Callable[[Iterable[OsmObject]], Iterable[OsmObject]],
) -> Extract:
    """`track_objects` wraps the ways and relations, which take longer than the nodes."""
    reader = OsmReader(path)
    read_nodes = partial(_read_node_records, path, temporary_directory / "nodes")
    is_parallel = path.stat().st_size >= MIN_PARALLEL_FILE_SIZE_BYTES
    node_task = run_in_child_process(read_nodes) if is_parallel else nullcontext(read_nodes)
    with node_task as get_node_records:
        objects = reader.read_ways_and_relations(temporary_directory / "locations")
        way_records = RecordSet(track_objects(objects), temporary_directory / "ways")
        node_records = get_node_records()
    return Extract([node_records, way_records], reader.skipped_way_count)


@contextmanager
def defer_garbage_collection() -> Iterator[None]:
    """At the default threshold, rescanning the acyclic batches takes a quarter of the time."""
    thresholds = gc.get_threshold()
    gc.set_threshold(GC_THRESHOLD)
    try:
        yield
    finally:
        gc.set_threshold(*thresholds)


def _read_node_records(path: Path, directory: Path) -> RecordSet:
    with defer_garbage_collection():
        return RecordSet(OsmReader(path).read_nodes(), directory)
