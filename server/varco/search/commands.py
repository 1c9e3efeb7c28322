import click
from flask.cli import AppGroup

from varco.command_errors import report_command_errors
from varco.search.indexing import rebuild_index
from varco.transactions import commit_transaction

cli = AppGroup("search", help="Manage the search index.")


@cli.command("reindex")
def reindex_catalog() -> None:
    """Rebuild the search index from the catalog."""
    with report_command_errors():
        rebuild_index()
        commit_transaction()
    click.echo("Rebuilt the search index")
