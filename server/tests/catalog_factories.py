"""Catalog rows for tests that do not exercise the importer."""

from itertools import count

from varco.catalog.categories import CATEGORY_BY_SUBCATEGORY, Subcategory
from varco.catalog.models import AddressKind, CatalogPlace, derive_place_id
from varco.extensions import db
from varco.places.map_cells import add_to_cells
from varco.places.map_index import build_index_values
from varco.places.views import build_place_view

node_ids = count(1)


def create_catalog_place(**columns):
    """Commit an unreviewed café that is on the map. `columns` are those of `CatalogPlace`."""
    provider_place_id = columns.get("provider_place_id", f"osm:n{next(node_ids)}")
    subcategory = Subcategory(columns.pop("subcategory", Subcategory.CAFE))
    defaults = {
        "id": derive_place_id(provider_place_id),
        "provider_place_id": provider_place_id,
        "region_ids": [1],
        "is_listed": True,
        "name": "Caffè Aurora",
        "category": CATEGORY_BY_SUBCATEGORY[subcategory],
        "subcategory": subcategory,
        "lat": 45.0,
        "lng": 11.0,
        "address": "Via Roma 10, Borgoalto",
        "address_kind": AddressKind.EXACT,
        "town_name": "Borgoalto",
    }
    catalog_place = CatalogPlace(**defaults | columns)
    for name, value in build_index_values(build_place_view(catalog_place, None))._asdict().items():
        setattr(catalog_place, name, columns.get(name, value))
    db.session.add(catalog_place)
    db.session.flush()
    add_to_cells(":place_id", place_id=catalog_place.id)
    db.session.commit()
    return catalog_place
