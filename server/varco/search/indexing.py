"""Builds the search index from the catalog, inside the import's transaction."""

import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import lru_cache, partial
from typing import Any, NamedTuple

from sqlalchemy import Row, Select, Text, cast, delete, func, select, text

from varco.catalog.bulk import BATCH_SIZE, copy_rows, format_array, iterate_batches
from varco.catalog.models import (
    CatalogNamedObject,
    CatalogPlace,
    CatalogRegion,
    CatalogStreet,
    CatalogTown,
)
from varco.extensions import db
from varco.search import keys
from varco.search.lexicon import STOP_WORDS, list_aliases
from varco.search.models import EntryType, SearchEntry, SearchWord
from varco.search.normalization import derive_name_variants, split_town_name, split_words
from varco.search.towns import get_town_size

SourceRow = Row[*tuple[Any, ...]]
SourceSelect = Select[*tuple[Any, ...]]

INSERT_WORDS = text("""
    INSERT INTO search_word SELECT unnest(string_to_array(:words, ' ')) ON CONFLICT DO NOTHING
""")


class EntryRow(NamedTuple):
    """The columns of `SearchEntry`, as COPY reads them."""

    entry_type: EntryType
    name: str | None
    town_name: str | None
    lat: float
    lng: float
    name_variants: str
    keys: str
    prominence: float = 1
    region_id: int | None = None
    place_id: str | None = None
    street_id: str | None = None
    subcategory: str | None = None
    town_kind: str | None = None
    address: str | None = None


def rebuild_index() -> None:
    """Replace every entry and word. An import reindexes only the places that changed."""
    # Imports take the same lock.
    db.session.execute(text("LOCK TABLE catalog_region IN EXCLUSIVE MODE"))
    db.session.execute(delete(SearchEntry))
    db.session.execute(delete(SearchWord))
    for region_id in db.session.scalars(select(CatalogRegion.id)).all():
        index_region_addresses(region_id)
    index_places(select(CatalogPlace.id))


def index_region_addresses(region_id: int) -> None:
    """Replace the entries of the region's towns, streets and named objects."""
    db.session.execute(delete(SearchEntry).where(SearchEntry.region_id == region_id))
    towns = _select_region_rows(CatalogTown, region_id, CatalogTown.kind)
    streets = _select_region_rows(CatalogStreet, region_id)
    named_objects = _select_region_rows(CatalogNamedObject, region_id)
    with _begin_bulk_write() as vocabulary:
        _copy_entries(towns, partial(_build_town_row, region_id, vocabulary))
        _copy_entries(streets, partial(_build_street_row, region_id, vocabulary))
        _copy_entries(named_objects, partial(_build_named_object_row, region_id, vocabulary))


def index_places(place_ids: Select[uuid.UUID]) -> None:
    """Replace the entries of `place_ids`. A place that is unlisted or gone gets none."""
    db.session.execute(
        delete(SearchEntry).where(SearchEntry.place_id.in_(place_ids)),
        execution_options={"synchronize_session": False},
    )
    places = _select_named_rows(CatalogPlace, CatalogPlace.subcategory, CatalogPlace.address)
    places = places.where(CatalogPlace.id.in_(place_ids), CatalogPlace.is_listed)
    with _begin_bulk_write() as vocabulary:
        _copy_entries(places, partial(_build_place_row, vocabulary))


def _build_town_row(region_id: int, vocabulary: set[str], town: SourceRow) -> EntryRow:
    variants = derive_name_variants([town.name, *town.alternative_names])
    town_keys = " ".join(
        key for variant in variants for key in keys.list_town_keys(variant.split())
    )
    return _build_row(
        EntryType.TOWN,
        town,
        vocabulary,
        town_keys,
        region_id=region_id,
        town_kind=town.kind,
        prominence=get_town_size(town.kind).prominence,
    )


def _build_street_row(region_id: int, vocabulary: set[str], street: SourceRow) -> EntryRow:
    street_key = keys.format_type_key(EntryType.STREET)
    return _build_row(
        EntryType.STREET, street, vocabulary, street_key, region_id=region_id, street_id=street.id
    )


