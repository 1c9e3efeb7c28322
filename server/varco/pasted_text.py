import unicodedata


def normalize_pasted_text(text: str) -> str:
    """Fold full-width forms, and drop the invisible marks that copying from an app can add."""
    characters = unicodedata.normalize("NFKC", text)
    return "".join(item for item in characters if unicodedata.category(item) != "Cf")
