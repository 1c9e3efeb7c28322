"""Cuts vector tiles for the preview's map from an OpenStreetMap extract."""

import math
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import mapbox_vector_tile
import numpy as np
import osmium
import shapely
from numpy.typing import NDArray
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Way

TILE_EXTENT = 4096
TILE_BUFFER = 64
LAYER_NAME = "features"

# The tags that are drawn, each with its `kind` in the style and the first zoom that shows it.
KindTable = dict[tuple[str, str], tuple[str, int]]


def build_kind_table(*rows: tuple[str, str, str, int]) -> KindTable:
    return {
        (key, value): (kind, min_zoom)
        for key, values, kind, min_zoom in rows
        for value in values.split()
    }


NODE_KINDS = build_kind_table(
    ("place", "city", "city", 0),
    ("place", "town", "town", 0),
    ("place", "village", "village", 10),
)
WAY_KINDS = build_kind_table(
    ("highway", "motorway trunk primary secondary", "majorRoad", 9),
    ("highway", "tertiary motorway_link trunk_link primary_link", "mainStreet", 11),
    ("highway", "residential unclassified living_street", "street", 12),
    ("highway", "pedestrian service", "alley", 14),
    ("railway", "rail", "railway", 11),
    ("waterway", "river canal", "river", 9),
)
AREA_KINDS = build_kind_table(
    ("natural", "water", "water", 8),
    ("natural", "wood", "park", 10),
    ("landuse", "forest", "park", 10),
    ("leisure", "park garden pitch", "park", 12),
    ("landuse", "grass meadow cemetery", "park", 13),
    ("landuse", "residential", "builtUp", 9),
    ("place", "square", "square", 13),
    ("building", "*", "building", 14),
)


@dataclass(frozen=True)
class FeatureProperties:
    kind: str
    min_zoom: int
    name: str


def classify_object(osm_object: Node | Way | Area, kinds: KindTable) -> FeatureProperties | None:
    for tag in osm_object.tags:
        if match := kinds.get((tag.k, tag.v)) or kinds.get((tag.k, "*")):
            kind, min_zoom = match
            name = "" if kind == "building" else osm_object.tags.get("name") or ""
            return FeatureProperties(kind, min_zoom, name)
    return None


def read_features(path: Path) -> tuple[NDArray[np.object_], list[FeatureProperties]]:
    """Return the geometries to draw, in degrees, and their properties in the same order."""
    factory = WKBFactory()
    keys = {key for kinds in (NODE_KINDS, WAY_KINDS, AREA_KINDS) for key, _ in kinds}
    processor = osmium.FileProcessor(path).with_areas().with_filter(osmium.filter.KeyFilter(*keys))
    geometries: list[str] = []
    properties: list[FeatureProperties] = []
    for item in processor:
        try:
            if isinstance(item, Node) and (match := classify_object(item, NODE_KINDS)):
                geometries.append(factory.create_point(item))
            elif isinstance(item, Area) and (match := classify_object(item, AREA_KINDS)):
                geometries.append(factory.create_multipolygon(item))
            elif (
                isinstance(item, Way)
                and "area" not in item.tags
                and (match := classify_object(item, WAY_KINDS))
            ):
                geometries.append(factory.create_linestring(item))
            else:
                continue
        except (RuntimeError, osmium.InvalidLocationError):
            # A clipped extract has ways with missing nodes and areas with open rings.
            continue
        properties.append(match)
    return shapely.from_wkb(np.array(geometries, dtype=object)), properties


def project_to_mercator(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    """Map (lng, lat) rows to the unit square of tile 0/0/0, with y pointing south."""
    x = (coordinates[:, 0] + 180) / 360
    y = (1 - np.arcsinh(np.tan(np.radians(coordinates[:, 1]))) / math.pi) / 2
    return np.column_stack([x, y])


def find_centre(
    geometries: NDArray[np.object_], properties: list[FeatureProperties]
) -> tuple[float, float]:
    """Return (lng, lat) of the largest kind of settlement that is nearest to the data's median."""
    median = shapely.Point(np.median(shapely.get_coordinates(geometries), axis=0))
    kinds = np.array([item.kind for item in properties])
    settlements = next(
        (geometries[kinds == kind] for kind, _ in NODE_KINDS.values() if kind in kinds), [median]
    )
    centre = min(settlements, key=median.distance)
    return centre.x, centre.y


class BaseMap:
    def __init__(self, extract_path: Path) -> None:
        geometries, self._properties = read_features(extract_path)
        self.centre_lng, self.centre_lat = find_centre(geometries, self._properties)
        self._tree = shapely.STRtree(shapely.transform(geometries, project_to_mercator))
        self._min_zooms = np.array([item.min_zoom for item in self._properties])
        self.get_tile = lru_cache(maxsize=1024)(self._encode_tile)

    def _encode_tile(self, zoom: int, x: int, y: int) -> bytes:
        scale = 2**zoom
        margin = TILE_BUFFER / TILE_EXTENT
        bounds = np.array([x - margin, y - margin, x + 1 + margin, y + 1 + margin]) / scale
        indexes = self._tree.query(shapely.box(*bounds))
        indexes = indexes[self._min_zooms[indexes] <= zoom]
        clipped = shapely.clip_by_rect(self._tree.geometries[indexes], *bounds)
        in_tile_units = shapely.transform(
            clipped, lambda points: (points * scale - (x, y)) * TILE_EXTENT
        )
        # Snapping to the tile's grid drops what is too small to see and keeps polygons valid.
        snapped = shapely.set_precision(
            shapely.make_valid(
                shapely.simplify(in_tile_units, 1.5), method="structure", keep_collapsed=False
            ),
            1,
        )
        oriented = shapely.orient_polygons(snapped)
        features = [
            {
                "geometry": geometry,
                "properties": {
                    "kind": self._properties[index].kind,
                    "name": self._properties[index].name,
                },
            }
            for index, geometry in zip(indexes, oriented, strict=True)
            if not geometry.is_empty
        ]
        tile: bytes = mapbox_vector_tile.encode(
            {"name": LAYER_NAME, "features": features},
            default_options={"y_coord_down": True, "check_winding_order": False},
        )
        return tile
