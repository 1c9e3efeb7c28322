from varco.openapi import Blueprint

blueprint = Blueprint("reviews", __name__)
