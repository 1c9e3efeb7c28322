from varco.auth.decorators import get_current_user, require_member
from varco.openapi import Blueprint
from varco.users import service
from varco.users.deletion import delete_account
from varco.users.models import User
from varco.users.schemas import ProfileChangesSchema, UserSchema

blueprint = Blueprint("users", __name__)


@blueprint.get("/me")
@require_member
@blueprint.response(200, UserSchema)
def get_me() -> User:
    """Get the member's profile."""
    return get_current_user()


@blueprint.patch("/me")
@require_member
@blueprint.arguments(ProfileChangesSchema)
@blueprint.response(200, UserSchema)
def update_me(changes: dict[str, object]) -> User:
    """Change the given fields. The first `displayName` sets `termsAcceptedAt`."""
    return service.update_profile(get_current_user(), changes)


@blueprint.delete("/me")
@require_member
@blueprint.response(204)
def delete_me() -> None:
    """Delete the account, with its reviews, photos, tokens and notifications."""
    delete_account(get_current_user())
