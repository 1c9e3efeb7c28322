"""flask-smorest, configured so that the generated client gets usable names and types."""

from collections.abc import Callable, Iterable
from typing import Any

import flask_smorest
from flask import Flask, Request
from marshmallow import fields
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from varco.errors import ApiErrorSchema
from varco.schemas import EnumField, convert_to_camel_case

SECURITY_SCHEME_NAME = "bearerAuth"


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        # webargs would read such a body as an empty one, which several routes accept.
        if req.content_length and not req.is_json:
            raise UnsupportedMediaType("Content-Type must be application/json")
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError):
            raise BadRequest("The JSON body exceeds the nesting or number size limit") from None


class Blueprint(flask_smorest.Blueprint):
    """Derives each operationId from the view function's name: `get_place` is `getPlace`."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def route(self, rule: str, **options: Any) -> Callable[[Any], Any]:
        register_view = super().route(rule, **options)

        def decorate(view: Any) -> Any:
            return register_view(self.doc(operationId=convert_to_camel_case(view.__name__))(view))

        return decorate


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ApiErrorSchema


def create_api(app: Flask, blueprints: Iterable[Blueprint]) -> Api:
    api = Api(app, spec_kwargs={"title": "Varco", "version": "1", "openapi_version": "3.1.0"})
    api.spec.components.security_scheme(
        SECURITY_SCHEME_NAME, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    api.ma_plugin.converter.add_attribute_function(_convert_enum_to_reference)
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    return api


def _convert_enum_to_reference(
    converter: Any, field: fields.Field[Any], ret: dict[str, Any]
) -> dict[str, Any]:
    """Replace the inline values in `ret` with a reference to a named component."""
    if not isinstance(field, EnumField):
        return {}
    name = field.enum.__name__
    if name not in converter.spec.components.schemas:
        values = [member.value for member in field.enum]
        converter.spec.components.schema(name, {"type": "string", "enum": values})
    del ret["type"], ret["enum"]
    reference = {"$ref": f"#/components/schemas/{name}"}
    return {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference
