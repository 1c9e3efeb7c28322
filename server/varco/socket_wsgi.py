"""Entry point of the Socket.IO process, which runs apart from the API on a gevent worker."""

from varco import create_app
from varco.logs import configure_logging
from varco.notifications.sockets import SocketServer

configure_logging()
app = create_app()
SocketServer(app).start_revocation_checks()
