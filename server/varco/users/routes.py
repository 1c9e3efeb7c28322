from varco.openapi import Blueprint

blueprint = Blueprint("users", __name__)
