"""An append-only sequence on disk."""

from collections.abc import Iterator
from pathlib import Path
from typing import Generic, TypeVar

from msgspec import msgpack

SPOOL_BATCH_SIZE = 2000

RecordT = TypeVar("RecordT")


class Spool(Generic[RecordT]):
    """Keeps at most one batch of `record_type` in memory, and the others in the new file `path`."""

    def __init__(self, record_type: type[RecordT], path: Path) -> None:
        self._record_type = record_type
        self._path = path
        self._batch: list[RecordT] = []
        self._stored_byte_counts: list[int] = []
        path.touch()

    def __len__(self) -> int:
        return len(self._stored_byte_counts) * SPOOL_BATCH_SIZE + len(self._batch)

    def append(self, record: RecordT) -> None:
        self._batch.append(record)
        if len(self._batch) == SPOOL_BATCH_SIZE:
            with self._path.open("ab") as file:
                self._stored_byte_counts.append(file.write(msgpack.encode(self._batch)))
            self._batch = []

    def __iter__(self) -> Iterator[RecordT]:
        decoder = msgpack.Decoder(list[self._record_type])  # type: ignore[name-defined]
        with self._path.open("rb") as file:
            for byte_count in self._stored_byte_counts:
                yield from decoder.decode(file.read(byte_count))
        yield from self._batch
