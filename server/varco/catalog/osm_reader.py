"""Streams the tagged objects of an OpenStreetMap file, each with a geometry."""

from collections.abc import Iterator
from datetime import date
from itertools import islice
from operator import attrgetter
from pathlib import Path
from typing import Any, NamedTuple

import osmium
import shapely
from msgspec import Struct
from osmium.filter import (
    EntityFilter,
    GeoInterfaceFilter,
    IdFilter,
    InvertFilter,
    KeyFilter,
    TagFilter,
)
from osmium.osm import NODE, RELATION, WAY

from varco.catalog.bulk import iterate_batches
from varco.catalog.errors import CatalogImportError
from varco.catalog.shapes import Shape, build_relation_shape, build_way_shapes
from varco.catalog.xml_markup import check_no_overpass_error, find_deleted_provider_ids

FILE_SUFFIXES = (".osm", ".pbf", ".xml", ".gz", ".bz2")
XML_SUFFIXES = (".osm", ".xml")
# An object with none of these keys has no use in the catalog.
RELEVANT_KEYS = ("name", "brand", "addr:housenumber")
AREA_RELATION_TYPES = frozenset({"multipolygon", "boundary", "site", "building"})
MUNICIPALITY_ADMIN_LEVEL = "8"
WAY_BATCH_SIZE = 2000

Tags = dict[str, str]
# The geometry of each way that a relation needs, by id; None while the file has not supplied it.
MemberLines = dict[int, shapely.Geometry | None]


class OsmObject(Struct):
    provider_id: str
    tags: Tags
    shape: Shape
    edit_date: date | None


class Way(Struct):
    id: int
    tags: Tags
    # The nodes that the extract has: a line, or a point.
    wkb: bytes
    edit_date: date | None


class Relation(NamedTuple):
    provider_id: str
    tags: Tags
    node_ids: list[int]
    outer_way_ids: list[int]
    inner_way_ids: list[int]
    edit_date: date | None


class OsmReader:
    """Reads in several passes, so the file's objects may come in any order."""

    def __init__(self, path: Path) -> None:
        self.skipped_way_count = 0
        self._path = path
        # Absolute, because libosmium downloads a path that starts with a URL scheme.
        self._file = osmium.io.File(path.absolute(), split_file_name(path)[1])
        self._wkb_factory = osmium.geom.WKBFactory()

    def read_nodes(self) -> Iterator[OsmObject]:
        return self._exclude_deleted(self._translate_errors(self._read_nodes()))

    def read_ways_and_relations(self, locations_path: Path) -> Iterator[OsmObject]:
        """Afterwards, `skipped_way_count` is the number of ways of which the file has no node.

        Stores the position of every node in the new file `locations_path`.
        """
        if self._is_plain_xml():
            check_no_overpass_error(self._path)
        objects = self._read_ways_and_relations(locations_path)
        return self._exclude_deleted(self._translate_errors(objects))

    def _is_plain_xml(self) -> bool:
        return self._path.suffix.lower() in XML_SUFFIXES

    def _exclude_deleted(self, objects: Iterator[OsmObject]) -> Iterator[OsmObject]:
        if not self._is_plain_xml():
            return objects
        deleted_ids = find_deleted_provider_ids(self._path)
        return (item for item in objects if item.provider_id not in deleted_ids)

    def _read_ways_and_relations(self, locations_path: Path) -> Iterator[OsmObject]:
        if osmium.FileProcessor(self._file).header.has_multiple_object_versions:
            raise CatalogImportError(f"{self._path} is a change or history file, not an extract")
        locations = osmium.index.create_map(f"sparse_file_array,{locations_path}")
        location_handler = osmium.NodeLocationsForWays(locations)
        location_handler.ignore_errors()
        relations = list(self._read_area_relations(location_handler))
        member_lines: MemberLines = {
            way_id: None
            for relation in relations
            for way_id in relation.outer_way_ids + relation.inner_way_ids
        }
        ways = self._read_ways(location_handler, member_lines)
        for batch in iterate_batches(ways, WAY_BATCH_SIZE):
            yield from _assemble_ways(batch, member_lines)
        yield from _assemble_relations(relations, locations, member_lines)

    def _translate_errors(self, objects: Iterator[OsmObject]) -> Iterator[OsmObject]:
        try:
            yield from objects
        except (RuntimeError, ValueError, IndexError, osmium.InvalidLocationError) as error:
            reason = " ".join(str(error).split())
            raise CatalogImportError(
                f"{self._path} is not a complete OpenStreetMap extract "
                f"(.osm.pbf, .osm, .osm.gz or .osm.bz2): {reason}"
            ) from error

    def _iterate_objects(self, entity: Any, *handlers: Any) -> Iterator[Any]:
        with osmium.io.Reader(self._file, entity) as reader:
            yield from filter(attrgetter("visible"), osmium.OsmFileIterator(reader, *handlers))

    def _read_nodes(self) -> Iterator[OsmObject]:
        # GeoInterfaceFilter builds the tags and coordinates natively, at a third of the cost.
        for node in self._iterate_objects(NODE, _build_relevance_filter(), GeoInterfaceFilter()):
            feature = node.__geo_interface__
            tags = feature["properties"]
            lng, lat = feature["geometry"]["coordinates"]
            yield OsmObject(f"osm:n{node.id}", tags, Shape(lat, lng), _get_edit_date(node, tags))

    def _read_ways(
        self, location_handler: osmium.NodeLocationsForWays, member_lines: MemberLines
    ) -> Iterator[Way]:
        way_filter = _match_any(_build_relevance_filter(), IdFilter(member_lines))
        for way in self._iterate_objects(WAY, way_filter, location_handler):
            if wkb := self._read_wkb(way):
                tags = _read_tags(way)
                yield Way(way.id, tags, wkb, _get_edit_date(way, tags))
            else:
                self.skipped_way_count += 1

    def _read_wkb(self, way: osmium.osm.Way) -> bytes | None:
        try:
            return bytes.fromhex(self._wkb_factory.create_linestring(way))
        except (osmium.InvalidLocationError, RuntimeError):
            return self._read_clipped_wkb(way)

    def _read_clipped_wkb(self, way: osmium.osm.Way) -> bytes | None:
        """Return what a clipped extract has of a way that is no complete line."""
        if any(node.ref < 0 for node in way.nodes):
            raise CatalogImportError(
                f"{self._path} has negative node ids in way {way.id}; run `osmium renumber` on it"
            )
        points = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
        if not points:
            return None
        return (
            shapely.LineString(points) if len(set(points)) > 1 else shapely.Point(points[0])
        ).wkb

    def _read_area_relations(
        self, location_handler: osmium.NodeLocationsForWays
    ) -> Iterator[Relation]:
        """The same pass gives every node to `location_handler`."""
        handlers = (location_handler, EntityFilter(RELATION), _build_relevance_filter())
        for relation in self._iterate_objects(NODE | RELATION, *handlers):
            tags = _read_tags(relation)
            if tags.get("type") not in AREA_RELATION_TYPES:
                continue
            if "boundary" in tags and not is_municipality(tags) and "leisure" not in tags:
                continue
            members = [member for member in relation.members if member.ref > 0]
            ways = [member for member in members if member.type == "w"]
            yield Relation(
                f"osm:r{relation.id}",
                tags,
                node_ids=[member.ref for member in members if member.type == "n"],
                outer_way_ids=[way.ref for way in ways if way.role != "inner"],
                inner_way_ids=[way.ref for way in ways if way.role == "inner"],
                edit_date=_get_edit_date(relation, tags),
            )


