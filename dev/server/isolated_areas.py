"""Imports a few places far from all others, so that an end-to-end test has the map to itself."""

from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from shapely import LineString, Point
from sqlalchemy import Sequence, select

from dev.server.osm_document import OsmDocument
from varco.catalog.models import derive_place_id
from varco.catalog.service import import_catalog
from varco.extensions import db

TOWN_NAME = "Collaudo"
STREET_NAME = "Via delle Prove"

# The areas form a grid in the Atlantic Ocean, where no real extract has places.
GRID_NORTH = 50.0
GRID_WEST = -48.0
GRID_COLUMN_COUNT = 60
GRID_STEP_DEGREES = 0.25
FIRST_ID = 800_000_000_000
IDS_PER_AREA = 10_000

# In the database, so that a restarted server never reuses an area.
AREA_SEQUENCE = Sequence("dev_isolated_area_index")


@dataclass(frozen=True)
class PlaceRequest:
    tags: dict[str, str]
    east_meters: float
    north_meters: float


@dataclass(frozen=True)
class ImportedPlace:
    id: UUID
    lat: float
    lng: float


@dataclass(frozen=True)
class ImportedArea:
    lat: float
    lng: float
    places: list[ImportedPlace]


def import_isolated_area(requests: list[PlaceRequest]) -> ImportedArea:
    area_index = db.session.scalars(select(AREA_SEQUENCE.next_value())).one()
    row, column = divmod(area_index, GRID_COLUMN_COUNT)
    lat, lng = GRID_NORTH - row * GRID_STEP_DEGREES, GRID_WEST + column * GRID_STEP_DEGREES
    document = OsmDocument(lat, lng, FIRST_ID + area_index * IDS_PER_AREA)
    document.add_node(Point(0, 0), {"place": "town", "name": TOWN_NAME})
    document.add_line(
        LineString([(0, -300), (0, 300)]), {"highway": "residential", "name": STREET_NAME}
    )
    places = []
    for house_number, request in enumerate(requests, start=1):
        address = {
            "addr:street": STREET_NAME,
            "addr:housenumber": str(house_number),
            "addr:city": TOWN_NAME,
        }
        point = Point(request.east_meters, request.north_meters)
        node_id = document.add_node(point, address | request.tags)
        place_lng, place_lat = document.to_degrees(point.x, point.y)
        places.append(ImportedPlace(derive_place_id(f"osm:n{node_id}"), place_lat, place_lng))
    with TemporaryDirectory() as directory:
        path = Path(directory) / f"isolated-area-{area_index}.osm"
        document.write(path)
        import_catalog(path)
    return ImportedArea(lat, lng, places)
