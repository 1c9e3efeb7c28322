"""`python -m varco.write_openapi` writes server/openapi.json, with no settings or database."""

import json
from pathlib import Path

from flask import Flask

from varco.app import BLUEPRINTS
from varco.openapi import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    api = create_api(Flask("varco"), BLUEPRINTS)
    return json.dumps(api.spec.to_dict(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document())
