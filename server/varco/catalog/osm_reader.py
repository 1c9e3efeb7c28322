"""Streams the tagged objects of an OpenStreetMap file, each with a geometry."""

from collections.abc import Iterator
from datetime import date
from pathlib import Path
from typing import Any, NamedTuple

import osmium
import shapely
from osmium.filter import IdFilter, InvertFilter, KeyFilter, TagFilter
from osmium.osm import NODE, RELATION, WAY

from varco.catalog.errors import CatalogImportError

# An object with none of these keys has no use in the catalog.
RELEVANT_KEYS = ("name", "brand", "addr:housenumber")
AREA_RELATION_TYPES = frozenset({"multipolygon", "boundary", "site", "building"})
MUNICIPALITY_ADMIN_LEVEL = "8"

Tags = dict[str, str]


class OsmObject(NamedTuple):
    provider_id: str
    tags: Tags
    lat: float
    lng: float
    # None for a node. A polygon when the outline closes, otherwise what the extract has of it.
    geometry: shapely.Geometry | None
    edit_date: date | None


class Relation(NamedTuple):
    provider_id: str
    tags: Tags
    node_ids: list[int]
    outer_way_ids: list[int]
    inner_way_ids: list[int]
    edit_date: date | None


class OsmReader:
    """Reads one object type per pass, so the file's objects may come in any order."""

    def __init__(self, path: Path, temporary_directory: Path) -> None:
        self._path = path
        self._locations = osmium.index.create_map(
            f"sparse_file_array,{temporary_directory / 'locations'}"
        )
        self._location_handler = osmium.NodeLocationsForWays(self._locations)
        self._location_handler.ignore_errors()
        self._wkb_factory = osmium.geom.WKBFactory()

    def read_objects(self) -> Iterator[OsmObject]:
        try:
            if osmium.FileProcessor(self._path).header.has_multiple_object_versions:
                raise CatalogImportError(
                    f"{self._path} is a change or history file, not an extract"
                )
            yield from self._read_nodes()
            yield from self._read_ways()
            yield from self._read_relations()
        except (RuntimeError, ValueError, IndexError, osmium.InvalidLocationError) as error:
            reason = " ".join(str(error).split())
            raise CatalogImportError(
                f"{self._path} is not a complete OpenStreetMap extract "
                f"(.osm.pbf, .osm, .osm.gz or .osm.bz2): {reason}"
            ) from error

    def _iterate(self, entity: Any, *handlers: Any) -> Iterator[Any]:
        with osmium.io.Reader(self._path, entity) as reader:
            yield from osmium.OsmFileIterator(reader, *handlers)

    def _read_nodes(self) -> Iterator[OsmObject]:
        for node in self._iterate(NODE, self._location_handler, _build_relevance_filter()):
            location = node.location
            if location.valid():
                tags = dict(node.tags)
                edit_date = _get_edit_date(node, tags)
                yield OsmObject(
                    f"osm:n{node.id}", tags, location.lat, location.lon, None, edit_date
                )

    def _read_ways(self) -> Iterator[OsmObject]:
        for way in self._iterate(WAY, _build_relevance_filter(), self._location_handler):
            geometry = self._build_way_geometry(way)
            if geometry is None:
                continue
            tags = dict(way.tags)
            if way.is_closed() and "highway" not in tags:
                geometry = _build_area([geometry])
            yield _locate_object(f"osm:w{way.id}", tags, geometry, _get_edit_date(way, tags))

    def _read_relations(self) -> Iterator[OsmObject]:
        relations = list(self._read_area_relations())
        way_filter = IdFilter(
            {way_id for item in relations for way_id in item.outer_way_ids + item.inner_way_ids}
        )
        way_geometries = {
            way.id: self._build_way_geometry(way)
            for way in self._iterate(WAY, way_filter, self._location_handler)
        }
        for relation in relations:
            members = list(map(way_geometries.get, relation.outer_way_ids))
            # Without its complete outer ring, a hole would be taken for the area.
            if all(isinstance(member, shapely.LineString) for member in members):
                members += map(way_geometries.get, relation.inner_way_ids)
            members += map(self._find_node_point, relation.node_ids)
            if parts := [member for member in members if member is not None]:
                geometry = _build_area(parts)
                yield _locate_object(
                    relation.provider_id, relation.tags, geometry, relation.edit_date
                )

    def _read_area_relations(self) -> Iterator[Relation]:
        for relation in self._iterate(RELATION, _build_relevance_filter()):
            tags = dict(relation.tags)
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

    def _build_way_geometry(self, way: osmium.osm.Way) -> shapely.Geometry | None:
        try:
            return shapely.from_wkb(self._wkb_factory.create_linestring(way))
        except (osmium.InvalidLocationError, RuntimeError):
            # A clipped extract lacks some of the way's nodes.
            points = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
            return shapely.MultiPoint(points) if points else None

    def _find_node_point(self, node_id: int) -> shapely.Point | None:
        try:
            location = self._locations.get(node_id)
        except KeyError:
            return None
        return shapely.Point(location.lon, location.lat) if location.valid() else None


def is_municipality(tags: Tags) -> bool:
    return (
        tags.get("boundary") == "administrative"
        and tags.get("admin_level") == MUNICIPALITY_ADMIN_LEVEL
    )


def _build_relevance_filter() -> Any:
    """Return a native filter for objects with a relevant key, and for toilets, which need none."""
    return InvertFilter(
        InvertFilter(KeyFilter(*RELEVANT_KEYS)), InvertFilter(TagFilter(("amenity", "toilets")))
    )


def _build_area(parts: list[shapely.Geometry]) -> shapely.Geometry:
    """Return the polygons that `parts` enclose, or `parts` themselves if no ring closes."""
    # The union splits lines where they cross, which `build_area` requires.
    linework = shapely.union_all(parts)
    area = shapely.build_area(linework)
    return linework if area.is_empty else area


def _locate_object(
    provider_id: str, tags: Tags, geometry: shapely.Geometry, edit_date: date | None
) -> OsmObject:
    """Position the object at its centroid, or on its geometry if the centroid lies outside."""
    point = shapely.centroid(geometry)
    if not shapely.intersects(geometry, point):
        point = shapely.point_on_surface(geometry)
    lng, lat = shapely.get_coordinates(point)[0].tolist()
    return OsmObject(provider_id, tags, round(lat, 7), round(lng, 7), geometry, edit_date)


def _get_edit_date(osm_object: osmium.osm.OSMObject[Any], tags: Tags) -> date | None:
    """Return the date of the last edit, which only accessibility tags need."""
    if "wheelchair" not in tags and "toilets:wheelchair" not in tags:
        return None
    timestamp = osm_object.timestamp
    return timestamp.date() if timestamp.timestamp() > 0 else None
