"""The development API: the real application on PostgreSQL, with fakes for every other service."""

import logging
from pathlib import Path

import click
from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import URL
from werkzeug.serving import make_server

from dev.server.base_map import BaseMap
from dev.server.database import prepare_database
from dev.server.isolated_areas import AREA_SEQUENCE
from dev.server.mailer import FakeMailer
from dev.server.photo_storage import FakePhotoStorage
from dev.server.push_gateway import FakePushGateway
from dev.server.routes import DevState, blueprint
from dev.server.sample_town.generator import write_sample_town
from dev.server.sample_town.seeding import seed_sample_reviews
from dev.server.settings import build_dev_settings, get_database_url
from varco import create_app
from varco.adapters import Adapters
from varco.catalog.errors import CatalogImportError
from varco.catalog.service import import_catalog
from varco.extensions import db
from varco.mail import MailMessage

HOST = "127.0.0.1"
ROOT_DIRECTORY = Path(__file__).resolve().parents[2]


class PrintingMailer(FakeMailer):
    def send(self, message: MailMessage) -> None:
        super().send(message)
        click.echo(f"Sign-in code for {message.recipient}: {self.find_code(message.recipient)}")


def create_dev_app(database_url: URL, catalog_source: Path | None) -> Flask:
    """Migrate, import `catalog_source` or else the sample town, and add the /dev routes."""
    data_directory = ROOT_DIRECTORY / "build" / "dev" / str(database_url.database)
    device_file_directory = data_directory / "device-files"
    device_file_directory.mkdir(parents=True, exist_ok=True)
    mailer, push_gateway = PrintingMailer(), FakePushGateway()
    app = create_app(
        # Every request comes from this machine, so all users share one client address.
        {**build_dev_settings(database_url), "SIGN_IN_LIMIT_PER_CLIENT": "1000 per hour"},
        Adapters(mailer, FakePhotoStorage(data_directory / "photos"), push_gateway),
    )
    app.register_blueprint(blueprint)

    extract_path = catalog_source or data_directory / "valserena.osm.pbf"
    if catalog_source is None:
        write_sample_town(extract_path)
    with app.app_context():
        upgrade()
        AREA_SEQUENCE.create(db.engine, checkfirst=True)
        click.echo(f"Importing {extract_path.name}")
        import_catalog(extract_path)
    if catalog_source is None:
        seed_sample_reviews(app)
    app.extensions["dev"] = DevState(
        BaseMap(extract_path), mailer, push_gateway, device_file_directory
    )
    return app


@click.command()
@click.option("--port", envvar="API_PORT", default=8000)
@click.option("--catalog-source", envvar="CATALOG_SOURCE", type=click.Path(path_type=Path))
@click.option(
    "--e2e", "is_e2e", envvar="E2E", is_flag=True, help="Use a new database, named NAME_e2e."
)
def run_server(port: int, catalog_source: Path | None, is_e2e: bool) -> None:
    database_url = get_database_url("_e2e" if is_e2e else "")
    prepare_database(database_url, should_recreate=is_e2e)
    try:
        # Poetry starts this process in server/; a relative path is from the repository root.
        app = create_dev_app(database_url, catalog_source and ROOT_DIRECTORY / catalog_source)
    except CatalogImportError as error:
        raise SystemExit(f"Cannot import CATALOG_SOURCE: {error}") from None
    # The access log would print coordinates and search text.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server(HOST, port, app, threaded=True)
    click.echo(f"API: http://{HOST}:{port}")
    server.serve_forever()


if __name__ == "__main__":
    run_server()
