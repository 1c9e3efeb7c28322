import pytest
from psycopg2.errors import InvalidTextRepresentation
from sqlalchemy import text

from varco.catalog.bulk import COPY_BATCH_SIZE, StatementQueue, copy_rows, execute_sql
from varco.extensions import db

ROW_COUNT = 2 * COPY_BATCH_SIZE + 1


@pytest.fixture(autouse=True)
def sample_table(app):
    execute_sql("CREATE TEMPORARY TABLE sample (id serial, value int) ON COMMIT DROP")
    yield
    db.session.rollback()


def test_copies_every_batch_in_order():
    copy_rows("sample", ["value"], ([value] for value in range(ROW_COUNT)))

    values = db.session.scalars(text("SELECT value FROM sample ORDER BY id")).all()
    assert values == list(range(ROW_COUNT))


@pytest.mark.parametrize("invalid_index", [0, COPY_BATCH_SIZE, 2 * COPY_BATCH_SIZE])
def test_raises_error_of_the_failed_batch(invalid_index):
    rows = (["x" if index == invalid_index else index] for index in range(ROW_COUNT))

    with pytest.raises(InvalidTextRepresentation):
        copy_rows("sample", ["value"], rows)


def test_raises_error_of_a_last_batch_that_is_full():
    with pytest.raises(InvalidTextRepresentation):
        copy_rows("sample", ["value"], [["x"]] * COPY_BATCH_SIZE)


def test_queued_statement_sees_the_rows_queued_before_it():
    with StatementQueue() as queue:
        queue.copy_rows("sample", ["value"], [[1]] * ROW_COUNT)
        deleted_count = queue.execute_sql("DELETE FROM sample")

    assert deleted_count.result() == ROW_COUNT


def test_raises_the_first_error_and_not_those_of_the_aborted_transaction():
    def run_statements():
        with StatementQueue() as queue:
            queue.copy_rows("sample", ["value"], [["x"]])
            queue.execute_sql("SELECT FROM sample")

    with pytest.raises(InvalidTextRepresentation):
        run_statements()
