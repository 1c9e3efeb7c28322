"""The search index, derived from the catalog by `varco.search.indexing`."""

import uuid
from enum import StrEnum

from sqlalchemy import BigInteger, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from varco.catalog.categories import Subcategory
from varco.extensions import Base


class EntryType(StrEnum):
    PLACE = "place"
    STREET = "street"
    TOWN = "town"
    NAMED_OBJECT = "namedObject"


class SearchEntry(Base):
    """A place, street, town or named object. House numbers are looked up through their street."""

    __tablename__ = "search_entry"
    __table_args__ = (
        Index("ix_search_entry_keys", "keys", postgresql_using="gin"),
        Index(
            "ix_search_entry_place_id", "place_id", postgresql_where=text("place_id IS NOT NULL")
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    entry_type: Mapped[EntryType]
    # Null for a place, which can belong to several regions.
    region_id: Mapped[int | None] = mapped_column(index=True)
    place_id: Mapped[uuid.UUID | None]
    street_id: Mapped[int | None] = mapped_column(BigInteger)
    subcategory: Mapped[Subcategory | None]
    town_kind: Mapped[str | None]
    # Distances to the entry are divided by this, so a city is found from far away.
    prominence: Mapped[float]
    lat: Mapped[float]
    lng: Mapped[float]
    name: Mapped[str | None]
    # The result of `derive_name_variants`.
    name_variants: Mapped[list[str]] = mapped_column(ARRAY(Text))
    town_name: Mapped[str | None]
    address: Mapped[str | None]
    keys: Mapped[str] = mapped_column(TSVECTOR)


class SearchWord(Base):
    """The vocabulary that typos are corrected to. Imports only add to it."""

    __tablename__ = "search_word"

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
