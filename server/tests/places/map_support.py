"""Shared by the tests of the map, the list and the import."""

from collections import Counter

from sqlalchemy import func, select

from varco.catalog.geometry import project_to_mercator
from varco.catalog.models import CatalogPlace
from varco.extensions import db
from varco.places import viewport
from varco.places.map_cells import MAX_LEVEL, MIN_LEVEL, TOTAL_MASK, map_cell

WORLD = "-180,-90,180,90"


def format_bbox(lat, lng, half_size):
    return f"{lng - half_size},{lat - half_size},{lng + half_size},{lat + half_size}"


def read_wide_boxes_from_cells(monkeypatch):
    """Make a few places take the path that thousands take."""
    monkeypatch.setattr(viewport, "MAX_SCANNED_PLACE_COUNT", -1)


def get_viewport(client, bbox, filters=""):
    response = client.get(f"/places?bbox={bbox}&{filters}")
    assert response.status_code == 200, response.json
    return response.json


def count_places(client, bbox, filters=""):
    return get_viewport(client, bbox, filters)["placeCount"]


def assert_cells_equal_recount():
    db.session.expire_all()
    expected_counts = Counter()
    for place in db.session.scalars(select(CatalogPlace).filter_by(is_listed=True)):
        x, y = project_to_mercator(place.lat, place.lng)
        for level in range(MIN_LEVEL, MAX_LEVEL + 1):
            cell = (level, int(x * 2**level), int(y * 2**level))
            expected_counts[*cell, place.filter_mask, place.category.value] += 1
            expected_counts[*cell, TOTAL_MASK, ""] += 1
    key = map_cell.c["level", "cell_x", "cell_y", "filter_mask", "category"]
    rows = db.session.execute(select(func.sum(map_cell.c.place_count), *key).group_by(*key))
    assert {tuple(cell): count for count, *cell in rows if count} == expected_counts
