"""A loopback proxy that makes the service behind it appear down or hung."""

import contextlib
import selectors
import socket
import socketserver
import threading
from enum import StrEnum, auto

LOOPBACK_HOST = "127.0.0.1"
BUFFER_BYTES = 65536


class Fault(StrEnum):
    DOWN = auto()
    """Closes every connection."""
    HUNG = auto()
    """Keeps every connection open and forwards nothing."""


class TcpProxy(socketserver.ThreadingTCPServer):
    """Forwards to `upstream_address`: a (host, port) pair, or the path of a Unix socket."""

    daemon_threads = True
    request_queue_size = 128

    def __init__(self, upstream_address):
        super().__init__((LOOPBACK_HOST, 0), socketserver.BaseRequestHandler)
        self.port = self.server_address[1]
        self._upstream_address = upstream_address
        self._fault = None
        self._clients = set()
        self._hung_clients = set()

    @contextlib.contextmanager
    def inject_fault(self, fault):
        self._fault = fault
        if fault is Fault.DOWN:
            self.drop_connections()
        try:
            yield
        finally:
            self._fault = None
            self.drop_connections()

    @contextlib.contextmanager
    def hang_existing_connections(self):
        """As after a failover: open connections never answer again, and new ones work."""
        self._hung_clients = set(self._clients)
        try:
            yield
        finally:
            self.drop_connections()

    def drop_connections(self):
        for client in list(self._clients):
            with contextlib.suppress(OSError):
                client.shutdown(socket.SHUT_RDWR)

    def finish_request(self, request, _client_address):
        self._clients.add(request)
        try:
            if self._fault is not Fault.DOWN:
                with contextlib.suppress(OSError), self._connect_upstream() as upstream:
                    self._relay_bytes(request, upstream)
        finally:
            self._clients.discard(request)

    def _connect_upstream(self):
        if isinstance(self._upstream_address, tuple):
            upstream = socket.create_connection(self._upstream_address)
            upstream.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            return upstream
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(self._upstream_address)
        return upstream

    def _relay_bytes(self, client, upstream):
        client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        with selectors.DefaultSelector() as selector:
            selector.register(client, selectors.EVENT_READ, upstream)
            selector.register(upstream, selectors.EVENT_READ, client)
            while True:
                for key, _events in selector.select():
                    data = key.fileobj.recv(BUFFER_BYTES)
                    if not data:
                        return
                    if self._fault is None and client not in self._hung_clients:
                        key.data.sendall(data)

    def __enter__(self):
        threading.Thread(target=self.serve_forever, daemon=True).start()
        return self

    def __exit__(self, *_exception_info):
        self.shutdown()
        self.drop_connections()
        self.server_close()
