"""Runs the Jest tests of the phone app's Socket.IO adapter against the production processes."""

import os
import subprocess
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.integration.support.processes import wait_until
from tests.integration.support.stack import SERVER_DIRECTORY
from tests.tcp_proxy import Fault

JEST_COMMAND = ["node_modules/.bin/jest", "--config", "integration/jest.config.js", "--runInBand"]
JEST_TIMEOUT_SECONDS = 150


@pytest.fixture
def run_jest(stack, create_member, unreviewed_place_ids):
    environment = {
        "API_URL": stack.api_url,
        "SOCKET_URL": stack.socket_url,
        "TOKENS": ",".join(create_member().token for _ in range(7)),
        "PLACE_IDS": ",".join(next(unreviewed_place_ids) for _ in range(3)),
    }
    return lambda *arguments: subprocess.run(
        [*JEST_COMMAND, *arguments],
        cwd=SERVER_DIRECTORY.parent,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=JEST_TIMEOUT_SECONDS,
        check=False,
    )


def test_adapter_passes_its_jest_tests(run_jest):
    result = run_jest()

    assert result.returncode == 0, result.stderr


def test_adapter_that_starts_during_a_postgresql_outage_connects_afterwards(stack, run_jest):
    with ThreadPoolExecutor() as executor, stack.proxies["postgresql"].inject_fault(Fault.DOWN):
        jest_run = executor.submit(run_jest, "--testNamePattern", "fires onConnect")
        wait_until(
            lambda: "Socket authentication failed" in stack.processes["socket"].read_log(),
            "a failed connection attempt",
        )

    assert jest_run.result().returncode == 0, jest_run.result().stderr
