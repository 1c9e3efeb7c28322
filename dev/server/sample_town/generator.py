"""Writes the sample region as an OpenStreetMap file. The same seed gives the same file."""

from pathlib import Path
from random import Random

import shapely
from shapely import Point, Polygon

from dev.server.osm_document import OsmDocument

from . import plan
from .buildings import Address, build_detached_houses, build_terraced_houses, number_doors
from .places import SamplePlace, build_address_tags, build_landmarks, build_random_places
from .plan import Settlement, Street
from .streets import build_street_layout, find_block, is_in_core, list_polygons

SEED = 7
# Far above the ids in use, so that a sample place never shares its id with a real one.
FIRST_ID = 900_000_000_000


def add_street(document: OsmDocument, street: Street) -> None:
    tags = {"highway": street.highway, "name": street.name}
    bridge_area = plan.RIVER_AREA.buffer(5)
    for geometry, extra_tags in (
        (street.line - bridge_area, {}),
        (street.line & bridge_area, {"bridge": "yes"}),
    ):
        for line in shapely.get_parts(geometry):
            if not line.is_empty:
                document.add_line(line, tags | extra_tags)


def add_landscape(document: OsmDocument) -> None:
    document.add_line(plan.RIVER, {"waterway": "river", "name": plan.RIVER_NAME})
    document.add_area(plan.RIVER_AREA, {"natural": "water", "water": "river"})
    document.add_area(plan.LAKE, {"natural": "water", "name": plan.LAKE_NAME})
    document.add_line(plan.RAILWAY, {"railway": "rail"})
    for wood in plan.WOODS:
        document.add_area(wood, {"natural": "wood"})
    for road in plan.COUNTRY_ROADS:
        add_street(document, road)


def add_open_spaces(
    document: OsmDocument, settlement: Settlement, blocks: list[Polygon]
) -> list[Polygon]:
    """Add the squares and parks of `settlement`, and return the blocks left to build on."""
    remaining = list(blocks)
    for positions, tags in (
        (settlement.squares, {"highway": "pedestrian", "area": "yes", "place": "square"}),
        (settlement.parks, {"leisure": "park"}),
    ):
        for name, position in positions.items():
            block = find_block(remaining, Point(position))
            remaining.remove(block)
            document.add_area(block, tags | {"name": name})
    return remaining


def add_block(document: OsmDocument, block: Polygon, is_core: bool, random: Random) -> None:
    build_houses = build_terraced_houses if is_core else build_detached_houses
    for building in build_houses(block, random):
        document.add_area(building, {"building": "yes"})
    if random.random() < (0.3 if is_core else 0.45):
        for garden in list_polygons(block.buffer(-23 if is_core else -28, join_style="mitre")):
            document.add_area(garden, {"landuse": "grass"})


def add_settlement(document: OsmDocument, settlement: Settlement, random: Random) -> list[Address]:
    """Add the streets, buildings and house numbers of `settlement`, and return its addresses."""
    document.add_node(settlement.centre, {"place": settlement.kind, "name": settlement.name})
    document.add_area(settlement.boundary, {"landuse": "residential"})
    layout = build_street_layout(settlement, random)
    blocks = add_open_spaces(document, settlement, layout.blocks)
    for block in blocks:
        add_block(document, block, is_in_core(settlement, block), random)
    built_area = shapely.union_all([block.buffer(-6) for block in blocks])
    shapely.prepare(built_area)
    addresses = []
    for street in layout.streets:
        add_street(document, street)
        addresses += number_doors(street, settlement.name, built_area)
    for address in addresses:
        document.add_node(address.point, build_address_tags(address))
    return addresses


def write_sample_town(path: Path) -> None:
    random = Random(SEED)
    document = OsmDocument(plan.ORIGIN_LAT, plan.ORIGIN_LNG, FIRST_ID)
    add_landscape(document)
    places: list[SamplePlace] = []
    for settlement in plan.SETTLEMENTS:
        addresses = add_settlement(document, settlement, random)
        if settlement is plan.VALSERENA:
            places += build_landmarks(addresses)
        places += build_random_places(settlement, addresses, places, random)
    for place in places:
        document.add_node(place.point, place.tags)
    document.write(path)
