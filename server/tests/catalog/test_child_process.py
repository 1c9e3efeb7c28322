import multiprocessing
import os
import signal
from functools import partial

import pytest

from tests.catalog.extract_builder import CAFE, find_place
from varco.catalog.child_process import run_in_child_process
from varco.catalog.errors import CatalogImportError


def test_returns_result_from_another_process():
    with run_in_child_process(os.getppid) as wait_for_result:
        assert wait_for_result() == os.getpid()


def test_raises_exception_of_the_function():
    with (
        run_in_child_process(partial(int, "x")) as wait_for_result,
        pytest.raises(ValueError, match="invalid literal"),
    ):
        wait_for_result()


def test_reports_exit_code_of_killed_child():
    with (
        run_in_child_process(partial(signal.raise_signal, signal.SIGKILL)) as wait_for_result,
        pytest.raises(CatalogImportError, match="exit code -9"),
    ):
        wait_for_result()


def test_leaving_the_block_kills_the_child():
    with run_in_child_process(signal.pause):
        [child] = multiprocessing.active_children()

    assert child.exitcode == -signal.SIGKILL


def test_import_combines_nodes_of_the_child_with_ways(extract, monkeypatch):
    monkeypatch.setattr("varco.catalog.extract.MIN_PARALLEL_FILE_SIZE_BYTES", 0)
    extract.add_town("Borgoalto")
    extract.add_street("Via Roma")
    cafe = extract.add_node(CAFE, north=20)

    extract.run_import()

    assert find_place(cafe).address == "Via Roma, Borgoalto"
