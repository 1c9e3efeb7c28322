import varco.moderation.models  # noqa: F401
from varco.openapi import Blueprint

blueprint = Blueprint("moderation", __name__)
