"""Runs one function in a child process, for work that the GIL keeps threads from sharing."""

import multiprocessing
import signal
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from multiprocessing.connection import Connection
from typing import TypeVar

from varco.catalog.errors import CatalogImportError

ResultT = TypeVar("ResultT")


@contextmanager
def run_in_child_process(function: Callable[[], ResultT]) -> Iterator[Callable[[], ResultT]]:
    """Start the picklable `function`; yield a function that waits for its result or exception.

    Leaving the block kills the child. `ProcessPoolExecutor` would wait for it instead.
    """
    # A fork would inherit locks that other threads hold, and the database connections.
    context = multiprocessing.get_context("spawn")
    receiver, sender = context.Pipe(duplex=False)
    process = context.Process(target=_send_outcome, args=(function, sender))

    def wait_for_result() -> ResultT:
        try:
            outcome: ResultT | Exception = receiver.recv()
        except EOFError:
            process.join()
            message = f"The import's child process ended with exit code {process.exitcode}"
            raise CatalogImportError(message) from None
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    with receiver:
        with sender:
            process.start()
        try:
            yield wait_for_result
        finally:
            process.kill()
            process.join()


def _send_outcome(function: Callable[[], object], sender: Connection) -> None:
    # Ctrl-C also reaches the parent, which reports it and kills this process.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    try:
        outcome = function()
    except Exception as error:
        outcome = error
    sender.send(outcome)
