from varco.openapi import Blueprint

blueprint = Blueprint("auth", __name__)
