import pytest

from tests.factories import create_member
from varco.clock import get_current_time
from varco.extensions import db
from varco.users.models import Role


def run_command(app, *arguments):
    result = app.test_cli_runner().invoke(args=["users", *arguments])
    db.session.expire_all()
    return result


def test_set_role_makes_a_moderator(app):
    member = create_member("giulia@example.org")

    run_command(app, "set-role", "Giulia@Example.org", "moderator")

    assert member.role is Role.MODERATOR


def test_set_role_lists_the_roles_when_given_an_unknown_one(app):
    result = run_command(app, "set-role", create_member().email, "admin")

    assert "'member', 'moderator'" in result.output


def test_suspend_marks_the_account(app):
    member = create_member()

    run_command(app, "suspend", member.email)

    assert member.suspended_at is not None


def test_unsuspend_clears_the_mark(app):
    member = create_member(suspended_at=get_current_time())

    run_command(app, "unsuspend", member.email)

    assert member.suspended_at is None


@pytest.mark.parametrize(
    "arguments",
    [
        ("set-role", "x@example.org", "moderator"),
        ("suspend", "x@example.org"),
        ("unsuspend", "x@example.org"),
    ],
)
def test_unknown_address_fails_with_one_line(app, arguments):
    result = run_command(app, *arguments)

    assert result.exit_code == 1
    assert result.output.splitlines() == [
        "Error: No account has the address x@example.org; it must sign in once first"
    ]
