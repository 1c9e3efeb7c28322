"""Entry point of the API process."""

from varco import create_app
from varco.database_timeouts import REQUEST_STATEMENT_TIMEOUT_SECONDS, enable_database_timeouts
from varco.logs import configure_logging

configure_logging()
app = create_app()
enable_database_timeouts(app, REQUEST_STATEMENT_TIMEOUT_SECONDS)
