from varco.openapi import Blueprint

blueprint = Blueprint("places", __name__)
