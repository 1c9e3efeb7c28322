"""Markup that editors and the Overpass API add to an .osm file, and that libosmium ignores."""

import mmap
import re
from pathlib import Path
from typing import Any

from varco.catalog.errors import CatalogImportError

# JOSM keeps a deleted object in the file, with its tags, until the edit is uploaded.
DELETED_OBJECT_PATTERN = re.compile(
    rb"""<(node|way|relation) id=["'](\d+)["'][^>]* action=["']delete["']"""
)
# Overpass closes the document normally after a timeout, with the objects found until then.
OVERPASS_ERROR_PATTERN = re.compile(rb"<remark>\s*(runtime error[^<\r\n]*)")


def find_deleted_provider_ids(path: Path) -> set[str]:
    return {
        f"osm:{element_name.decode()[0]}{object_id.decode()}"
        for element_name, object_id in _find_matches(DELETED_OBJECT_PATTERN, path)
    }


def check_no_overpass_error(path: Path) -> None:
    if remarks := _find_matches(OVERPASS_ERROR_PATTERN, path):
        reason = remarks[0].decode(errors="replace").strip()
        raise CatalogImportError(f"{path} is an incomplete Overpass result: {reason}")


def _find_matches(pattern: re.Pattern[bytes], path: Path) -> list[Any]:
    with path.open("rb") as file, mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
        return pattern.findall(content)
