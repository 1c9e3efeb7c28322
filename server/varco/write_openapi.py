"""`python -m varco.write_openapi` writes server/openapi.json, with no settings or database."""

import json
from pathlib import Path

from flask import Flask

from varco.app import BLUEPRINTS
from varco.openapi import create_api
from varco.places.schemas import PublicPlaceSchema

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    api = create_api(Flask("varco"), BLUEPRINTS)
    # The payload of the `placeChanged` socket event, which no route returns.
    api.spec.components.schema("PublicPlace", schema=PublicPlaceSchema)
    return json.dumps(api.spec.to_dict(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document())
