"""Opaque cursors and keyset pagination."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from marshmallow import fields, validate
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from varco.errors import FieldError
from varco.extensions import db
from varco.schemas import RequestSchema

PAGE_SIZE = 20
MAX_CURSOR_LENGTH = 200

ItemT = TypeVar("ItemT")


class CursorQuerySchema(RequestSchema):
    cursor = fields.String(
        validate=validate.Length(max=MAX_CURSOR_LENGTH),
        metadata={"description": "`nextCursor` of the previous page."},
    )


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def encode_cursor(*values: object) -> str:
    return base64.urlsafe_b64encode("|".join(map(str, values)).encode()).decode()


def decode_cursor(cursor: str, *parsers: Callable[[str], Any]) -> list[Any]:
    """Return the values given to `encode_cursor`, each converted by its entry in `parsers`."""
    try:
        parts = base64.urlsafe_b64decode(cursor).decode().split("|")
        return [parse(part) for parse, part in zip(parsers, parts, strict=True)]
    except (ValueError, OverflowError):
        raise FieldError("cursor", "cursor must be the nextCursor of a previous page") from None


def fetch_page(
    statement: Select[ItemT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
    *,
    is_newest_first: bool = True,
) -> Page[ItemT]:
    """Return one page of the entities that `statement` selects, keyed on (time, id)."""
    columns = (time_column, id_column)
    if cursor:
        key = tuple_(*columns)
        last_key = tuple_(*map(literal, decode_cursor(cursor, _parse_time, UUID)))
        statement = statement.where(key < last_key if is_newest_first else key > last_key)
    order = [column.desc() if is_newest_first else column.asc() for column in columns]
    items = db.session.scalars(statement.order_by(*order).limit(PAGE_SIZE + 1)).all()
    if len(items) <= PAGE_SIZE:
        return Page(items, None)
    last_item = items[PAGE_SIZE - 1]
    return Page(
        items[:PAGE_SIZE], encode_cursor(*(getattr(last_item, column.key) for column in columns))
    )


def _parse_time(text: str) -> datetime:
    return datetime.fromisoformat(text).astimezone(UTC)
