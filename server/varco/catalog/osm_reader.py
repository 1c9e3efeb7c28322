"""Streams the tagged objects of an OpenStreetMap file, each with a geometry."""

from collections.abc import Iterator, Sequence
from datetime import date
from itertools import islice
from operator import attrgetter
from pathlib import Path
from typing import Any, NamedTuple

import orjson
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

from varco.catalog.errors import CatalogImportError
from varco.catalog.xml_markup import check_no_overpass_error, find_deleted_provider_ids

FILE_SUFFIXES = (".osm", ".pbf", ".xml", ".gz", ".bz2")
XML_SUFFIXES = (".osm", ".xml")
# An object with none of these keys has no use in the catalog.
RELEVANT_KEYS = ("name", "brand", "addr:housenumber")
AREA_RELATION_TYPES = frozenset({"multipolygon", "boundary", "site", "building"})
MUNICIPALITY_ADMIN_LEVEL = "8"

Tags = dict[str, str]
# Positions as [lng, lat].
Points = list[list[float]]
# The geometry of each way that a relation needs, by id; None while the file has not supplied it.
MemberLines = dict[int, shapely.Geometry | None]


class OsmObject(Struct):
    provider_id: str
    tags: Tags
    lat: float
    lng: float
    # Empty for a node. A way's nodes, as far as the extract has them. A relation's convex hull.
    outline: Points
    # What the object encloses, if a ring closes.
    area: shapely.Geometry | None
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
        self._geojson_factory = osmium.geom.GeoJSONFactory()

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
        yield from self._read_ways(location_handler, member_lines)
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
            yield OsmObject(f"osm:n{node.id}", tags, lat, lng, [], None, _get_edit_date(node, tags))

    def _read_ways(
        self, location_handler: osmium.NodeLocationsForWays, member_lines: MemberLines
    ) -> Iterator[OsmObject]:
        """Also fills in `member_lines`."""
        way_filter = _match_any(_build_relevance_filter(), IdFilter(member_lines))
        for way in self._iterate_objects(WAY, way_filter, location_handler):
            way_id, tags, points = way.id, _read_tags(way), self._read_points(way)
            if not points:
                self.skipped_way_count += 1
                continue
            if way_id in member_lines:
                member_lines[way_id] = _build_line(points)
            if not tags:
                continue
            is_area = len(points) > 3 and points[0] == points[-1] and "highway" not in tags
            area = shapely.polygons(points) if is_area else None
            lat, lng = _find_inner_point(area) if area else _find_middle_point(points)
            edit_date = _get_edit_date(way, tags)
            yield OsmObject(f"osm:w{way_id}", tags, lat, lng, points, area, edit_date)

    def _read_points(self, way: osmium.osm.Way) -> Points:
        try:
            geojson = self._geojson_factory.create_linestring(way)
        except (osmium.InvalidLocationError, RuntimeError):
            return self._list_located_points(way)
        points: Points = orjson.loads(geojson)["coordinates"]
        return points

    def _list_located_points(self, way: osmium.osm.Way) -> Points:
        """Return what a clipped extract has of a way that is no complete line."""
        if any(node.ref < 0 for node in way.nodes):
            raise CatalogImportError(
                f"{self._path} has negative node ids in way {way.id}; run `osmium renumber` on it"
            )
        return [[node.lon, node.lat] for node in way.nodes if node.location.valid()]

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


def _build_line(points: Points) -> shapely.Geometry:
    return shapely.LineString(points) if len(points) > 1 else shapely.Point(points[0])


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
            yield _assemble_relation(relation, parts)


def _find_node_point(locations: osmium.index.LocationTable, node_id: int) -> shapely.Point | None:
    try:
        location = locations.get(node_id)
    except KeyError:
        return None
    return shapely.Point(location.lon, location.lat) if location.valid() else None


def _assemble_relation(relation: Relation, parts: Sequence[shapely.Geometry]) -> OsmObject:
    # The union splits lines where they cross, which `build_area` requires.
    linework = shapely.union_all(parts)
    area = shapely.build_area(linework) or None
    lat, lng = _find_inner_point(area or linework)
    hull = shapely.get_coordinates(linework.convex_hull).tolist()
    return OsmObject(relation.provider_id, relation.tags, lat, lng, hull, area, relation.edit_date)


def _find_inner_point(geometry: shapely.Geometry) -> tuple[float, float]:
    """Return (lat, lng) of the centroid, or of a point on `geometry` if that lies outside."""
    lng, lat = shapely.get_coordinates(shapely.centroid(geometry))[0].tolist()
    if not shapely.intersects_xy(geometry, lng, lat):
        lng, lat = shapely.get_coordinates(shapely.point_on_surface(geometry))[0].tolist()
    return round(lat, 7), round(lng, 7)


def _find_middle_point(points: Points) -> tuple[float, float]:
    """Return (lat, lng) of the middle node, or halfway between the two middle nodes."""
    first, second = points[(len(points) - 1) // 2], points[len(points) // 2]
    return round((first[1] + second[1]) / 2, 7), round((first[0] + second[0]) / 2, 7)


def _get_edit_date(osm_object: osmium.osm.OSMObject[Any], tags: Tags) -> date | None:
    """Return the date of the last edit, which only accessibility tags need."""
    if "wheelchair" not in tags and "toilets:wheelchair" not in tags:
        return None
    timestamp = osm_object.timestamp
    return timestamp.date() if timestamp.timestamp() > 0 else None
