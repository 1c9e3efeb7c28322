from varco.openapi import Blueprint

blueprint = Blueprint("photos", __name__)
