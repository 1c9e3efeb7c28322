from typing import Any

from varco.auth import service
from varco.auth.decorators import allow_anonymous, get_current_session, require_member
from varco.auth.schemas import CodeRequestSchema, CodeVerificationSchema, SignInResultSchema
from varco.limits import consume_sign_in_quota
from varco.openapi import Blueprint
from varco.users.models import Locale

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/request")
@allow_anonymous
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(204)
def request_code(body: dict[str, Any]) -> None:
    """Mail a 6-digit sign-in code. Known and unknown addresses get the same answer."""
    consume_sign_in_quota(body["email"])
    service.send_code(body["email"], body.get("locale", Locale.EN))


@blueprint.post("/auth/verify")
@allow_anonymous
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, SignInResultSchema)
def verify_code(body: dict[str, str]) -> service.SignInResult:
    """Exchange a code for a token. The first sign-in creates the account."""
    return service.verify_code(body["email"], body["code"])


@blueprint.delete("/auth/token")
@require_member
@blueprint.response(204)
def revoke_token() -> None:
    """Sign this device out."""
    service.delete_session(get_current_session())
