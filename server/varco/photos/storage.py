from typing import Protocol

from varco.settings import Settings


class PhotoStorage(Protocol):
    pass


class S3PhotoStorage:
    def __init__(self, settings: Settings) -> None:
        self._bucket = settings["S3_BUCKET"]
