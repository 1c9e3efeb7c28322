"""Bulk loading inside the session's transaction."""

import csv
import io
import json
from collections import deque
from collections.abc import Callable, Iterable, Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from functools import partial
from itertools import islice
from typing import Self, TypeVar

from sqlalchemy import text

from varco.extensions import db

BATCH_SIZE = 20_000
# Small, because PostgreSQL is idle during the first batch and Python during the last.
COPY_BATCH_SIZE = 2000
# Bounds the memory of the batches that wait behind a long statement.
MAX_PENDING_COUNT = 100

ItemT = TypeVar("ItemT")


def iterate_batches(items: Iterable[ItemT], size: int = BATCH_SIZE) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, size)):
        yield batch


def format_array(values: Sequence[str]) -> str:
    """Return the PostgreSQL array literal of `values`, which hold no control characters."""
    return "{" + json.dumps(values, ensure_ascii=False)[1:-1] + "}" if values else "{}"


class StatementQueue:
    """Runs statements in order on a thread, so Python builds rows while PostgreSQL works.

    Nothing else may use the session inside the `with` block. Leaving it calls `wait_until_idle`.
    """

    def __init__(self) -> None:
        self._connection = db.session.connection()
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._pending: deque[Future[int]] = deque()

    def __enter__(self) -> Self:
        return self

    def __exit__(self, error_type: type[BaseException] | None, *_: object) -> None:
        try:
            if error_type is None:
                self.wait_until_idle()
        finally:
            self._executor.shutdown(cancel_futures=True)

    def execute_sql(self, sql: str, **parameters: object) -> Future[int]:
        """Enqueue one or more statements. The result is the row count of the last."""
        return self._submit(lambda: self._connection.execute(text(sql), parameters).rowcount)

    def copy_rows(
        self, table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[object]]
    ) -> int:
        """Enqueue a COPY of `rows` and return their count. None and "" are stored as NULL."""
        statement = f"COPY {table_name} ({', '.join(column_names)}) FROM STDIN (FORMAT csv)"
        row_count = 0
        for batch in iterate_batches(rows, COPY_BATCH_SIZE):
            buffer = io.StringIO()
            csv.writer(buffer).writerows(batch)
            self._submit(partial(self._copy_csv, statement, buffer.getvalue()))
            row_count += len(batch)
        return row_count

    def wait_until_idle(self) -> None:
        """Wait for every statement, and raise the error of the first that failed."""
        self._drain(0)

    def _copy_csv(self, statement: str, csv_text: str) -> int:
        cursor = self._connection.connection.cursor()
        # One read for the whole batch, because the thread waits for the GIL before each.
        cursor.copy_expert(statement, io.StringIO(csv_text), size=len(csv_text))
        return cursor.rowcount

    def _submit(self, run_statement: Callable[[], int]) -> Future[int]:
        self._drain(MAX_PENDING_COUNT)
        future = self._executor.submit(run_statement)
        self._pending.append(future)
        return future

    def _drain(self, remaining_count: int) -> None:
        while len(self._pending) > remaining_count:
            self._pending.popleft().result()


def copy_rows(
    table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[object]]
) -> int:
    """COPY `rows`, whose iteration must not use the session, and return their count."""
    with StatementQueue() as queue:
        return queue.copy_rows(table_name, column_names, rows)


def execute_sql(sql: str, **parameters: object) -> int:
    """Execute one or more statements and return the row count of the last."""
    return db.session.connection().execute(text(sql), parameters).rowcount
