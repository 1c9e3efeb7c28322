import pytest

from varco.catalog.records import Record
from varco.catalog.spool import SPOOL_BATCH_SIZE, Spool


@pytest.mark.parametrize("record_count", [0, 1, SPOOL_BATCH_SIZE, 2 * SPOOL_BATCH_SIZE + 1])
def test_returns_the_appended_records_in_order(tmp_path, record_count):
    records = [Record(45.1, 11.2, None, f"Caffè {index}", ["Bar"]) for index in range(record_count)]
    spool = Spool(Record, tmp_path / "records")

    for record in records:
        spool.append(record)

    assert (len(spool), list(spool)) == (record_count, records)
