class CatalogImportError(Exception):
    """An extract that cannot be imported. The message is one line for the operator."""
