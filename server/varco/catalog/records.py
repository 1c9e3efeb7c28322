"""Turns OpenStreetMap objects into catalog records, which wait on disk until towns are known."""

from collections import Counter
from collections.abc import Iterable
from datetime import date
from pathlib import Path
from typing import NamedTuple

import shapely
from msgspec import Struct

from varco.catalog import tags as tag_values
from varco.catalog.categories import CATEGORY_BY_SUBCATEGORY, Subcategory, classify_tags
from varco.catalog.osm_reader import OsmObject, Tags, is_municipality
from varco.catalog.shapes import format_outlines
from varco.catalog.spool import Spool
from varco.catalog.tags import get_first_value, get_keyword, get_text
from varco.catalog.towns import TOWN_KINDS, Cell, Town, get_cell

STREET_TYPES = {
    *("motorway", "trunk", "primary", "secondary", "tertiary", "unclassified", "residential"),
    *("living_street", "pedestrian", "service", "road", "track", "footway", "path", "cycleway"),
    "steps",
}
# A named object needs one of these keys, and none of the excluded ones.
NAMED_OBJECT_KEYS = {
    *("amenity", "building", "craft", "historic", "landuse", "leisure", "man_made", "natural"),
    *("office", "place", "tourism"),
}
EXCLUDED_OBJECT_KEYS = {"highway", "information", "public_transport", "railway", "waterway"}


class PlaceColumns(NamedTuple):
    """The `catalog_place` columns that come from an object's own tags."""

    category: str
    subcategory: str
    phone: str | None
    website: str | None
    opening_hours: str | None
    level: str | None
    toilet_access: str | None
    has_toilet_fee: bool | None
    osm_wheelchair: str | None
    osm_toilets_wheelchair: str | None
    osm_date: date | None


class Record(Struct, array_like=True):
    """A place, street segment, address or named object. An address is named by its street."""

    lat: float
    lng: float
    city_tag: str | None
    name: str | None
    alternative_names: list[str]


class AddressRecord(Struct, array_like=True):
    record: Record
    numbers: list[str]
    is_on_named_object: bool


class SegmentRecord(Struct, array_like=True):
    record: Record
    # From end to end, in degrees.
    length: float
    outline: str


class PlaceRecord(Struct, array_like=True):
    record: Record
    provider_id: str
    street_address: str | None
    # Empty for a node.
    outline: str
    columns: PlaceColumns


class TownRecord(NamedTuple):
    town: Town
    # Only a municipality has one.
    boundary: shapely.Geometry | None


class RecordSet:
    """The records of `objects`. It is picklable, and its spools stay in the new `directory`."""

    def __init__(self, objects: Iterable[OsmObject], directory: Path) -> None:
        directory.mkdir()
        self.towns: list[TownRecord] = []
        self.city_tag_counts: Counter[tuple[str, Cell]] = Counter()
        self.places = Spool(PlaceRecord, directory / "places")
        self.segments = Spool(SegmentRecord, directory / "segments")
        self.addresses = Spool(AddressRecord, directory / "addresses")
        self.named_objects = Spool(Record, directory / "named_objects")
        for osm_object in objects:
            self._add_object(osm_object)

    def _add_object(self, osm_object: OsmObject) -> None:
        tags, lat, lng = osm_object.tags, osm_object.shape.lat, osm_object.shape.lng
        city_tag = get_text(tags, "addr:city")
        if city_tag:
            self.city_tag_counts[city_tag, get_cell(lat, lng)] += 1
        street_name = get_text(tags, *tag_values.STREET_KEYS)
        numbers = tag_values.parse_house_numbers(tags)
        if numbers and (street_name or city_tag):
            names = tag_values.list_alternative_names(
                tags, street_name, tag_values.STREET_NAME_KEY_PATTERN
            )
            record = Record(lat, lng, city_tag, street_name or city_tag, names)
            self.addresses.append(AddressRecord(record, numbers, "name" in tags))

        name = get_text(tags, "name", "brand")
        if name is None and tags.get("amenity") != "toilets":
            return
        names = tag_values.list_alternative_names(
            tags, name, tag_values.ALTERNATIVE_NAME_KEY_PATTERN
        )
        record = Record(lat, lng, city_tag, name, names)
        if subcategory := classify_tags(tags):
            street_address = street_name and f"{street_name} {', '.join(numbers)}".strip()
            self.places.append(_build_place(osm_object, record, subcategory, street_address))
        if name and "name" in tags:
            self._add_geography(osm_object, record, name, is_place=subcategory is not None)

    def _add_geography(
        self, osm_object: OsmObject, record: Record, name: str, is_place: bool
    ) -> None:
        tags, shape = osm_object.tags, osm_object.shape
        if tags.get("place") in TOWN_KINDS or is_municipality(tags):
            town = Town(
                name,
                record.alternative_names,
                tags["place"] if tags.get("place") in TOWN_KINDS else "town",
                tag_values.parse_population(tags),
                record.lat,
                record.lng,
            )
            if not (is_municipality(tags) and shape.outline):
                self.towns.append(TownRecord(town, None))
            # What remains of a clipped boundary says nothing about where its town is.
            elif shape.area is not None:
                self.towns.append(TownRecord(town, shape.area))
        elif tags.get("place") == "square" or (
            shape.outline and tags.get("highway") in STREET_TYPES
        ):
            outline = shape.outline or format_outlines([shapely.Point(shape.lng, shape.lat)])[0]
            self.segments.append(SegmentRecord(record, shape.length, outline))
        elif not is_place and _is_named_object(tags):
            self.named_objects.append(record)


def _is_named_object(tags: Tags) -> bool:
    return (
        not NAMED_OBJECT_KEYS.isdisjoint(tags)
        and EXCLUDED_OBJECT_KEYS.isdisjoint(tags)
        and tags.get("amenity") != "toilets"
    )


def _build_place(
    osm_object: OsmObject, record: Record, subcategory: Subcategory, street_address: str | None
) -> PlaceRecord:
    tags = osm_object.tags
    is_public_toilet = subcategory is Subcategory.PUBLIC_TOILET
    columns = PlaceColumns(
        category=CATEGORY_BY_SUBCATEGORY[subcategory],
        subcategory=subcategory,
        phone=get_first_value(tags, "phone", "contact:phone", "contact:mobile", "mobile"),
        website=tag_values.parse_website(tags),
        opening_hours=get_text(tags, "opening_hours"),
        level=get_text(tags, "level"),
        toilet_access=tag_values.parse_toilet_access(tags, is_public_toilet),
        has_toilet_fee=tag_values.parse_toilet_fee(tags, is_public_toilet),
        osm_wheelchair=get_keyword(tags, "wheelchair"),
        osm_toilets_wheelchair=get_keyword(tags, "toilets:wheelchair"),
        osm_date=tag_values.parse_check_date(tags) or osm_object.edit_date,
    )
    outline = osm_object.shape.outline
    return PlaceRecord(record, osm_object.provider_id, street_address, outline, columns)
