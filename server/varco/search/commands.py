import click

from varco.search.indexing import rebuild_index
from varco.transactions import commit_transaction


@click.command("reindex")
def reindex_catalog() -> None:
    """Rebuild the search index from the catalog."""
    rebuild_index()
    commit_transaction()
    click.echo("Rebuilt the search index")
