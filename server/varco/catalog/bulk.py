"""Bulk loading inside the session's transaction."""

import csv
import io
import json
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from typing import TypeVar

from sqlalchemy import text

from varco.extensions import db

BATCH_SIZE = 20_000

ItemT = TypeVar("ItemT")


def iterate_batches(items: Iterable[ItemT], size: int = BATCH_SIZE) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, size)):
        yield batch


def format_array(values: Sequence[str]) -> str:
    """Return the PostgreSQL array literal of `values`, which hold no control characters."""
    return "{" + json.dumps(values, ensure_ascii=False)[1:-1] + "}" if values else "{}"


def copy_rows(
    table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[object]]
) -> int:
    """COPY `rows` in batches and return their count. None and "" are both stored as NULL."""
    statement = f"COPY {table_name} ({', '.join(column_names)}) FROM STDIN (FORMAT csv)"
    cursor = db.session.connection().connection.cursor()
    row_count = 0
    for batch in iterate_batches(rows):
        buffer = io.StringIO()
        csv.writer(buffer).writerows(batch)
        buffer.seek(0)
        cursor.copy_expert(statement, buffer)
        row_count += len(batch)
    return row_count


def execute_sql(sql: str, **parameters: object) -> int:
    """Execute one or more statements and return the row count of the last."""
    return db.session.connection().execute(text(sql), parameters).rowcount
