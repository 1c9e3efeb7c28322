from pathlib import Path


class FakePhotoStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
