"""Bulk loading inside the session's transaction."""

import csv
import io
import json
from collections.abc import Iterable, Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from functools import partial
from itertools import islice
from typing import TypeVar

from sqlalchemy import text

from varco.extensions import db

BATCH_SIZE = 20_000
# Small, because PostgreSQL is idle during the first batch and Python during the last.
COPY_BATCH_SIZE = 2000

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
    """COPY `rows` in batches and return their count. None and "" are both stored as NULL.

    A thread sends each batch while the next is built, so iterating `rows` must not use the session.
    """
    statement = f"COPY {table_name} ({', '.join(column_names)}) FROM STDIN (FORMAT csv)"
    cursor = db.session.connection().connection.cursor()
    row_count = 0
    pending_copy: Future[None] | None = None
    with ThreadPoolExecutor(max_workers=1) as executor:
        for batch in iterate_batches(rows, COPY_BATCH_SIZE):
            buffer = io.StringIO()
            csv.writer(buffer).writerows(batch)
            # One read for the whole batch, because the thread waits for the GIL before each.
            copy_batch = partial(cursor.copy_expert, statement, buffer, size=buffer.tell())
            buffer.seek(0)
            if pending_copy:
                pending_copy.result()
            # A short batch is the last, so a small import starts no thread.
            if len(batch) < COPY_BATCH_SIZE:
                copy_batch()
            else:
                pending_copy = executor.submit(copy_batch)
            row_count += len(batch)
        if pending_copy:
            pending_copy.result()
    return row_count


def execute_sql(sql: str, **parameters: object) -> int:
    """Execute one or more statements and return the row count of the last."""
    return db.session.connection().execute(text(sql), parameters).rowcount