def split_file_name(path: Path) -> tuple[str, str]:
    """Return (`Italy`, `osm.pbf`) for `Italy.OSM.pbf`. The format is empty if unrecognized."""
    base_path = path
    while base_path.suffix.lower() in FILE_SUFFIXES:
        base_path = base_path.with_suffix("")
    return base_path.name, path.name.removeprefix(base_path.name).lower().lstrip(".")


def is_municipality(tags: Tags) -> bool:
    return (
        tags.get("boundary") == "administrative"
        and tags.get("admin_level") == MUNICIPALITY_ADMIN_LEVEL
    )


def _build_relevance_filter() -> Any:
    """Return a native filter for objects with a relevant key, and for toilets, which need none."""
    return _match_any(KeyFilter(*RELEVANT_KEYS), TagFilter(("amenity", "toilets")))


def _match_any(*filters: Any) -> Any:
    """A chain of filters is a conjunction, so this applies De Morgan's law."""
    return InvertFilter(*map(InvertFilter, filters))


def _read_tags(osm_object: osmium.osm.OSMObject[Any]) -> Tags:
    # The count avoids the iterator's final C++ exception, which costs more than all the tags.
    return dict(islice(osm_object.tags, len(osm_object.tags)))


def _assemble_ways(ways: list[Way], member_lines: MemberLines) -> Iterator[OsmObject]:
    """Also fills in `member_lines`."""
    lines = shapely.from_wkb([way.wkb for way in ways]).tolist()
    shapes = build_way_shapes(lines, is_road=["highway" in way.tags for way in ways])
    for way, line, shape in zip(ways, lines, shapes, strict=True):
        if way.id in member_lines:
            member_lines[way.id] = line
        if way.tags:
            yield OsmObject(f"osm:w{way.id}", way.tags, shape, way.edit_date)


def _assemble_relations(
    relations: list[Relation], locations: osmium.index.LocationTable, member_lines: MemberLines
) -> Iterator[OsmObject]:
    for relation in relations:
        members = list(map(member_lines.get, relation.outer_way_ids))
        # Without its complete outer ring, a hole would be taken for the area.
        if all(members):
            members += map(member_lines.get, relation.inner_way_ids)
        members += (_find_node_point(locations, node_id) for node_id in relation.node_ids)
        if parts := list(filter(None, members)):
            shape = build_relation_shape(parts)
            yield OsmObject(relation.provider_id, relation.tags, shape, relation.edit_date)


def _find_node_point(locations: osmium.index.LocationTable, node_id: int) -> shapely.Point | None:
    try:
        location = locations.get(node_id)
    except KeyError:
        return None
    return shapely.Point(location.lon, location.lat) if location.valid() else None


def _get_edit_date(osm_object: osmium.osm.OSMObject[Any], tags: Tags) -> date | None:
    """Return the date of the last edit, which only accessibility tags need."""
    if "wheelchair" not in tags and "toilets:wheelchair" not in tags:
        return None
    timestamp = osm_object.timestamp
    return timestamp.date() if timestamp.timestamp() > 0 else None
