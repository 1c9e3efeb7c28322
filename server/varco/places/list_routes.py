from varco.openapi import Blueprint

blueprint = Blueprint("placeLists", __name__)
