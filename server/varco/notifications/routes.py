from varco.openapi import Blueprint

blueprint = Blueprint("notifications", __name__)
