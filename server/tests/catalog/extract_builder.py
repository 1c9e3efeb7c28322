"""Builds small OpenStreetMap files. Positions are metres north and east of one origin."""

import math
from itertools import count
from xml.etree.ElementTree import Element, SubElement, tostring

from sqlalchemy import select

from varco.catalog.geometry import METRES_PER_DEGREE
from varco.catalog.models import CatalogPlace, derive_place_id
from varco.catalog.service import import_catalog
from varco.extensions import db

ORIGIN_LAT, ORIGIN_LNG = 45.0, 11.0
CAFE = {"amenity": "cafe", "name": "Caffè Aurora"}
MEMBER_TYPES = {"n": "node", "w": "way"}


def convert_to_degrees(north, east):
    lng_scale = math.cos(math.radians(ORIGIN_LAT))
    return ORIGIN_LAT + north / METRES_PER_DEGREE, ORIGIN_LNG + east / METRES_PER_DEGREE / lng_scale


class ExtractBuilder:
    """Each `add_` method returns the object's reference, such as `n1`."""

    def __init__(self, directory):
        self.directory = directory
        self.root = Element("osm", version="0.6")
        self._ids = count(1)

    def add_node(self, tags=None, north=0, east=0, **attributes):
        lat, lng = convert_to_degrees(north, east)
        return self._add_object("node", tags, lat=f"{lat:.7f}", lon=f"{lng:.7f}", **attributes)

    def add_way(self, tags, node_references):
        reference = self._add_object("way", tags)
        for node_reference in node_references:
            SubElement(self.root[-1], "nd", ref=node_reference[1:])
        return reference

    def add_line(self, tags, *positions):
        return self.add_way(tags, [self.add_node(None, *position) for position in positions])

    def add_square(self, tags=None, north=0, east=0, half_size=10):
        corners = [
            self.add_node(None, north + y * half_size, east + x * half_size)
            for y, x in ((-1, -1), (-1, 1), (1, 1), (1, -1))
        ]
        return self.add_way(tags, [*corners, corners[0]])

    def add_relation(self, tags, roles_by_reference):
        reference = self._add_object("relation", tags)
        for member, role in roles_by_reference.items():
            SubElement(
                self.root[-1], "member", type=MEMBER_TYPES[member[0]], ref=member[1:], role=role
            )
        return reference

    def add_street(self, name, north=0, **tags):
        return self.add_line(
            {"highway": "residential", "name": name, **tags}, (north, -100), (north, 100)
        )

    def add_town(self, name, kind="town", north=0, east=0):
        return self.add_node({"place": kind, "name": name}, north, east)

    def add_address(self, number, street="Via Roma", north=0, east=0, city=None):
        tags = {"addr:street": street, "addr:housenumber": number, "addr:city": city}
        return self.add_node(tags, north, east)

    def remove(self, reference):
        self.root.remove(self._find_element(reference))

    def set_tag(self, reference, key, value):
        element = self._find_element(reference)
        for tag in element.findall(f"tag[@k='{key}']"):
            element.remove(tag)
        SubElement(element, "tag", k=key, v=value)

    def move_node(self, reference, north, east):
        lat, lng = convert_to_degrees(north, east)
        self._find_element(reference).attrib.update(lat=f"{lat:.7f}", lon=f"{lng:.7f}")

    def write(self, file_name="town.osm"):
        path = self.directory / file_name
        path.write_bytes(tostring(self.root, encoding="utf-8"))
        return path

    def run_import(self, region_name=None):
        return import_catalog(self.write(), region_name)

    def _add_object(self, element_name, tags, **attributes):
        object_id = next(self._ids)
        element = SubElement(self.root, element_name, id=str(object_id), **attributes)
        for key, value in (tags or {}).items():
            if value is not None:
                SubElement(element, "tag", k=key, v=value)
        return f"{element_name[0]}{object_id}"

    def _find_element(self, reference):
        return self.root.find(f"*[@id='{reference[1:]}']")


def find_place(reference):
    return db.session.get(CatalogPlace, derive_place_id(f"osm:{reference}"), populate_existing=True)


def list_values(column):
    return sorted(db.session.scalars(select(column)))
