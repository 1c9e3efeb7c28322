"""The application factory."""

from pathlib import Path

from flask import Flask
from flask_cors import CORS
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from varco import health
from varco.adapters import Adapters, create_production_adapters
from varco.auth import routes as auth_routes
from varco.catalog import commands as catalog_commands
from varco.errors import register_error_handlers
from varco.extensions import db, limiter
from varco.jobs import init_celery
from varco.json_provider import OrjsonProvider
from varco.moderation import routes as moderation_routes
from varco.notifications import routes as notification_routes
from varco.openapi import create_api
from varco.photos import routes as photo_routes
from varco.places import list_routes as place_list_routes
from varco.places import routes as place_routes
from varco.reviews import routes as review_routes
from varco.search import commands as search_commands
from varco.search import routes as search_routes
from varco.settings import DEFAULT_SETTINGS, Settings, load_settings, parse_database_url
from varco.transactions import close_session
from varco.users import commands as user_commands
from varco.users import routes as user_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = (
    auth_routes.blueprint,
    user_routes.blueprint,
    place_list_routes.blueprint,
    place_routes.blueprint,
    search_routes.blueprint,
    review_routes.blueprint,
    photo_routes.blueprint,
    moderation_routes.blueprint,
    notification_routes.blueprint,
    health.blueprint,
)


def create_app(settings: Settings | None = None, adapters: Adapters | None = None) -> Flask:
    """Build the API. `settings` defaults to the environment, `adapters` to SMTP, S3 and Redis."""
    app = Flask("varco", static_folder=None)
    app.json = OrjsonProvider(app)
    app.config.update(DEFAULT_SETTINGS)
    app.config.update(load_settings() if settings is None else settings)
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(app.config["DATABASE_URL"])
    app.extensions["adapters"] = adapters or create_production_adapters(app.config)

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count, x_host=proxy_count
    )
    db.init_app(app)
    # Teardown functions run in reverse order, so this precedes Flask-SQLAlchemy's.
    app.teardown_appcontext(close_session)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    CORS(app)
    limiter.init_app(app)
    init_celery(app)
    create_api(app, BLUEPRINTS)
    register_error_handlers(app)
    app.cli.add_command(catalog_commands.cli)
    app.cli.add_command(search_commands.cli)
    app.cli.add_command(user_commands.cli)
    return app