def _build_named_object_row(region_id: int, vocabulary: set[str], source: SourceRow) -> EntryRow:
    return _build_row(EntryType.NAMED_OBJECT, source, vocabulary, "", region_id=region_id)


def _build_place_row(vocabulary: set[str], place: SourceRow) -> EntryRow:
    place_id, _, _, town_name, _, _, subcategory, address = place
    street = address.removesuffix(town_name or "").rstrip("0123456789, ")
    place_keys = f"{keys.format_type_key(subcategory)} {_format_street_keys(street)}"
    return _build_row(
        EntryType.PLACE,
        place,
        vocabulary,
        place_keys,
        place_id=place_id,
        subcategory=subcategory,
        address=address,
    )


def _select_region_rows(
    model: type[CatalogTown | CatalogStreet | CatalogNamedObject], region_id: int, *columns: Any
) -> SourceSelect:
    return _select_named_rows(model, *columns).where(model.region_id == region_id)


def _select_named_rows(
    model: type[CatalogTown | CatalogStreet | CatalogNamedObject | CatalogPlace], *columns: Any
) -> SourceSelect:
    # In map order, so that the entries of one lookup share few pages.
    return (
        select(
            cast(model.id, Text).label("id"),
            model.name,
            model.alternative_names,
            model.town_name,
            model.lat,
            model.lng,
            *columns,
        )
        .order_by(func.floor(model.lat * keys.CELL_RESOLUTIONS[1]), model.lng)
        .execution_options(yield_per=BATCH_SIZE)
    )


def _build_row(
    entry_type: EntryType,
    source: SourceRow,
    vocabulary: set[str],
    extra_keys: str,
    **columns: Any,
) -> EntryRow:
    """Return the row of the catalog's `source`, and add the words of its names to `vocabulary`."""
    _, name, alternative_names, town_name, lat, lng, *_ = source
    words, name_variants, name_keys = _analyze_names(
        split_town_name(town_name if entry_type is EntryType.PLACE else None),
        name or "",
        *alternative_names,
    )
    vocabulary.update(words)
    all_keys = f"{name_keys} {extra_keys} {keys.format_cell_keys(lat, lng)}"
    return EntryRow(entry_type, name, town_name, lat, lng, name_variants, all_keys, **columns)


@lru_cache(maxsize=50_000)
def _analyze_names(town_words: frozenset[str], *names: str) -> tuple[tuple[str, ...], str, str]:
    """Return the words of `names`, the array of their variants, and their keys."""
    variants = derive_name_variants(names)
    words = tuple(dict.fromkeys(" ".join(variants).split()))
    # "Duomo di Milano", in Milano, also has the whole name "duomo".
    short_name = [
        word
        for variant in variants[:1]
        for word in variant.split()
        if word not in STOP_WORDS and word not in town_words
    ]
    whole_names = {"".join(short_name), *(variant.replace(" ", "") for variant in variants)}
    name_keys = map(keys.format_name_key, whole_names)
    return words, format_array(variants), " ".join([*name_keys, *map(keys.format_word_keys, words)])


@lru_cache(maxsize=50_000)
def _format_street_keys(street: str) -> str:
    words = split_words(street)
    return " ".join(
        keys.format_street_key(form) for word in words for form in (word, *list_aliases(word))
    )


def _copy_entries(sources: SourceSelect, build_row: Callable[[SourceRow], EntryRow]) -> None:
    for partition in db.session.connection().execute(sources).partitions():
        copy_rows(SearchEntry.__tablename__, EntryRow._fields, map(build_row, partition))


@contextmanager
def _begin_bulk_write() -> Iterator[set[str]]:
    """Yield the vocabulary of the entries that the block writes, and store it afterwards."""
    # GIN merges its pending list in sorted batches, far faster than it inserts key by key.
    db.session.execute(
        text("SET LOCAL gin_pending_list_limit = '32MB'; SET LOCAL work_mem = '64MB'")
    )
    vocabulary: set[str] = set()
    yield vocabulary
    db.session.execute(text("SELECT gin_clean_pending_list('ix_search_entry_keys')"))
    for words in iterate_batches(sorted(vocabulary)):
        db.session.execute(INSERT_WORDS, {"words": " ".join(words)})
