from varco.openapi import Blueprint

blueprint = Blueprint("moderation", __name__)
