"""Members that exist only in development: the test logins and those that tests create."""

from dataclasses import dataclass

from varco.users.models import Locale, Role, User
from varco.users.service import get_or_create_user, set_role, update_profile


@dataclass(frozen=True)
class MemberProfile:
    email: str
    display_name: str
    role: Role = Role.MEMBER


TEST_MEMBER = MemberProfile("giulia@example.com", "Giulia")
TEST_MODERATOR = MemberProfile("marta@example.com", "Marta", Role.MODERATOR)


def get_or_create_member(profile: MemberProfile) -> User:
    user = get_or_create_user(profile.email, Locale.EN)
    if user.display_name is None:
        update_profile(user, {"display_name": profile.display_name})
    if user.role is not profile.role:
        set_role(profile.email, profile.role)
    return user
