"""The API's one error shape: `{code, message}`, plus `errors` by field on a 422."""

import logging
import math
import time
from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

from flask import Flask
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded
from marshmallow import fields
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from varco.extensions import limiter
from varco.schemas import CamelCaseSchema, EnumField

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    INVALID_CODE = auto()
    EXPIRED_CODE = auto()
    MAIL_UNAVAILABLE = auto()
    ACCOUNT_SUSPENDED = auto()
    DISPLAY_NAME_REQUIRED = auto()
    REVIEW_EXISTS = auto()
    REVIEW_REPORTED = auto()
    REVIEW_REMOVED = auto()
    REPORT_EXISTS = auto()
    REPORT_RESOLVED = auto()
    PHOTO_UNSUPPORTED = auto()
    PHOTO_TOO_MANY_PIXELS = auto()
    PHOTO_ID_CONFLICT = auto()
    PHOTO_TOO_LARGE = auto()
    PHOTO_LIMIT_REACHED = auto()
    STORAGE_UNAVAILABLE = auto()


ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    500: ErrorCode.INTERNAL_ERROR,
}


class ApiErrorSchema(CamelCaseSchema):
    code = EnumField(ErrorCode, required=True)
    message = fields.String(required=True)
    errors = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        metadata={"description": "Messages by field name, on a 422."},
    )
    review_id = fields.UUID(metadata={"description": "The existing review, on `review_exists`."})


class ApiError(Exception):
    """A refused operation. `extra` holds optional fields of `ApiErrorSchema`."""

    def __init__(self, status: int, code: ErrorCode, message: str, **extra: object) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.extra = extra


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, message)


class ForbiddenError(ApiError):
    def __init__(self, message: str, code: ErrorCode = ErrorCode.FORBIDDEN) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, code, message)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "A valid bearer token is required"
        super().__init__(HTTPStatus.UNAUTHORIZED, ErrorCode.UNAUTHORIZED, message)


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, message: str, **extra: object) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message, **extra)


class FieldError(ApiError):
    """A 422 for one request field. `field_name` is its camelCase JSON name."""

    def __init__(
        self, field_name: str, message: str, code: ErrorCode = ErrorCode.VALIDATION_FAILED
    ) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY, code, message, errors={field_name: [message]}
        )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)
    for error_class in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(error_class, _handle_database_error)


def _build_response(
    error: ApiError, headers: Mapping[str, str] | None = None
) -> ResponseReturnValue:
    body = ApiErrorSchema().dump({"code": error.code, "message": error.message, **error.extra})
    return body, error.status, dict(headers or {})


def _handle_api_error(error: ApiError) -> ResponseReturnValue:
    is_unauthorized = error.status == HTTPStatus.UNAUTHORIZED
    return _build_response(error, {"WWW-Authenticate": "Bearer"} if is_unauthorized else None)


def _handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    if status == HTTPStatus.UNPROCESSABLE_ENTITY:
        # webargs groups the messages by request location, then by field.
        locations = getattr(error, "data", {}).get("messages", {})
        errors = {
            _escape_surrogates(field_name): _flatten_messages(messages)
            for location in locations.values()
            for field_name, messages in location.items()
        }
        message = f"Invalid fields: {', '.join(errors)}"
        return _build_response(
            ApiError(status, ErrorCode.VALIDATION_FAILED, message, errors=errors)
        )
    code = ERROR_CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return _build_response(ApiError(status, code, error.description or error.name), headers)


def _flatten_messages(messages: Any) -> list[str]:
    """Flatten the messages of a list field, which marshmallow nests by index."""
    if isinstance(messages, str):
        return [_escape_surrogates(messages)]
    children = messages.values() if isinstance(messages, Mapping) else messages
    return [message for child in children for message in _flatten_messages(child)]


def _escape_surrogates(text: str) -> str:
    """Make request text that a message quotes, such as an unknown key, encodable as UTF-8."""
    return text.encode(errors="backslashreplace").decode()


def _handle_rate_limit(error: RateLimitExceeded) -> ResponseReturnValue:
    reset_time = max(limit.reset_at for limit in limiter.current_limits if limit.breached)
    retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
    message = f"Rate limit exceeded: {error.description}"
    return _build_response(
        ApiError(HTTPStatus.TOO_MANY_REQUESTS, ErrorCode.RATE_LIMITED, message),
        {"Retry-After": str(retry_after_seconds)},
    )


def _handle_database_error(error: exc.SQLAlchemyError) -> ResponseReturnValue:
    logger.error("Database unavailable: %s", type(getattr(error, "orig", error)).__name__)
    message = "The database is unavailable"
    return _build_response(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, message)
    )
