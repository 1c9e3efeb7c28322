"""Entry point of the API process."""

from varco import create_app
from varco.logs import configure_logging

configure_logging()
app = create_app()
