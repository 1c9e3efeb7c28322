import pytest

from tests.catalog.extract_builder import CAFE, find_place
from varco.catalog.records import Record
from varco.catalog.spool import SPOOL_BATCH_SIZE, Spool


@pytest.mark.parametrize("record_count", [0, 1, SPOOL_BATCH_SIZE, 2 * SPOOL_BATCH_SIZE + 1])
def test_returns_the_appended_records_in_order(tmp_path, record_count):
    records = [Record(45.1, 11.2, None, f"Caffè {index}", ["Bar"]) for index in range(record_count)]
    spool = Spool(Record, tmp_path / "records")

    for record in records:
        spool.append(record)

    assert (len(spool), list(spool)) == (record_count, records)


def test_import_reads_every_record_type_back_from_disk(extract, monkeypatch):
    monkeypatch.setattr("varco.catalog.spool.SPOOL_BATCH_SIZE", 1)
    extract.add_street("Via Roma", north=20)
    extract.add_address("10")
    extract.add_node({"amenity": "school", "name": "Scuola Verdi"})
    cafe = extract.add_square(CAFE | {"check_date:wheelchair": "2024-05-01"})

    counts = extract.run_import()

    assert counts.addresses == (0, 1, 1, 1)
    assert (find_place(cafe).address, str(find_place(cafe).osm_date)) == ("Via Roma", "2024-05-01")
