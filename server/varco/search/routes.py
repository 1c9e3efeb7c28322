from varco.openapi import Blueprint

blueprint = Blueprint("search", __name__)
