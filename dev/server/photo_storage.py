"""A PhotoStorage in a local directory, for the preview and the tests."""

from pathlib import Path

from flask import send_from_directory
from werkzeug import Response


class FakePhotoStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory.resolve()

    def put_object(self, key: str, jpeg_bytes: bytes) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(jpeg_bytes)

    def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)

    def create_download_response(self, key: str) -> Response:
        return send_from_directory(self.directory, key)
