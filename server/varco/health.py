from sqlalchemy import select

from varco.auth.decorators import allow_anonymous
from varco.extensions import db
from varco.openapi import Blueprint

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Answer 204 when the database answers."""
    db.session.execute(select(1))
