import click
from flask.cli import AppGroup

from varco.command_errors import report_command_errors
from varco.errors import NotFoundError
from varco.users import service
from varco.users.models import Role

cli = AppGroup("users", help="Manage accounts.")


@cli.command("set-role")
@click.argument("email")
@click.argument("role", type=click.Choice(Role, case_sensitive=False))
def set_role(email: str, role: Role) -> None:
    """Make the account EMAIL a member or a moderator."""
    with report_command_errors(NotFoundError):
        service.set_role(email, role)
    click.echo(f"{email} is now a {role}")


@cli.command("suspend")
@click.argument("email")
def suspend_user(email: str) -> None:
    """Sign the account EMAIL out everywhere and refuse its sign-in."""
    with report_command_errors(NotFoundError):
        service.suspend_user(email)
    click.echo(f"{email} is suspended")


@cli.command("unsuspend")
@click.argument("email")
def unsuspend_user(email: str) -> None:
    """Let the account EMAIL sign in again."""
    with report_command_errors(NotFoundError):
        service.unsuspend_user(email)
    click.echo(f"{email} can sign in again")
