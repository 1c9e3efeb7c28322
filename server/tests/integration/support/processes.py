"""Child processes of the suite, and polling with a deadline."""

import contextlib
import os
import signal
import socket
import subprocess
import time

LOOPBACK_HOST = "127.0.0.1"
DEFAULT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

_allocated_ports = set()


def allocate_port():
    """Return a free loopback port that this function has not returned before."""
    while True:
        with socket.create_server((LOOPBACK_HOST, 0)) as listener:
            port = listener.getsockname()[1]
        if port not in _allocated_ports:
            _allocated_ports.add(port)
            return port


def wait_until(get_value, description, ignored_errors=()):
    """Return the first truthy result of `get_value`, or fail after DEFAULT_TIMEOUT_SECONDS."""
    deadline = time.monotonic() + DEFAULT_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with contextlib.suppress(*ignored_errors):
            if value := get_value():
                return value
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"Timed out after {DEFAULT_TIMEOUT_SECONDS} s waiting for {description}")


class ChildProcess:
    """A restartable command in its own process group, with its output appended to `log_path`."""

    def __init__(self, arguments, log_path, **popen_options):
        self.log_path = log_path
        self._arguments = arguments
        self._popen_options = popen_options
        self._process = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._arguments,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **self._popen_options,
            )

    def stop(self, signal_number=signal.SIGKILL):
        """Signal the process and its children, and wait for the process to exit."""
        if self._process.poll() is None:
            os.killpg(self._process.pid, signal_number)
            self._process.wait(DEFAULT_TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text(errors="replace")

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception_info):
        self.stop()
