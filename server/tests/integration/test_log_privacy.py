"""Reads the output of every production process, after all other tests have run."""

import re
import socket
from concurrent.futures import ThreadPoolExecutor
from urllib.parse import urlsplit

import pytest

from tests.integration.support import catalog
from tests.integration.support.clients import REQUEST_TIMEOUT_SECONDS, ApiClient
from tests.integration.support.processes import wait_until
from tests.integration.support.services import extract_code
from tests.tcp_proxy import Fault

SEARCH_PATH = f"/search?q=pasticceria&proximity={catalog.PROXIMITY}"
COORDINATE_PATTERN = r"\b(46\.[45]\d|11\.3\d)"


def send_malformed_request(stack):
    """Send a request line with an unescaped space, which gunicorn quotes in its warning."""
    url = urlsplit(stack.api_url)
    with socket.create_connection((url.hostname, url.port), REQUEST_TIMEOUT_SECONDS) as connection:
        connection.sendall(b"GET /search?q=bar pasticceria 46.498 HTTP/1.1\r\n\r\n")
        assert b" 400 " in connection.recv(1024)


@pytest.fixture(scope="module")
def log_text(stack):
    client = ApiClient(stack)
    client.sign_in()
    send_malformed_request(stack)
    client.request_json("GET", SEARCH_PATH)
    client.request("GET", "/places?bbox=11.36,46.50,11.35,46.49")
    with stack.proxies["postgresql"].inject_fault(Fault.DOWN):
        client.request("GET", SEARCH_PATH)
        client.request_code()
    # These fail inside a statement, whose parameters the database error can quote.
    with stack.lock_table("sign_in_code, catalog_place"), ThreadPoolExecutor() as executor:
        failures = [
            executor.submit(client.request_code),
            executor.submit(client.request, "GET", SEARCH_PATH),
            executor.submit(client.request, "GET", f"/places?bbox={catalog.BBOX}"),
        ]
    assert [failure.result().status_code for failure in failures] == [503] * len(failures)
    client.request("GET", "/end-of-run")
    wait_until(lambda: "/end-of-run" in stack.processes["web"].read_log(), "the last log line")
    return "\n".join(process.read_log() for process in stack.processes.values())


def test_logs_record_requests(log_text):
    assert "GET /search 200" in log_text


def test_logs_contain_no_coordinate(log_text):
    assert re.findall(COORDINATE_PATTERN, log_text) == []


def test_logs_contain_no_search_text(log_text):
    assert "pasticceria" not in log_text.lower()


def test_logs_contain_no_email_address(log_text):
    assert "example.org" not in log_text


def test_logs_contain_no_sign_in_code(stack, log_text):
    codes = {extract_code(message) for message in stack.smtp.messages}
    # A process id can have six digits too.
    text_without_pids = re.sub(r"pid: ?\d+|\[\d+\]|\(\d+\)", "", log_text)

    assert codes.isdisjoint(re.findall(r"\b\d{6}\b", text_without_pids))


def test_logs_contain_no_token(stack, log_text):
    assert [token for token in stack.issued_tokens if token in log_text] == []
